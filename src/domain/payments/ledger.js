import { allocatePayment } from './allocation';
import { getPayerName } from './payers';
import { compareStrings, sumBy } from '../collections';
import { getYear } from '../dates';
import { getDayPay } from '../pay/dayPay';
import { compareShoots } from '../shoots/shootStatus';

/**
 * @typedef {object} Allocation One day's part of a check.
 * @property {object} day
 * @property {number} dueCents What the day was owed before the check.
 * @property {number} grossCents
 * @property {number} receivedCents
 * @property {number} balanceCents What the day is owed after the check.
 * @property {number} shortfallCents The balance, until a later check or a dismissal settles it.
 * @property {number} dismissedCents The balance, while it is dismissed.
 *
 * @typedef {object} ReceivedCheck A payment with what is derived from it.
 * @property {object} payment
 * @property {?object} production
 * @property {?string} payerName
 * @property {object[]} days In date order, without deleted ones.
 * @property {Allocation[]} allocations One for each of `days`.
 * @property {number} grossCents The stub's gross, or an estimate if `isGrossEstimated`.
 * @property {number} receivedCents What arrived, or an estimate if `isReceivedEstimated`.
 * @property {number} dueCents
 * @property {'correct' | 'short' | 'overpaid' | 'unchecked'} verdict
 * @property {number} shortfallCents
 * @property {number} dismissedCents
 */

export function hasStubGross({ payStubGrossCents }) {
  return payStubGrossCents !== null;
}

/** True for a payment of the last 12 months, whose shortfall still counts in totals. */
export function isRecentPayment({ receivedDate }, today) {
  return receivedDate >= today.replace(getYear(today), getYear(today) - 1);
}

function isEarlierPayment(payment, otherPayment) {
  const comparison =
    compareStrings(payment.receivedDate, otherPayment.receivedDate) ||
    compareStrings(payment.id, otherPayment.id);
  return payment.id !== otherPayment.id && comparison < 0;
}

function compareDays(first, second) {
  return (
    compareShoots(first.shoot, second.shoot) || compareStrings(first.shoot.id, second.shoot.id)
  );
}

function addShortfall(allocation, payment) {
  const { day, isVerified, balanceCents } = allocation;
  const hasLaterPayment = day.payments.some((other) => isEarlierPayment(payment, other));
  const openCents = isVerified && hasStubGross(payment) && !hasLaterPayment ? balanceCents : 0;
  const isDismissed = openCents <= (day.paycheck?.dismissedShortfallCents ?? 0);
  return {
    ...allocation,
    shortfallCents: isDismissed ? 0 : openCents,
    dismissedCents: isDismissed ? openCents : 0,
  };
}

/**
 * Creates the lazy view of which payment paid what. A day is priced only when a check that covers
 * it, or a later check for the same day, is asked for.
 * @param {Map<string, object>} daysById
 * @param {Object<string, object>} productionsById
 */
export function createLedger(daysById, productionsById) {
  const checksByPayment = new WeakMap();

  /** Returns the Balance of `day` before `payment`, which need not cover it. */
  function getBalance(day, payment) {
    const earlierPayments = day.payments.filter((other) => isEarlierPayment(other, payment));
    const dueCents =
      earlierPayments.length === 0
        ? getDayPay(day).grossCents
        : getAllocation(earlierPayments.at(-1), day).balanceCents;
    const laterPayments = day.payments.filter((other) => isEarlierPayment(payment, other));
    return {
      day,
      dueCents,
      isVerified: earlierPayments.every(hasStubGross),
      laterStubCents: sumBy(laterPayments, (other) => other.payStubGrossCents ?? 0),
    };
  }

  /** Returns the live Days of `shootIds`, in date order. */
  function listDays(shootIds) {
    return [...new Set(shootIds)].flatMap((id) => daysById.get(id) ?? []).sort(compareDays);
  }

  function buildCheck(payment) {
    const days = listDays(payment.shootIds);
    const balances = days.map((day) => getBalance(day, payment));
    const result = allocatePayment(payment, balances);
    const allocations = result.allocations.map((allocation) => addShortfall(allocation, payment));
    // A check follows its days when they move to another production.
    const production = days.at(-1)?.production ?? productionsById[payment.productionId] ?? null;
    return {
      ...result,
      payment,
      production,
      payerName: getPayerName(payment, production),
      days,
      allocations,
      shortfallCents: sumBy(allocations, (allocation) => allocation.shortfallCents),
      dismissedCents: sumBy(allocations, (allocation) => allocation.dismissedCents),
    };
  }

  /** Returns the ReceivedCheck of a dated payment, which may be an unsaved draft. */
  function getCheck(payment) {
    if (!checksByPayment.has(payment)) {
      checksByPayment.set(payment, buildCheck(payment));
    }
    return checksByPayment.get(payment);
  }

  function getAllocation(payment, { shoot }) {
    return getCheck(payment).allocations.find(({ day }) => day.shoot.id === shoot.id);
  }

  /** Returns the day's shortfall that is neither paid nor dismissed, however old. */
  function getShortfallCents(day) {
    const isComparable = day.payments.length > 0 && day.payments.every(hasStubGross);
    return isComparable ? getAllocation(day.payments.at(-1), day).shortfallCents : 0;
  }

  return { listDays, getBalance, getCheck, getShortfallCents };
}
