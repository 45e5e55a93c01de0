import { findOpenShortfall } from '../../../domain/payments/shortfall';
import { useStore } from '../../../hooks/useStore';
import { createSelector } from '../../../store/selectors/createSelector';
import {
  selectExpectedRows,
  selectOverdueRows,
  selectReceivedRows,
  selectShortRows,
} from '../paymentSelectors';
import { useUncalculatedRows } from '../useUncalculatedRows';

export const PAYMENT_FILTERS = ['all', 'overdue', 'expected', 'paid'];

const selectShortFirstRows = createSelector(
  [selectShortRows, selectReceivedRows],
  (shortRows, receivedRows) => [
    ...shortRows,
    ...receivedRows.filter((row) => !findOpenShortfall(row)),
  ],
);

/** Returns the rows of each of `PAYMENT_FILTERS`, the most urgent first. */
export function usePaymentRows(today) {
  const overdue = useStore((state) => selectOverdueRows(state, today));
  const uncalculated = useUncalculatedRows();
  const expected = useStore((state) => selectExpectedRows(state, today));
  const paid = useStore(selectShortFirstRows);
  return { all: [...overdue, ...uncalculated, ...expected, ...paid], overdue, expected, paid };
}
