import { weakMapMemoize } from 'reselect';

import { isReceivedUnderHalf } from './allocation';
import { getPayerKey } from './payers';
import { zPayment } from '../../api/schemas';
import { addDays, countDaysBetween } from '../dates';
import { getMaxItemCount } from '../limits';
import { isEarlierPayment, listEarlierPayments } from './paymentOrder';
import { sumGrossCents } from '../pay/dayPay';

// Less than a week, since a weekly check often repeats its amount.
const MAX_DATE_DIFFERENCE_DAYS = 3;
const DATE_OFFSETS = Array.from(
  { length: MAX_DATE_DIFFERENCE_DAYS * 2 + 1 },
  (_item, index) => index - MAX_DATE_DIFFERENCE_DAYS,
);
const MAX_DISTINCT_ID_COUNT = getMaxItemCount(zPayment.shape.distinctPaymentIds);
const AMOUNT_FIELDS = ['payStubGrossCents', 'receivedCents'];

function hasSharedDay(first, second) {
  return first.shootIds.some((id) => second.shootIds.includes(id));
}

function getCheckNumberKey(checkNumber) {
  return getPayerKey(checkNumber).replace(/^0+/, '');
}

function hasConflict(firstValue, secondValue, getKey) {
  return firstValue !== null && secondValue !== null && getKey(firstValue) !== getKey(secondValue);
}

function isConfirmedDistinct(first, second) {
  return (
    first.distinctPaymentIds.includes(second.id) || second.distinctPaymentIds.includes(first.id)
  );
}

function hasNearbyDates(first, second) {
  const dayCount = Math.abs(countDaysBetween(first.receivedDate, second.receivedDate));
  return dayCount <= MAX_DATE_DIFFERENCE_DAYS;
}

/** Returns false if tax cannot explain the amount received of `payment` from the stub of `other`. */
function canBeDepositOf(payment, { payStubGrossCents }) {
  return payStubGrossCents === null || !isReceivedUnderHalf(payment, payStubGrossCents);
}

/** Returns true if the amounts, days, dates and check numbers suggest one check. */
function hasMatchingDetails(first, second) {
  const knownFields = AMOUNT_FIELDS.filter((name) => first[name] !== null && second[name] !== null);
  // `isSimilarPayment` excludes check numbers that differ.
  const hasCheckNumbers = first.checkNumber !== null && second.checkNumber !== null;
  if (knownFields.some((name) => first[name] === second[name])) {
    return hasSharedDay(first, second) || hasCheckNumbers || hasNearbyDates(first, second);
  }
  // Without an equal amount, either one was mistyped or there is none to compare.
  return (
    hasSharedDay(first, second) &&
    (hasCheckNumbers ||
      (knownFields.length === 0 &&
        hasNearbyDates(first, second) &&
        canBeDepositOf(first, second) &&
        canBeDepositOf(second, first)))
  );
}

function isSimilarPayment(first, second, { getProduction }) {
  const isSameSource = () =>
    getProduction(first) === getProduction(second) &&
    !hasConflict(first.payerName, second.payerName, getPayerKey);
  return (
    first.id !== second.id &&
    first.kind === second.kind &&
    hasMatchingDetails(first, second) &&
    !isConfirmedDistinct(first, second) &&
    !hasConflict(first.checkNumber, second.checkNumber, getCheckNumberKey) &&
    (hasSharedDay(first, second) || isSameSource())
  );
}

/** Returns true if a ReceivedCheck pays again what earlier checks paid for its days. */
function isPayingTwice({ payment, allocations, grossCents, dueCents }, ledger) {
  const repeatedDays = allocations
    .map(({ day }) => day)
    .filter((day) => listEarlierPayments(day, payment).length > 0);
  const repeatedCents = Math.min(grossCents, sumGrossCents(repeatedDays));
  // An earlier check without amounts is estimated at what this one leaves, so there is no excess.
  const isEmptied = (check) =>
    check.isGrossEstimated && check.grossCents === 0 && check.dueCents > 0;
  return (
    (grossCents - dueCents) * 2 >= repeatedCents ||
    repeatedDays.some((day) => isEmptied(ledger.getCheck(day.payments[0])))
  );
}

/** Returns the earlier payment for any of a ReceivedCheck's days that it may repeat, or undefined. */
export function findRepeatedPayment(check, ledger) {
  const { payment, days } = check;
  const earlierPayments = days.flatMap((day) => listEarlierPayments(day, payment));
  const similarPayment = earlierPayments.find((other) => isSimilarPayment(payment, other, ledger));
  if (similarPayment || earlierPayments.some((other) => isConfirmedDistinct(payment, other))) {
    return similarPayment;
  }
  return earlierPayments.length > 0 && isPayingTwice(check, ledger)
    ? earlierPayments[0]
    : undefined;
}

/** Returns a key for each pair of an amount of `payment` and one of `dates` or its check number. */
function listIndexKeys(payment, dates) {
  const numberKeys = payment.checkNumber === null ? [] : [getCheckNumberKey(payment.checkNumber)];
  return AMOUNT_FIELDS.filter((name) => payment[name] !== null).flatMap((name) =>
    [...dates, ...numberKeys].map((key) => `${payment[name]}/${key}`),
  );
}

/** Indexes the dated `payments` that have no live day, for `findDaylessDuplicate`. */
const indexDaylessPayments = weakMapMemoize((payments, ledger) => {
  const paymentsByKey = new Map();
  for (const payment of payments.filter((other) => !ledger.hasDays(other))) {
    for (const key of listIndexKeys(payment, [payment.receivedDate])) {
      paymentsByKey.set(key, paymentsByKey.get(key) ?? []);
      paymentsByKey.get(key).push(payment);
    }
  }
  return paymentsByKey;
});

/**
 * Returns one of `payments` without days that is like a ReceivedCheck, or undefined. If neither has days,
 * only the later one matches.
 */
export function findDaylessDuplicate({ payment, days }, payments, ledger) {
  const paymentsByKey = indexDaylessPayments(payments, ledger);
  if (paymentsByKey.size === 0) {
    return undefined;
  }
  const isMatch = (other) =>
    (days.length > 0 || isEarlierPayment(other, payment)) &&
    isSimilarPayment(payment, other, ledger);
  const dates = DATE_OFFSETS.map((offset) => addDays(payment.receivedDate, offset));
  return listIndexKeys(payment, dates)
    .map((key) => paymentsByKey.get(key)?.find(isMatch))
    .find(Boolean);
}

/** Returns the dated `payments` that may be the same check as the ReceivedCheck of a draft. */
export function listSimilarPayments(draftCheck, payments, ledger) {
  const repeatedPayment = findRepeatedPayment(draftCheck, ledger);
  return payments.filter(
    (other) => other === repeatedPayment || isSimilarPayment(draftCheck.payment, other, ledger),
  );
}

/** Returns the `distinctPaymentIds` of `payment` once `otherPayments` are known to differ from it. */
export function addDistinctIds(payment, otherPayments) {
  const ids = [...payment.distinctPaymentIds, ...otherPayments.map(({ id }) => id)];
  return ids.slice(-MAX_DISTINCT_ID_COUNT);
}
