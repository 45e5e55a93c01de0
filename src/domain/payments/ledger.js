import { allocatePayment } from './allocation';
import { isEstimatedDay } from './expectedChecks';
import { getPayerName } from './payers';
import { TOLERANCE_CENTS_PER_DAY } from './shortfallCauses';
import { compareStrings, sumBy } from '../collections';
import { getYear } from '../dates';
import { getDayPay, sumGrossCents } from '../pay/dayPay';
import { compareDays } from '../times/shootOrder';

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
 * @property {'received'} type
 * @property {object} payment
 * @property {?object} production
 * @property {?string} payerName
 * @property {object[]} days In date order, without deleted ones.
 * @property {Allocation[]} allocations One for each of `days`.
 * @property {number} grossCents The stub's gross, or an estimate if `isGrossEstimated`.
 * @property {number} receivedCents What arrived, or an estimate if `isReceivedEstimated`.
 * @property {number} dueCents
 * @property {boolean} isEstimate Whether `dueCents`, and so a shortfall, rests on an estimated day.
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

function listEarlierPayments(day, payment) {
  return day.payments.filter((other) => isEarlierPayment(other, payment));
}

function listLaterPayments(day, payment) {
  return day.payments.filter((other) => isEarlierPayment(payment, other));
}

function getOpenCents({ day, isVerified, balanceCents }, payment) {
  const isLatest = listLaterPayments(day, payment).length === 0;
  return isVerified && hasStubGross(payment) && isLatest ? balanceCents : 0;
}

/** The shortfall is the check's: all of its days show their part, or none does. */
function addShortfalls(allocations, payment, toleranceCents) {
  const isShort =
    sumBy(allocations, (allocation) => getOpenCents(allocation, payment)) > toleranceCents;
  const isDismissed = allocations.every(
    (allocation) =>
      getOpenCents(allocation, payment) <= (allocation.day.paycheck?.dismissedShortfallCents ?? 0),
  );
  return allocations.map((allocation) => {
    const openCents = isShort ? getOpenCents(allocation, payment) : 0;
    return {
      ...allocation,
      shortfallCents: isDismissed ? 0 : openCents,
      dismissedCents: isDismissed ? openCents : 0,
    };
  });
}

/**
 * Creates the lazy view of which payment paid what. A day is priced only when a check that covers
 * it, or one that shares a day with that check, is asked for.
 * @param {Map<string, object>} daysById
 * @param {Object<string, object>} productionsById
 */
export function createLedger(daysById, productionsById) {
  const checksByPayment = new WeakMap();

  /** Returns the live Days of `shootIds`, in date order. */
  function listDays(shootIds) {
    return [...new Set(shootIds)].flatMap((id) => daysById.get(id) ?? []).sort(compareDays);
  }

  /** Sums what the later stubs of `days` hold beyond the days that they are the first to pay. */
  function sumRemainderCents(days, payment) {
    const laterPayments = new Set(days.flatMap((day) => listLaterPayments(day, payment)));
    return sumBy([...laterPayments].filter(hasStubGross), (later) => {
      const firstPaidDays = listDays(later.shootIds).filter((day) => day.payments[0] === later);
      return Math.max(0, later.payStubGrossCents - sumGrossCents(firstPaidDays));
    });
  }

  /** A remainder inherits the rounding of every day on the checks that it completes. */
  function getToleranceCents(days, payment) {
    const payments = [payment, ...days.flatMap((day) => listEarlierPayments(day, payment))];
    return TOLERANCE_CENTS_PER_DAY * listDays(payments.flatMap(({ shootIds }) => shootIds)).length;
  }

  /** Returns the Balance of `day` before `payment`, which need not cover it. */
  function getBalance(day, payment) {
    const earlierPayments = listEarlierPayments(day, payment);
    const dueCents =
      earlierPayments.length === 0
        ? getDayPay(day).grossCents
        : getAllocation(earlierPayments.at(-1), day).balanceCents;
    return {
      day,
      dueCents,
      isVerified: earlierPayments.every(hasStubGross),
      remainderCents: Math.min(dueCents, sumRemainderCents([day], payment)),
    };
  }

  function buildCheck(payment) {
    const days = listDays(payment.shootIds);
    const balances = days.map((day) => getBalance(day, payment));
    const toleranceCents = getToleranceCents(days, payment);
    const remainderCents = sumRemainderCents(days, payment);
    const result = allocatePayment(payment, balances, { toleranceCents, remainderCents });
    const allocations = addShortfalls(result.allocations, payment, toleranceCents);
    // A check follows its days when they move to another production.
    const production = days.at(-1)?.production ?? productionsById[payment.productionId] ?? null;
    return {
      type: 'received',
      ...result,
      payment,
      production,
      payerName: getPayerName(payment, production),
      days,
      allocations,
      isEstimate: days.some(isEstimatedDay),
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
