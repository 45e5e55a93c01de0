import { createDayJoiner } from './createDayJoiner';
import { createListSelector, createSelector } from './createSelector';
import { groupBy } from '../../domain/collections';
import { isPayableShoot } from '../../domain/pay/cancellation';
import { isPaidDay } from '../../domain/payments/checkStatus';
import { hasAmount } from '../../domain/payments/paymentDrafts';
import { comparePayments } from '../../domain/payments/paymentOrder';

/**
 * @typedef {object} Day A shoot with every record that its pay and status depend on.
 * @property {object} shoot
 * @property {object} production
 * @property {?object} paycheck
 * @property {object[]} payments The dated payments that cover it, by received date, then id.
 * @property {boolean} hasFitting Whether a wardrobe item has the fitting flag.
 * @property {object[]} periodShoots The shoots of its weekly period, or none on another rate.
 */

const NO_ITEMS = [];

const selectSortedPayments = createSelector([(state) => state.payments], (payments) =>
  Object.values(payments)
    .filter(({ receivedDate }) => receivedDate !== null)
    .sort(comparePayments),
);

/**
 * Returns the payments that have a date, by received date, then id. It omits one that has neither an
 * amount nor a live day to estimate an amount from.
 */
export const selectDatedPayments = createListSelector(
  [selectSortedPayments, (state) => state.shoots],
  (payments, shoots) =>
    payments.filter((payment) => hasAmount(payment) || payment.shootIds.some((id) => id in shoots)),
);

const selectPaymentsByShootId = createSelector([selectSortedPayments], (payments) => {
  const paymentsByShootId = new Map();
  for (const payment of payments) {
    for (const shootId of payment.shootIds) {
      paymentsByShootId.set(shootId, [...(paymentsByShootId.get(shootId) ?? NO_ITEMS), payment]);
    }
  }
  return paymentsByShootId;
});

/** Returns the dated payments that cover a shoot, without joining every Day. */
export function selectShootPayments(state, shootId) {
  return selectPaymentsByShootId(state).get(shootId) ?? NO_ITEMS;
}

const selectFittingShootIds = createSelector([(state) => state.wardrobeItems], (items) => {
  const fittingItems = Object.values(items).filter((item) => item.fitting);
  return new Set(fittingItems.map((item) => item.shootId));
});

const selectDayJoiner = createSelector(
  [
    (state) => state.productions,
    (state) => state.paychecks,
    selectPaymentsByShootId,
    selectFittingShootIds,
  ],
  createDayJoiner,
);

/**
 * Returns every Day, canceled ones and holds included, by ascending date and call time. A Day keeps
 * its identity until one of its records changes. It omits a shoot whose production is not stored.
 */
export const selectDays = createSelector(
  [selectDayJoiner, (state) => state.shoots],
  (joinDays, shoots) => joinDays(shoots),
);

/** Returns the Days, worked or booked, that earn pay and have no payment. */
export const selectUnpaidDays = createListSelector([selectDays], (days) =>
  days.filter((day) => !isPaidDay(day) && isPayableShoot(day.shoot)),
);

export const selectDaysById = createSelector([selectDays], (days) => {
  const daysById = new Map();
  days.forEach((day) => daysById.set(day.shoot.id, day));
  return daysById;
});

/** Returns a Map from each production's id to its Days, in the order of `selectDays`. */
export const selectDaysByProductionId = createSelector([selectDays], (days) =>
  groupBy(days, ({ production }) => production.id),
);

/** Returns the Day of a shoot id, or null when the shoot is missing or deleted. */
export function selectDay(state, shootId) {
  return selectDaysById(state).get(shootId) ?? null;
}
