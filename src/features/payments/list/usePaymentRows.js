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

const selectShortFirstRows = createSelector(
  [selectShortRows, selectReceivedRows],
  (shortRows, receivedRows) => [
    ...shortRows,
    ...receivedRows.filter((row) => !findOpenShortfall(row)),
  ],
);

/** Returns the rows by filter, the most urgent first. `short` is present only when it has rows. */
export function usePaymentRows(today) {
  const overdue = useStore((state) => selectOverdueRows(state, today));
  const uncalculated = useUncalculatedRows();
  const expected = useStore((state) => selectExpectedRows(state, today));
  const paid = useStore(selectShortFirstRows);
  const short = useStore(selectShortRows);
  return {
    all: [...overdue, ...uncalculated, ...expected, ...paid],
    overdue,
    ...(short.length > 0 && { short }),
    expected,
    paid,
  };
}
