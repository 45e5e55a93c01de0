import { selectProfile, selectRates } from './accountSelectors';
import { selectEarnedDays, selectWorkedDays, selectWorkedPredicate } from './clockSelectors';
import { createSelector, selectArgument, selectToday } from './createSelector';
import { selectDatedPayments, selectDays } from './daySelectors';
import { selectExpenses, selectYearSpending } from './expenseSelectors';
import { selectExpectedChecks, selectLedger } from './paymentSelectors';
import { getYear } from '../../domain/dates';
import { listClaimWeeks, resolveClaimWeekStart } from '../../domain/earnings/claimWeeks';
import { listReceivedChecks } from '../../domain/earnings/receivedChecks';
import { countVoucherDays, summarizeHealthPlan } from '../../domain/earnings/unionProgress';
import {
  listWorkedReimbursements,
  listWorkedShares,
  summarizeWorkedYear,
} from '../../domain/earnings/workedEarnings';
import { createWorkStateResolver, summarizeYearEarnings } from '../../domain/earnings/yearEarnings';
import { listYears, summarizePreviousYear } from '../../domain/earnings/years';
import { isPaidDay } from '../../domain/payments/checkStatus';
import { listDaysBetween } from '../../domain/times/shootOrder';

/** See `createWorkStateResolver`. */
export const selectWorkStateResolver = createSelector(
  [selectDays, (state) => selectProfile(state).workState],
  createWorkStateResolver,
);

/** `(state, clock)`. A paid day stays, even if it has since been canceled, held or moved. */
export const selectWorkedOrPaidDays = createSelector(
  [selectDays, selectWorkedPredicate],
  (days, isWorked) => days.filter((day) => isWorked(day) || isPaidDay(day)),
);

/** `(state, clock)`: the ExportSource of src/domain/export/earningsCsv.js. */
export const selectExportSource = createSelector(
  [
    selectWorkedOrPaidDays,
    selectEarnedDays,
    selectDatedPayments,
    selectLedger,
    selectExpectedChecks,
    selectProfile,
    selectWorkStateResolver,
  ],
  (days, earnedDays, payments, ledger, expectedChecks, { taxRatePct }, getWorkState) => {
    const overdueChecks = expectedChecks.filter(({ status }) => status === 'overdue');
    const overdueDays = new Set(overdueChecks.flatMap((check) => check.days));
    return { days, earnedDays, payments, ledger, overdueDays, taxRatePct, getWorkState };
  },
);

/** `(state, clock)`: the years that have an earned day, a payment, an expense or a trip, latest first. */
export const selectEarningsYears = createSelector(
  [selectEarnedDays, selectDatedPayments, selectExpenses],
  (days, payments, expenses) =>
    listYears([
      ...days.map(({ shoot }) => shoot.date),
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

const selectSecondArgument = (_state, _clock, argument) => argument;

function listYearShares(earnedDays, payments, ledger, year) {
  const days = listDaysBetween(earnedDays, `${year}-01-01`, `${year}-12-31`);
  return listWorkedShares(days, payments, ledger, (date) => getYear(date) === year);
}

/** `(state, clock, year)`: see `summarizeWorkedYear`. */
export const selectWorkedYear = createSelector(
  [
    selectEarnedDays,
    selectDatedPayments,
    selectLedger,
    selectWorkStateResolver,
    selectSecondArgument,
  ],
  (earnedDays, payments, ledger, getWorkState, year) =>
    summarizeWorkedYear(listYearShares(earnedDays, payments, ledger, year), getWorkState),
);

/** `(state, clock, year)`: see `listWorkedReimbursements`. */
export const selectWorkedReimbursements = createSelector(
  [selectEarnedDays, selectDatedPayments, selectLedger, selectSecondArgument],
  (earnedDays, payments, ledger, year) =>
    listWorkedReimbursements(earnedDays, payments, ledger, (date) => getYear(date) === year),
);

/** `(state, clock, year)`: `summarizePreviousYear` by date worked. */
export const selectPreviousWorkedYear = createSelector(
  [selectEarnedDays, selectDatedPayments, selectLedger, selectSecondArgument, selectToday],
  (earnedDays, payments, ledger, year, today) =>
    summarizePreviousYear(listYearShares(earnedDays, payments, ledger, year - 1), year, today),
);

/** `(state, clock, year)`: `summarizePreviousYear` by date paid. */
export const selectPreviousPaidYear = createSelector(
  [selectDatedPayments, selectLedger, selectSecondArgument, selectToday],
  (payments, ledger, year, today) => {
    const amounts = payments
      .filter(({ receivedDate }) => getYear(receivedDate) === year - 1)
      .map((payment) => ({
        date: payment.receivedDate,
        grossCents: ledger.getGrossCents(payment),
      }));
    return summarizePreviousYear(amounts, year, today);
  },
);

/** `(state, clock)`: see `resolveClaimWeekStart`. */
export const selectClaimWeekStart = createSelector(
  [selectProfile, selectEarnedDays],
  resolveClaimWeekStart,
);

/** `(state, clock, latestStartDate, weekCount)`: see `listClaimWeeks`. */
export const selectClaimWeeks = createSelector(
  [
    selectDays,
    selectEarnedDays,
    selectDatedPayments,
    selectLedger,
    selectSecondArgument,
    (_state, _clock, _latestStartDate, weekCount) => weekCount,
  ],
  (days, earnedDays, payments, ledger, latestStartDate, weekCount) =>
    listClaimWeeks({ days, earnedDays, payments, ledger }, latestStartDate, weekCount),
);

/** Returns the date of the first shoot or payment, or undefined. */
export function selectFirstActivityDate(state) {
  return [selectDays(state)[0]?.shoot.date, selectDatedPayments(state)[0]?.receivedDate].sort()[0];
}

/** `(state, date)`: see `summarizeHealthPlan`. */
export const selectHealthPlan = createSelector(
  [selectDatedPayments, selectLedger, selectProfile, selectRates, selectArgument],
  summarizeHealthPlan,
);

/** `(state, clock)`: see `countVoucherDays`. */
export const selectVoucherCount = createSelector([selectWorkedDays], countVoucherDays);
