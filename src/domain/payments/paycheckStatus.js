import { addDays, countDaysBetween } from '../dates';

/** `payment` is the paycheck's PaycheckPayment, or null or undefined when it has none. */
export function isPaid(payment) {
  return Boolean(payment?.receivedDate);
}

/** Returns the first date on which an unpaid paycheck is overdue. */
export function getOverdueDate({ expectedDate, dueDays }) {
  return addDays(expectedDate, dueDays + 1);
}

/** Counts the days past the expected date plus due days: 1 on the overdue date, 0 before it. */
export function countDaysLate({ expectedDate, dueDays }, today) {
  return Math.max(0, countDaysBetween(expectedDate, today) - dueDays);
}

/** @returns {'expected' | 'overdue' | 'paid'} */
export function getPaycheckStatus(paycheck, payment, today) {
  if (isPaid(payment)) {
    return 'paid';
  }
  return countDaysLate(paycheck, today) > 0 ? 'overdue' : 'expected';
}
