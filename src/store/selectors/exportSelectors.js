import { selectProfile } from './accountSelectors';
import { selectWorkedDays } from './clockSelectors';
import { createSelector } from './createSelector';
import { selectDatedPayments, selectDays } from './daySelectors';
import { selectExpectedChecks, selectLedger } from './paymentSelectors';
import { createWorkStateResolver } from '../../domain/earnings/workStates';
import { isPaidDay } from '../../domain/payments/checkStatus';

/** See `createWorkStateResolver`. */
export const selectWorkStateResolver = createSelector(
  [selectDays, (state) => selectProfile(state).workState],
  createWorkStateResolver,
);

/** `(state, clock)`. A paid day stays, even if it has since been canceled, held or moved. */
export const selectWorkedOrPaidDays = createSelector(
  [selectDays, selectWorkedDays],
  (days, workedDays) => {
    const workedDaySet = new Set(workedDays);
    return days.filter((day) => workedDaySet.has(day) || isPaidDay(day));
  },
);

/** `(state, clock)`: the ExportSource of src/domain/export/earningsCsv.js. */
export const selectExportSource = createSelector(
  [
    selectWorkedOrPaidDays,
    selectDatedPayments,
    selectLedger,
    selectExpectedChecks,
    selectProfile,
    selectWorkStateResolver,
  ],
  (days, payments, ledger, expectedChecks, { taxRatePct }, getWorkState) => {
    const overdueChecks = expectedChecks.filter(({ status }) => status === 'overdue');
    const overdueDays = new Set(overdueChecks.flatMap((check) => check.days));
    return { days, payments, ledger, overdueDays, taxRatePct, getWorkState };
  },
);
