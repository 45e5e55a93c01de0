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

function isMarkedDistinct(first, second) {
  return (
    first.distinctPaymentIds.includes(second.id) || second.distinctPaymentIds.includes(first.id)
  );
}

function getCheckNumberKey(checkNumber) {
  return getPayerKey(checkNumber).replace(/^0+/, '');
}

function hasConflict(firstValue, secondValue, getKey) {
  return firstValue !== null && secondValue !== null && getKey(firstValue) !== getKey(secondValue);
}

/** True when two dated payments look like one check, whichever days they cover. */
function isSimilarPayment(first, second) {
  if (first.kind !== second.kind || first.productionId !== second.productionId) {
    return false;
  }
  const knownFields = AMOUNT_FIELDS.filter((name) => first[name] !== null && second[name] !== null);
  const hasEqualAmount = knownFields.some((name) => first[name] === second[name]);
  const hasCheckNumbers = first.checkNumber !== null && second.checkNumber !== null;
  // One check number for one day is one check, even if an amount was mistyped.
  const isAmountDecisive = knownFields.length > 0 && !hasCheckNumbers;
  if (!hasEqualAmount && (isAmountDecisive || !hasSharedDay(first, second))) {
    return false;
  }
  if (
    isMarkedDistinct(first, second) ||
    hasConflict(first.checkNumber, second.checkNumber, getCheckNumberKey) ||
    hasConflict(first.payerName, second.payerName, getPayerKey)
  ) {
    return false;
  }
  return (
    Math.abs(countDaysBetween(first.receivedDate, second.receivedDate)) <=
      MAX_DATE_DIFFERENCE_DAYS ||
    (hasEqualAmount && hasSharedDay(first, second)) ||
    hasCheckNumbers
  );
}

/** Returns the dated `payments` that `draft` may repeat. */
export function listSimilarPayments(draft, payments) {
  return payments.filter((payment) => payment.id !== draft.id && isSimilarPayment(draft, payment));
}

/** Returns the `distinctPaymentIds` of `payment` once `otherPayments` are known to differ from it. */
export function addDistinctIds(payment, otherPayments) {
  const ids = [...payment.distinctPaymentIds, ...otherPayments.map(({ id }) => id)];
  return ids.slice(-MAX_DISTINCT_ID_COUNT);
}

// Payroll can send equal checks for different days together, so those are never flagged.
function isRecordedTwice(first, second) {
  const hasNoDays = first.shootIds.length === 0 && second.shootIds.length === 0;
  return (hasNoDays || hasSharedDay(first, second)) && isSimilarPayment(first, second);
}

/** Returns a Map from the id of each dated payment that seems to be recorded twice to its copy. */
export function findDuplicatePayments(payments) {
  const duplicatesById = new Map();
  for (const group of groupBy(payments, ({ productionId }) => productionId).values()) {
    group.forEach((payment, index) => {
      const copy = group.slice(index + 1).find((other) => isRecordedTwice(payment, other));
      if (copy) {
        duplicatesById.set(payment.id, copy).set(copy.id, payment);
      }
    });
  }
  return duplicatesById;
}
