// Each selector takes `(state, productionId)` unless its comment says otherwise.
import { weakMapMemoize } from 'reselect';

import { compareStrings, groupBy, sumBy } from '../../domain/collections';
import { isUnpaidCancellation } from '../../domain/pay/cancellation';
import { sumGrossCents } from '../../domain/pay/dayPay';
import { hasKnownGross } from '../../domain/payments/allocation';
import { isPaidDay } from '../../domain/payments/checkStatus';
import {
  getWorkWeekId,
  isEstimatedDay,
  summarizeOwedPay,
} from '../../domain/payments/expectedChecks';
import { getLinkedProductionId } from '../../domain/payments/paymentProduction';
import {
  selectBookedDays,
  selectDatedPayments,
  selectDayPaymentStatus,
  selectDays,
  selectExpectedChecks,
  selectLedger,
  selectProductionLookup,
  selectShortChecks,
  selectWorkedOrPaidDays,
} from '../../store/selectors';
import {
  createListSelector,
  createSelector,
  selectArgument,
} from '../../store/selectors/createSelector';

const STATUSES_BY_URGENCY = ['overdue', 'short', 'expected', 'paid', 'booked', 'canceled', 'hold'];

function selectProductionId(_state, _clock, productionId) {
  return productionId;
}

function filterByProduction(items, productionId) {
  return items.filter(({ production }) => production.id === productionId);
}

/** Returns the production or, if a merge has emptied it, the listed one with its title. */
export function selectShownProduction(state, productionId) {
  const production = state.productions[productionId];
  const lookup = selectProductionLookup(state);
  return production && !lookup.isListed(productionId)
    ? (lookup.findListed(production.title) ?? production)
    : production;
}

const selectProductionDays = createListSelector([selectDays, selectArgument], filterByProduction);

function isListedDay(day) {
  return !isUnpaidCancellation(day.shoot) || isPaidDay(day);
}

/** Returns `{ id, days }` for each Monday-to-Sunday week, the latest first. */
export const selectProductionWeeks = createSelector([selectProductionDays], (days) =>
  [...groupBy(days.filter(isListedDay), getWorkWeekId)]
    .map(([id, weekDays]) => ({ id, days: weekDays }))
    .reverse(),
);

function getUnworkedStatus({ isTentative, isCanceled }) {
  if (isTentative) {
    return 'hold';
  }
  return isCanceled ? 'canceled' : 'booked';
}

/**
 * `(state, clock, week)`: the `statuses` of the week's days, its `workedDays`, its most urgent
 * `status`, and the first `shoot` that has this status.
 */
export const selectWeekSummary = weakMapMemoize((state, clock, { days }) => {
  const paymentStatuses = days.map(({ shoot }) => selectDayPaymentStatus(state, clock, shoot.id));
  const statuses = days.map(
    ({ shoot }, index) => paymentStatuses[index] ?? getUnworkedStatus(shoot),
  );
  const status = STATUSES_BY_URGENCY.find((candidate) => statuses.includes(candidate));
  const workedDays = days.filter((_day, index) => paymentStatuses[index] !== null);
  return { statuses, workedDays, status, shoot: days[statuses.indexOf(status)].shoot };
});

/** Returns the gross of `payment` that is allocated to `shootIds`. */
function sumPaidCents(payment, shootIds, ledger) {
  // Avoids pricing the days when the whole stub belongs to them.
  if (payment.shootIds.every((id) => shootIds.has(id))) {
    return ledger.getGrossCents(payment);
  }
  return sumBy(ledger.getCheck(payment).allocations, ({ day, grossCents }) =>
    shootIds.has(day.shoot.id) ? grossCents : 0,
  );
}

/** `(state, clock, productionId)`: the paid, owed and booked gross, and the count of worked or paid days. */
export const selectProductionTotals = createSelector(
  [
    (state, _clock, productionId) => selectProductionDays(state, productionId),
    selectWorkedOrPaidDays,
    selectLedger,
    selectExpectedChecks,
    selectShortChecks,
    selectBookedDays,
    selectProductionId,
  ],
  (days, workedOrPaidDays, ledger, expectedChecks, shortChecks, bookedDays, productionId) => {
    const shootIds = new Set(days.map(({ shoot }) => shoot.id));
    const payments = [...new Set(days.flatMap((day) => day.payments))];
    const owedSummary = summarizeOwedPay(
      filterByProduction(expectedChecks, productionId),
      filterByProduction(shortChecks, productionId),
    );
    const unpaidBookedDays = filterByProduction(bookedDays, productionId).filter(
      (day) => !isPaidDay(day),
    );
    return {
      dayCount: filterByProduction(workedOrPaidDays, productionId).length,
      paidCents: sumBy(payments, (payment) => sumPaidCents(payment, shootIds, ledger)),
      owedCents: owedSummary.totalCents,
      bookedCents: sumGrossCents(unpaidBookedDays),
      isBookedEstimated: unpaidBookedDays.some(isEstimatedDay),
      isEstimate: owedSummary.isEstimate || !payments.every(hasKnownGross),
    };
  },
);

/** The production's dated payments that have no day, such as residuals, the latest first. */
export const selectProductionIncome = createSelector(
  [selectDatedPayments, (state) => state.shoots, selectArgument],
  (payments, shoots, productionId) =>
    payments
      .filter((payment) => payment.productionId === productionId)
      .filter(({ shootIds }) => !shootIds.some((id) => id in shoots))
      .reverse(),
);

/** The files of the production's days and payments, the newest first. */
export const selectProductionFiles = createSelector(
  [
    (state) => state.attachments,
    (state) => state.shoots,
    (state) => state.payments,
    selectArgument,
  ],
  (attachments, shoots, payments, productionId) =>
    Object.values(attachments)
      .filter((attachment) => getLinkedProductionId(attachment, shoots, payments) === productionId)
      .sort((first, second) => compareStrings(second.createdAt, first.createdAt)),
);
