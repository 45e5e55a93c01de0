import { getPayerKey } from './payers';
import { zPayment } from '../../api/schemas';
import { groupBy } from '../collections';
import { countDaysBetween } from '../dates';
import { getMaxItemCount } from '../limits';

// Less than a week, since a weekly check often repeats its amount.
const MAX_DATE_DIFFERENCE_DAYS = 3;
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

/** Returns true if the actor's answer, the check numbers or the payers show two separate checks. */
function isKnownDistinct(first, second) {
  return (
    first.distinctPaymentIds.includes(second.id) ||
    second.distinctPaymentIds.includes(first.id) ||
    hasConflict(first.checkNumber, second.checkNumber, getCheckNumberKey) ||
    hasConflict(first.payerName, second.payerName, getPayerKey)
  );
}

function hasNearbyDates(first, second) {
  const dayCount = Math.abs(countDaysBetween(first.receivedDate, second.receivedDate));
  return dayCount <= MAX_DATE_DIFFERENCE_DAYS;
}

/** Returns true if the amounts, days, dates and check numbers suggest one check. */
function hasMatchingDetails(first, second) {
  const knownFields = AMOUNT_FIELDS.filter((name) => first[name] !== null && second[name] !== null);
  // `isKnownDistinct` excludes check numbers that differ.
  const hasCheckNumbers = first.checkNumber !== null && second.checkNumber !== null;
  if (knownFields.some((name) => first[name] === second[name])) {
    return hasSharedDay(first, second) || hasCheckNumbers || hasNearbyDates(first, second);
  }
  // Without an equal amount, either one was mistyped or there is none to compare.
  return (
    hasSharedDay(first, second) &&
    (hasCheckNumbers || (knownFields.length === 0 && hasNearbyDates(first, second)))
  );
}

function isSimilarPayment(first, second) {
  return (
    first.kind === second.kind &&
    first.productionId === second.productionId &&
    hasMatchingDetails(first, second) &&
    !isKnownDistinct(first, second)
  );
}

/** Returns the dated `payments` that may be the same check as `draft`. */
export function listSimilarPayments(draft, payments) {
  return payments.filter((payment) => payment.id !== draft.id && isSimilarPayment(draft, payment));
}

/** Returns the `distinctPaymentIds` of `payment` once `otherPayments` are known to differ from it. */
export function addDistinctIds(payment, otherPayments) {
  const ids = [...payment.distinctPaymentIds, ...otherPayments.map(({ id }) => id)];
  return ids.slice(-MAX_DISTINCT_ID_COUNT);
}

// Payroll can send equal checks for different days together, so those are never flagged.
function isDuplicatePayment(first, second) {
  const hasNoDays = first.shootIds.length === 0 && second.shootIds.length === 0;
  return (hasNoDays || hasSharedDay(first, second)) && isSimilarPayment(first, second);
}

/** Returns a Map from the id of each probable duplicate in the dated `payments` to its match. */
export function findDuplicatePayments(payments) {
  const duplicatesById = new Map();
  for (const group of groupBy(payments, ({ productionId }) => productionId).values()) {
    group.forEach((payment, index) => {
      const copy = group.slice(index + 1).find((other) => isDuplicatePayment(payment, other));
      if (copy) {
        duplicatesById.set(payment.id, copy).set(copy.id, payment);
      }
    });
  }
  return duplicatesById;
}
