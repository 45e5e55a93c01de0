import { findDuplicatePayments } from '../../domain/payments/duplicatePayments';
import { isRecentPayment } from '../../domain/payments/ledger';
import { selectDatedPayments } from '../../store/selectors';
import { createSelector, selectArgument } from '../../store/selectors/createSelector';

/** `(state, today)`: `findDuplicatePayments` over the last 12 months. */
export const selectDuplicatePayments = createSelector(
  [selectDatedPayments, selectArgument],
  (payments, today) =>
    findDuplicatePayments(payments.filter((payment) => isRecentPayment(payment, today))),
);
