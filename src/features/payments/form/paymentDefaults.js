import {
  selectDay,
  selectExpectedChecks,
  selectLedger,
  selectOwedCheck,
  selectShortChecks,
} from '../../../store/selectors';
import { createSelector } from '../../../store/selectors/createSelector';

/** `(state, clock)`: every expected check, the oldest first, and then every short one. */
export const selectOpenChecks = createSelector(
  [selectExpectedChecks, selectShortChecks],
  (expectedChecks, shortChecks) => [...expectedChecks, ...shortChecks],
);

/** Returns the check of the day with `shootId`, else the production's or any oldest open check. */
export function selectInitialCheck(state, clock, { shootId, productionId }) {
  if (!shootId) {
    return selectOpenChecks(state, clock).find(
      ({ production }) => !productionId || production.id === productionId,
    );
  }
  const payment = selectDay(state, shootId)?.payments.at(-1);
  return payment ? selectLedger(state).getCheck(payment) : selectOwedCheck(state, clock, shootId);
}

/** Returns the days of an ExpectedCheck, or the short days of a ReceivedCheck. */
export function listOwedDays({ type, days, allocations }) {
  return type === 'expected'
    ? days
    : allocations.filter(({ shortfallCents }) => shortfallCents > 0).map(({ day }) => day);
}

/** Returns the payer and tax form of the production's latest check, which its wages repeat. */
export function findUsualPayer(datedPayments, { kind, productionId }) {
  const latestPayment = datedPayments
    .filter((payment) => payment.kind === 'wages' && payment.productionId === productionId)
    .at(-1);
  return kind === 'wages' && latestPayment
    ? { payerName: latestPayment.payerName, taxForm: latestPayment.taxForm }
    : { payerName: null, taxForm: null };
}
