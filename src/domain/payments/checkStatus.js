import { addDays, countDaysBetween, getYearEarlierBound } from '../dates';
import { isNonUnionContract } from '../pay/contracts';
import { getDayPay } from '../pay/dayPay';
import { needsTimes } from '../shoots/shootStatus';

/** A day with a dated payment is paid, whatever the amount. */
export function isPaidDay({ payments }) {
  return payments.length > 0;
}

/** Returns true if a Day's times are invalid, or it is past and unpaid without actual times. */
export function isDayNeedingTimes(day, clock) {
  return getDayPay(day).basis === 'invalid' || (!isPaidDay(day) && needsTimes(day.shoot, clock));
}

/** Returns true if a Day has a paycheck or a payment, or has actual times and precedes yesterday. */
export function hasFinalPay(day, today) {
  const isBeforeYesterday = countDaysBetween(day.shoot.date, today) > 1;
  const hasActualTimes = getDayPay(day).basis === 'actual';
  return day.paycheck !== null || isPaidDay(day) || (isBeforeYesterday && hasActualTimes);
}

/** Returns the first date on which an unpaid check is overdue. */
export function getOverdueDate({ expectedDate, dueDays }) {
  return addDays(expectedDate, dueDays + 1);
}

/** Counts the days past the expected date plus due days: 1 on the overdue date, 0 before it. */
export function countDaysLate({ expectedDate, dueDays }, today) {
  return Math.max(0, countDaysBetween(expectedDate, today) - dueDays);
}

/** Returns true for a payment of the last 12 months, whose shortfall still counts in totals. */
export function isRecentPayment({ receivedDate }, today) {
  return receivedDate >= getYearEarlierBound(today);
}

/** Returns true if a ReceivedCheck has a shortfall that counts in totals on `today`. */
export function isShortCheck({ payment, shortfallCents }, today) {
  return shortfallCents > 0 && isRecentPayment(payment, today);
}

/** Returns the days of an ExpectedCheck, or the short days of a ReceivedCheck. */
export function listOwedDays({ type, days, allocations }) {
  return type === 'expected'
    ? days
    : allocations.filter(({ shortfallCents }) => shortfallCents > 0).map(({ day }) => day);
}

/** Returns true if the union can be asked about a check: not all of its days are non-union. */
export function canContactUnion({ days }) {
  return days.some(({ shoot }) => !isNonUnionContract(shoot.contractType));
}
