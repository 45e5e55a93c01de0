import { addDays, countDaysBetween } from '../dates';

/** A day with a dated payment is paid, whatever the amount. */
export function isPaidDay({ payments }) {
  return payments.length > 0;
}

/** Returns the first date on which an unpaid check is overdue. */
export function getOverdueDate({ expectedDate, dueDays }) {
  return addDays(expectedDate, dueDays + 1);
}

/** Counts the days past the expected date plus due days: 1 on the overdue date, 0 before it. */
export function countDaysLate({ expectedDate, dueDays }, today) {
  return Math.max(0, countDaysBetween(expectedDate, today) - dueDays);
}
