import { compareStrings } from '../collections';

/** Ascending comparator by received date, then id, so that every device applies one order. */
export function comparePayments(first, second) {
  return (
    compareStrings(first.receivedDate, second.receivedDate) || compareStrings(first.id, second.id)
  );
}

/** An edited draft has the id of its saved payment, and is neither earlier nor later than it. */
export function isEarlierPayment(payment, otherPayment) {
  return payment.id !== otherPayment.id && comparePayments(payment, otherPayment) < 0;
}

export function listEarlierPayments(day, payment) {
  return day.payments.filter((other) => isEarlierPayment(other, payment));
}

export function listLaterPayments(day, payment) {
  return day.payments.filter((other) => isEarlierPayment(payment, other));
}
