// `clock` is `{ today, now }`. Only `selectOwedDays` reads `now`.
import { selectShootFollowUps } from './childSelectors';
import { selectOwedDays } from './clockSelectors';
import { createListSelector, createSelector, selectArgument, selectToday } from './createSelector';
import { selectDatedPayments, selectDay, selectDays, selectDaysById } from './daySelectors';
import { isPayableShoot } from '../../domain/pay/cancellation';
import { isPaidDay } from '../../domain/payments/checkStatus';
import { findDuplicatePayments } from '../../domain/payments/duplicatePayments';
import { buildExpectedChecks, summarizeOwedPay } from '../../domain/payments/expectedChecks';
import { createLedger, hasStubGross, isRecentPayment } from '../../domain/payments/ledger';
import { listDistinctPayers } from '../../domain/payments/payers';
import { collectDelaySamples, getPayrollDelay } from '../../domain/payments/payrollDelay';

const selectPaidDays = createListSelector([selectDays], (days) => days.filter(isPaidDay));

const selectBookedDays = createListSelector([selectDays, selectOwedDays], (days, owedDays) => {
  const owedDaySet = new Set(owedDays);
  return days.filter((day) => !isPaidDay(day) && !owedDaySet.has(day) && isPayableShoot(day.shoot));
});

const selectDelaySamples = createSelector([selectPaidDays], collectDelaySamples);

/** `(state, production, date)`: see `getPayrollDelay`. */
export const selectPayrollDelay = createSelector(
  [selectDelaySamples, selectArgument, (_state, _production, date) => date],
  getPayrollDelay,
);

function createChecksSelector(selectUnpaidDays) {
  return createSelector(
    [selectUnpaidDays, selectDelaySamples, selectToday],
    (days, delaySamples, today) => buildExpectedChecks(days, { delaySamples, today }),
  );
}

/** `(state, clock)`: the ExpectedChecks of the days worked, the earliest expected date first. */
export const selectExpectedChecks = createChecksSelector(selectOwedDays);

/** `(state, clock)`: the ExpectedChecks that the days still to be worked will become. */
export const selectBookedChecks = createChecksSelector(selectBookedDays);

function createCheckIndexSelector(selectChecks) {
  return createSelector(
    [selectChecks],
    (checks) => new Map(checks.flatMap((check) => check.days.map((day) => [day.shoot.id, check]))),
  );
}

const selectExpectedChecksByShootId = createCheckIndexSelector(selectExpectedChecks);
const selectBookedChecksByShootId = createCheckIndexSelector(selectBookedChecks);

/** Returns the ExpectedCheck of a day that is worked and unpaid, or null. */
export function selectOwedCheck(state, clock, shootId) {
  return selectExpectedChecksByShootId(state, clock).get(shootId) ?? null;
}

/** Returns the ExpectedCheck of an unpaid day, worked or booked, or null. */
export function selectDayCheck(state, clock, shootId) {
  return (
    selectOwedCheck(state, clock, shootId) ??
    selectBookedChecksByShootId(state, clock).get(shootId) ??
    null
  );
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

/** `(state, today)`: `findDuplicatePayments` over the last 12 months. */
export const selectDuplicatePayments = createSelector(
  [selectRecentPayments],
  findDuplicatePayments,
);

/** `(state, clock)`: the last 12 months' ReceivedChecks with an open shortfall, the latest first. */
export const selectShortChecks = createListSelector(
  [selectLedger, (state, { today }) => selectRecentPayments(state, today)],
  (ledger, payments) =>
    payments
      .filter(hasStubGross)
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
  return Object.values(state.payments).find(
    ({ receivedDate, shootIds }) =>
      receivedDate === null && days.some(({ shoot }) => shootIds.includes(shoot.id)),
  );
}

/**
 * Returns the follow-ups of a check, the latest first. They include those of every payment for its
 * days, so that a remainder continues the log of the check that it completes.
 */
export function selectCheckFollowUps(state, { days }) {
  const shootIds = days.flatMap(({ shoot, payments }) => [
    shoot.id,
    ...payments.flatMap((payment) => payment.shootIds),
  ]);
  return [...new Set(shootIds)]
    .filter((shootId) => shootId in state.shoots)
    .flatMap((shootId) => selectShootFollowUps(state, shootId))
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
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
  [selectDays, selectDatedPayments, (state) => state.productions],
  (days, payments, productions) => [
    ...new Set([
      ...days.map(({ production }) => production).reverse(),
      ...payments.flatMap(({ productionId }) => productions[productionId] ?? []),
    ]),
  ],
);
