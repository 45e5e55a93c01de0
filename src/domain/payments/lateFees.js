import { getWorkWeekId } from './expectedChecks';
import { groupBy } from '../collections';
import { addDays, getWeekStart } from '../dates';
import { addBusinessDays, countBusinessDays } from '../pay/holidays';

/**
 * @typedef {object} LateFee The estimated fee of one production's work week.
 * @property {object[]} days
 * @property {object} rule The entry of `rates.lateFeeRules`.
 * @property {string} deadlineDate The last date on which the check may be mailed.
 * @property {number} businessDayCount
 * @property {number} feeCents
 */

const MAILING_BUSINESS_DAY_COUNT = 5;
const DAYS_FROM_MONDAY_TO_NEXT_THURSDAY = 10;

function getDeadlineDate({ mailingDeadline }, lastDate) {
  return mailingDeadline === 'fifth_business_day'
    ? addBusinessDays(lastDate, MAILING_BUSINESS_DAY_COUNT)
    : addDays(getWeekStart(lastDate), DAYS_FROM_MONDAY_TO_NEXT_THURSDAY);
}

/** Returns the LateFee of a week's check mailed on `mailedDate`, or null if no day has a rule. */
function calculateLateFee(days, mailedDate, lateFeeRules) {
  const rule = days
    .flatMap(({ shoot }) =>
      lateFeeRules.filter(
        ({ contractType, roleType }) =>
          contractType === shoot.contractType && roleType === shoot.roleType,
      ),
    )
    .at(-1);
  if (!rule) {
    return null;
  }
  const deadlineDate = getDeadlineDate(rule, days.at(-1).shoot.date);
  const businessDayCount = countBusinessDays(deadlineDate, mailedDate);
  const feeCents = Math.min(businessDayCount * rule.centsPerBusinessDay, rule.maxCents);
  return { days, rule, deadlineDate, businessDayCount, feeCents };
}

/** Returns `postmarkDate`, or null if `receivedDate` was corrected to an earlier date. */
export function getPostmarkDate({ postmarkDate, receivedDate }) {
  return postmarkDate !== null && postmarkDate <= receivedDate ? postmarkDate : null;
}

/**
 * Returns the LateFees of a check. An expected check has at most one, counted to `today`. A received
 * check has one for each week whose deadline it missed, counted to its postmark or received date.
 * Days that an earlier payment covers earn no fee.
 */
export function listLateFees({ type, payment, days, weekDays }, { lateFeeRules, today }) {
  if (type === 'expected') {
    return [calculateLateFee(weekDays, today, lateFeeRules)].filter(Boolean);
  }
  const { id, receivedDate } = payment;
  const mailedDate = getPostmarkDate(payment) ?? receivedDate;
  const firstPaidDays = days.filter(({ payments }) => payments[0].id === id);
  return [...groupBy(firstPaidDays, getWorkWeekId).values()]
    .map((weekDays) => calculateLateFee(weekDays, mailedDate, lateFeeRules))
    .filter((lateFee) => lateFee && countBusinessDays(lateFee.deadlineDate, receivedDate) > 0);
}
