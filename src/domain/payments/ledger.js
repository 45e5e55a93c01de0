// The ledger decides which payment paid which day. It keeps a balance for each day, and applies the
// day's payments to it in order of received date. For example, Monday and Tuesday pay $1,750 each:
//
//   Payment   Stub gross   Day       Due before   Allocated   Balance after   Verdict
//   Jan 20    $3,100       Monday    $1,750       $1,750      $0              short
//                          Tuesday   $1,750       $1,350      $400
//   Feb 2     $300         Tuesday   $400         $300        $100            short
//
// Only a day's latest payment reports its balance as a shortfall: $0 for Jan 20, $100 for Feb 2.
import {
  allocatePayment,
  divideProportionally,
  getKnownGrossCents,
  hasKnownGross,
} from './allocation';
import { isEstimatedDay } from './expectedChecks';
import { getPayerName } from './payers';
import { listEarlierPayments, listLaterPayments } from './paymentOrder';
import {
  deductFromDeposit,
  deductReimbursements,
  listDueReimbursements,
  resolveReimbursedCents,
  sumReimbursementCents,
} from './reimbursements';
import { TOLERANCE_CENTS_PER_DAY } from './shortfallCauses';
import { memoizeByIdentity, sumBy } from '../collections';
import { getDayPay, sumGrossCents } from '../pay/dayPay';
import { compareDays } from '../times/shootOrder';

/**
 * @typedef {object} Allocation One day's part of a check: its Balance, and these fields.
 * @property {number} grossCents
 * @property {number} receivedCents
 * @property {number} reimbursedCents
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
 * @property {number} receivedCents What arrived of the gross, or an estimate if `isReceivedEstimated`.
 * @property {number} reimbursedCents Per diem and reimbursements, which are in neither of those.
 * @property {number} depositCents `receivedCents` plus `reimbursedCents`.
 * @property {number} dueReimbursementCents The items of the days that no earlier check paid.
 * @property {number} dueCents What `days` were owed before the check.
 * @property {boolean} isCompared False if the check is assumed to pay `dueCents` in full.
 * @property {boolean} isEstimate True if the verdict depends on estimated pay or an estimated gross.
 * @property {'correct' | 'short' | 'overpaid' | 'unchecked'} verdict
 * @property {number} shortfallCents
 * @property {number} dismissedCents
 */

/** Returns the day's dismissed amount, or 0 once the payment that it was dismissed on is gone. */
function getDismissedCents({ paycheck, payments }) {
  // An imported or older dismissal names no payment.
  const paymentId = paycheck?.dismissedPaymentId ?? null;
  const isActive = paymentId === null || payments.some(({ id }) => id === paymentId);
  return isActive ? (paycheck?.dismissedShortfallCents ?? 0) : 0;
}

/** Returns the day's balance if `payment` is its latest and all were compared, or else 0. */
function getUnpaidCents({ day, isComparable, balanceCents }, { payment, isCompared }) {
  const isLatestPayment = listLaterPayments(day, payment).length === 0;
  return isLatestPayment && isComparable && isCompared ? balanceCents : 0;
}

/**
 * Adds `shortfallCents` and `dismissedCents` to each allocation. Both tests apply to the whole
 * check: it is short if its days together lack more than `toleranceCents`, and dismissed if none of
 * its days lacks more than the amount that the actor dismissed on that day.
 */
function addShortfalls({ allocations, isCompared }, payment, toleranceCents) {
  const unpaidAmounts = allocations.map((allocation) =>
    getUnpaidCents(allocation, { payment, isCompared }),
  );
  const isShort = sumBy(unpaidAmounts, (cents) => cents) > toleranceCents;
  const isDismissed = allocations.every(
    ({ day }, index) => unpaidAmounts[index] <= getDismissedCents(day),
  );
  return allocations.map((allocation, index) => ({
    ...allocation,
    shortfallCents: isShort && !isDismissed ? unpaidAmounts[index] : 0,
    dismissedCents: isShort && isDismissed ? unpaidAmounts[index] : 0,
  }));
}

/**
 * Creates a lazy ledger: it prices a day only when a requested check covers that day or shares
 * another day with a check that does.
 * @param {Map<string, object>} daysById
 * @param {Object<string, object>} productionsById
 */
