import { getYear } from '../../domain/dates';
import { listReceivedChecks } from '../../domain/earnings/receivedChecks';
import { countVoucherDays, summarizeHealthPlan } from '../../domain/earnings/unionProgress';
import { summarizeYearEarnings, sumPreviousPeriodCents } from '../../domain/earnings/yearEarnings';
import { listYears } from '../../domain/earnings/years';
import {
  selectDatedPayments,
  selectExpenses,
  selectLedger,
  selectProfile,
  selectRates,
  selectWorkedDays,
  selectWorkStateResolver,
  selectYearSpending,
} from '../../store/selectors';
import { createSelector, selectArgument } from '../../store/selectors/createSelector';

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

/** `(state, clock)` */
export const selectVoucherCount = createSelector([selectWorkedDays], countVoucherDays);
