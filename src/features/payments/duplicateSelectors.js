import { findDuplicatePayments } from '../../domain/payments/duplicatePayments';
import { selectRecentPayments } from '../../store/selectors';
import { createSelector } from '../../store/selectors/createSelector';

/** `(state, today)`: `findDuplicatePayments` over the last 12 months. */
export const selectDuplicatePayments = createSelector(
  [selectRecentPayments],
  findDuplicatePayments,
);
