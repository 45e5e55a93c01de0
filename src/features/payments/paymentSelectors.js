import { compareStrings } from '../../domain/collections';
import { isOwed, summarizeOwedPay } from '../../domain/payments/owedPay';
import { countDaysLate } from '../../domain/payments/paycheckStatus';
import { findOpenShortfall } from '../../domain/payments/shortfall';
import { selectPaidRows, selectDays } from '../../store/selectors';
import { createSelector, hasSameItems, selectArgument } from '../../store/selectors/createSelector';

/** The result keeps its identity until a matching row changes, so other edits render nothing. */
function createRowFilterSelector(selectRows, isMatch) {
  return createSelector([selectRows], (rows) => rows.filter(isMatch), {
    memoizeOptions: { resultEqualityCheck: hasSameItems },
  });
}

export const selectOwedRows = createRowFilterSelector(selectDays, isOwed);

/** `(state, today)`: see `summarizeOwedPay`. */
export const selectOwedSummary = createSelector([selectOwedRows, selectArgument], summarizeOwedPay);

/** `(state, today)`: the longest overdue first. */
export const selectOverdueRows = createSelector([selectOwedRows, selectArgument], (rows, today) => {
  const getDaysLate = ({ paycheck }) => countDaysLate(paycheck, today);
  return rows
    .filter((row) => getDaysLate(row) > 0)
    .sort((first, second) => getDaysLate(second) - getDaysLate(first));
});

/** `(state, today)`: the earliest expected date first. */
export const selectExpectedRows = createSelector([selectOwedRows, selectArgument], (rows, today) =>
  rows
    .filter(({ paycheck }) => countDaysLate(paycheck, today) === 0)
    .sort((first, second) =>
      compareStrings(first.paycheck.expectedDate, second.paycheck.expectedDate),
    ),
);

/** The paid rows, the latest received first. */
export const selectReceivedRows = createSelector([selectPaidRows], (rows) =>
  [...rows]
    .sort((first, second) =>
      compareStrings(first.payment.receivedDate, second.payment.receivedDate),
    )
    .reverse(),
);

/** The paid rows whose shortfall is neither corrected nor dismissed, the latest received first. */
export const selectShortRows = createRowFilterSelector(selectReceivedRows, findOpenShortfall);

/** Includes upcoming shoots; `useUncalculatedRows` narrows them to the wrapped ones. */
export const selectRowsWithoutPaycheck = createRowFilterSelector(
  selectDays,
  ({ paycheck }) => paycheck === null,
);
