// `clock` is `{ today, now }`. Only `selectOwedDays` reads `now`.
import { selectOwedDays } from './clockSelectors';
import { createListSelector, createSelector, selectArgument, selectToday } from './createSelector';
import {
  selectDatedPayments,
  selectDay,
  selectDays,
  selectDaysById,
  selectUnpaidDays,
} from './daySelectors';
import { isPaidDay, isRecentPayment } from '../../domain/payments/checkStatus';
import {
  buildExpectedChecks,
  listOwedChecks,
  summarizeOwedPay,
} from '../../domain/payments/expectedChecks';
import { createLedger } from '../../domain/payments/ledger';
import { listDistinctPayers } from '../../domain/payments/payers';
import { findUndatedPayment } from '../../domain/payments/paymentDrafts';
import { collectDelaySamples, getPayrollDelay } from '../../domain/payments/payrollDelay';

const selectPaidDays = createListSelector([selectDays], (days) => days.filter(isPaidDay));

const selectDelaySamples = createSelector([selectPaidDays], collectDelaySamples);

/** `(state, production, date)`: see `getPayrollDelay`. */
export const selectPayrollDelay = createSelector(
  [selectDelaySamples, selectArgument, (_state, _production, date) => date],
  getPayrollDelay,
);

/** `(state, clock)`: the ExpectedChecks of worked and booked days, the earliest expected date first. */
export const selectProjectedChecks = createSelector(
  [selectUnpaidDays, selectDelaySamples, selectToday],
  (days, delaySamples, today) => buildExpectedChecks(days, { delaySamples, today }),
);

/** `(state, clock)`: the projected checks, reduced to the days worked. These are what is owed. */
export const selectExpectedChecks = createSelector(
  [selectProjectedChecks, selectOwedDays],
  listOwedChecks,
);

/** `(state, clock)`: the projected checks that have a worked day, with their booked days. */
export const selectStartedChecks = createSelector(
  [selectProjectedChecks, selectExpectedChecks],
  (checks, owedChecks) => {
    const owedIds = new Set(owedChecks.map(({ id }) => id));
    return checks.filter(({ id }) => owedIds.has(id));
  },
);

function createCheckIndexSelector(selectChecks) {
  return createSelector(
    [selectChecks],
    (checks) => new Map(checks.flatMap((check) => check.days.map((day) => [day.shoot.id, check]))),
  );
}

const selectExpectedChecksByShootId = createCheckIndexSelector(selectExpectedChecks);
const selectProjectedChecksByShootId = createCheckIndexSelector(selectProjectedChecks);

/** Returns the ExpectedCheck of a day that is worked and unpaid, or null. */
export function selectOwedCheck(state, clock, shootId) {
  return selectExpectedChecksByShootId(state, clock).get(shootId) ?? null;
}

/** Returns the projected check of an unpaid day, worked or booked, or null. */
export function selectDayCheck(state, clock, shootId) {
  return selectProjectedChecksByShootId(state, clock).get(shootId) ?? null;
}

export const selectLedger = createSelector(
  [selectDaysById, (state) => state.productions],
  createLedger,
);

/** `(state, today)`: the dated payments of the last 12 months. */
const selectRecentPayments = createSelector(
  [selectDatedPayments, selectArgument],
  (payments, today) => payments.filter((payment) => isRecentPayment(payment, today)),
);

/** `(state, clock)`: the last 12 months' ReceivedChecks with an open shortfall, the latest first. */
export const selectShortChecks = createListSelector(
  [selectLedger, (state, { today }) => selectRecentPayments(state, today)],
  (ledger, payments) =>
    payments
      .filter(ledger.canBeShort)
      .map(ledger.getCheck)
      .filter((check) => check.shortfallCents > 0)
      .reverse(),
);

/** `(state, clock)`: see `summarizeOwedPay`. */
export const selectOwedSummary = createSelector(
  [selectExpectedChecks, selectShortChecks],
  summarizeOwedPay,
);

export function selectDayShortfallCents(state, shootId) {
  const day = selectDay(state, shootId);
  return day ? selectLedger(state).getShortfallCents(day) : 0;
}

/** Returns 'expected', 'overdue', 'short' or 'paid', or null for a day that is owed nothing yet. */
export function selectDayPaymentStatus(state, clock, shootId) {
  const day = selectDay(state, shootId);
  if (!day || !isPaidDay(day)) {
    return selectOwedCheck(state, clock, shootId)?.status ?? null;
  }
  const isShort =
    isRecentPayment(day.payments.at(-1), clock.today) &&
    selectDayShortfallCents(state, shootId) > 0;
  return isShort ? 'short' : 'paid';
}

/** Returns a payment without a date that covers any of `days`, if there is one. */
export function selectUndatedPayment(state, days) {
  return findUndatedPayment(
    state.payments,
    days.map(({ shoot }) => shoot.id),
  );
}

/** Returns one spelling of each payer and payroll company, the latest payer first. */
export const selectPayerNames = createSelector(
  [selectDatedPayments, (state) => state.productions],
  (payments, productions) =>
    listDistinctPayers([
      ...payments.map(({ payerName }) => payerName).reverse(),
      ...Object.values(productions).map(({ payrollCompany }) => payrollCompany),
    ]),
);

/** Returns the productions that have a shoot, the latest first, then those with only a payment. */
export const selectListedProductions = createSelector(
  [selectDays, selectDatedPayments, selectLedger],
  (days, payments, ledger) => [
    ...new Set([
      ...days.map(({ production }) => production).reverse(),
      ...payments.flatMap((payment) => ledger.getProduction(payment) ?? []),
    ]),
  ],
);
