import { selectProfile, selectRates } from './accountSelectors';
import { selectWorkedDays } from './clockSelectors';
import { createSelector, selectArgument } from './createSelector';
import { selectDatedPayments, selectDays } from './daySelectors';
import { selectExpenses, selectYearSpending } from './expenseSelectors';
import { selectExpectedChecks, selectLedger } from './paymentSelectors';
import { getYear } from '../../domain/dates';
import { listReceivedChecks } from '../../domain/earnings/receivedChecks';
import { countVoucherDays, summarizeHealthPlan } from '../../domain/earnings/unionProgress';
import {
  createWorkStateResolver,
  summarizeYearEarnings,
  sumPreviousPeriodCents,
} from '../../domain/earnings/yearEarnings';
import { listYears } from '../../domain/earnings/years';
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

/** The years that have a payment, an expense or a trip, latest first. */
export const selectEarningsYears = createSelector(
  [selectDatedPayments, selectExpenses],
  (payments, expenses) =>
    listYears([
      ...payments.map(({ receivedDate }) => receivedDate),
      ...expenses.map(({ date }) => date),
    ]),
);

/** Returns undefined when no payment has a date. */
export function selectLatestPaymentYear(state) {
  const payment = selectDatedPayments(state).at(-1);
  return payment && getYear(payment.receivedDate);
}

const selectYearChecks = createSelector(
  [selectDatedPayments, selectLedger, selectArgument],
  listReceivedChecks,
);

/** `(state, year)`: see `summarizeYearEarnings`. */
export const selectYearEarnings = createSelector(
  [
    selectYearChecks,
    selectWorkStateResolver,
    (state, year) => selectYearSpending(state, year).totalCents,
  ],
  summarizeYearEarnings,
);

/** `(state, year, today)`: see `sumPreviousPeriodCents`. */
export const selectPreviousPeriodCents = createSelector(
  [selectDatedPayments, selectLedger, selectArgument, (_state, _year, today) => today],
  sumPreviousPeriodCents,
);

/** `(state, date)`: see `summarizeHealthPlan`. */
export const selectHealthPlan = createSelector(
  [selectDatedPayments, selectLedger, selectProfile, selectRates, selectArgument],
  summarizeHealthPlan,
);

/** `(state, clock)`: see `countVoucherDays`. */
export const selectVoucherCount = createSelector([selectWorkedDays], countVoucherDays);