export function createLedger(daysById, productionsById) {
  /** Returns the ReceivedCheck of a dated payment, which may be an unsaved draft. */
  const getCheck = memoizeByIdentity(buildCheck);

  /** Returns the Days of `shootIds` in date order, without deleted ones. */
  function listDays(shootIds) {
    return [...new Set(shootIds)].flatMap((id) => daysById.get(id) ?? []).sort(compareDays);
  }

  /** Returns true if any of the shoots of `payment` is stored. */
  function hasDays({ shootIds }) {
    return shootIds.some((id) => daysById.has(id));
  }

  /** Returns the production of a payment's days, which may have moved since it was saved. */
  function getProduction({ shootIds, productionId }) {
    return listDays(shootIds).at(-1)?.production ?? productionsById[productionId] ?? null;
  }

  /**
   * Returns a known gross less the pay of the days that `payment` is the first to cover. A $2,150
   * stub for a new $1,750 day and an already short day has $400 for the remainder.
   */
  function getExcessCents(payment) {
    const newDays = listDays(payment.shootIds).filter((day) => day.payments[0] === payment);
    const reimbursedCents = resolveReimbursedCents(payment, sumReimbursementCents(newDays));
    return getKnownGrossCents(deductFromDeposit(payment, reimbursedCents)) - sumGrossCents(newDays);
  }

  /** Returns the most that payments after `payment` contribute to `days`, going by their stubs. */
  function sumLaterPaidCents(days, payment) {
    const laterPayments = new Set(days.flatMap((day) => listLaterPayments(day, payment)));
    return sumBy([...laterPayments].filter(hasKnownGross), (later) =>
      Math.max(0, getExcessCents(later)),
    );
  }

  /**
   * Returns the rounding tolerance of `payment`. It counts the days of earlier payments for `days`
   * too, because a remainder also carries the rounding of the checks that it completes.
   */
  function getToleranceCents(days, payment) {
    const payments = [payment, ...days.flatMap((day) => listEarlierPayments(day, payment))];
    return TOLERANCE_CENTS_PER_DAY * listDays(payments.flatMap(({ shootIds }) => shootIds)).length;
  }

  /** Returns the Balance of `day` just before `payment`, which need not cover it. */
  function getBalance(day, payment) {
    const earlierPayments = listEarlierPayments(day, payment);
    const previousPayment = earlierPayments.at(-1);
    // This recursion ends at the day's first payment.
    const dueCents = previousPayment
      ? getAllocation(previousPayment, day).balanceCents
      : getDayPay(day).grossCents;
    return {
      day,
      dueCents,
      isComparable: earlierPayments.every((earlier) => getCheck(earlier).isCompared),
      isEstimate: !earlierPayments.every(hasKnownGross),
      laterPaidCents: Math.min(dueCents, sumLaterPaidCents([day], payment)),
    };
  }

  function buildCheck(payment) {
    // 1. Find what each day was owed before this payment.
    const days = listDays(payment.shootIds);
    const balances = days.map((day) => getBalance(day, payment));

    // 2. Deduct per diem and reimbursements, which are not wages.
    const toleranceCents = getToleranceCents(days, payment);
    const dueReimbursements = listDueReimbursements(days, payment);
    const dueReimbursementCents = sumBy(dueReimbursements, (cents) => cents);
    const reimbursedCents = resolveReimbursedCents(payment, dueReimbursementCents);
    const reimbursedShares = divideProportionally(reimbursedCents, dueReimbursements);
    const taxablePayment = deductReimbursements(payment, reimbursedCents, {
      dueCents: sumBy(balances, (balance) => balance.dueCents),
      toleranceCents,
    });

    // 3. Compare the rest with the balances, and divide it among the days.
    const laterPaidCents = sumLaterPaidCents(days, payment);
    const isRemainder = days.every((day) => listEarlierPayments(day, payment).length > 0);
    const options = { toleranceCents, laterPaidCents, isRemainder };
    const result = allocatePayment(taxablePayment, balances, options);

    // 4. Report what is still unpaid as a shortfall, or as dismissed.
    const allocations = addShortfalls(result, payment, toleranceCents).map((allocation, index) => ({
      ...allocation,
      reimbursedCents: reimbursedShares[index],
    }));

    const production = getProduction(payment);
    const hasEstimatedBalance = balances.some(
      ({ isComparable, isEstimate }) => isComparable && isEstimate,
    );
    return {
      type: 'received',
      ...result,
      payment,
      production,
      payerName: getPayerName(payment, production),
      days,
      allocations,
      reimbursedCents,
      dueReimbursementCents,
      depositCents: result.receivedCents + reimbursedCents,
      isEstimate:
        days.some(isEstimatedDay) ||
        hasEstimatedBalance ||
        (result.isCompared && result.isGrossEstimated),
      shortfallCents: sumBy(allocations, (allocation) => allocation.shortfallCents),
      dismissedCents: sumBy(allocations, (allocation) => allocation.dismissedCents),
    };
  }

  /** Returns a payment's gross. It prices no day if the gross is known and has no reimbursements. */
  function getGrossCents(payment) {
    const dueCents = sumReimbursementCents(listDays(payment.shootIds));
    return hasKnownGross(payment) && resolveReimbursedCents(payment, dueCents) === 0
      ? getKnownGrossCents(payment)
      : getCheck(payment).grossCents;
  }

  function getAllocation(payment, { shoot }) {
    return getCheck(payment).allocations.find(({ day }) => day.shoot.id === shoot.id);
  }

  /**
   * Returns false, without building its check, for a first payment whose gross covers its days or is
   * assumed to.
   */
  function canBeShort(payment) {
    if (payment.shootIds.some((id) => daysById.get(id)?.payments[0] !== payment)) {
      return true;
    }
    return hasKnownGross(payment) ? getExcessCents(payment) < 0 : payment.isPartial;
  }

  /** Returns the day's shortfall that is neither paid nor dismissed, however old. */
  function getShortfallCents(day) {
    const payment = day.payments.at(-1);
    return payment && canBeShort(payment) ? getAllocation(payment, day).shortfallCents : 0;
  }

  return {
    listDays,
    hasDays,
    getProduction,
    getBalance,
    getCheck,
    getGrossCents,
    canBeShort,
    getShortfallCents,
  };
}
