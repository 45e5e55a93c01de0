import { getWorkWeekId } from './expectedChecks';
import { TOLERANCE_CENTS_PER_DAY } from './shortfallCauses';
import { groupBy } from '../collections';
import { addDays, getWeekStart } from '../dates';
import { getDayPay } from '../pay/dayPay';
import { addBusinessDays, countBusinessDays } from '../pay/holidays';

/**
 * @typedef {object} LateFee The estimated fee of one production's work week.
 * @property {object[]} days
 * @property {object} rule The entry of `rates.lateFeeRules`.
 * @property {string} deadlineDate The last date on which the check may be mailed.
 * @property {number} businessDayCount
 * @property {number} feeCents
 * @property {boolean} isRunning True while `days` are unpaid, so that it is counted to today.
 */

const BUSINESS_DAY_COUNTS_BY_DEADLINE = { fifth_business_day: 5, fifteenth_business_day: 15 };
const DAYS_FROM_MONDAY_TO_NEXT_THURSDAY = 10;

function getDeadlineDate({ mailingDeadline, contractType }, lastDate) {
  const businessDayCount = BUSINESS_DAY_COUNTS_BY_DEADLINE[mailingDeadline];
  return businessDayCount
    ? addBusinessDays(lastDate, businessDayCount, contractType)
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
  const businessDayCount = countBusinessDays(deadlineDate, mailedDate, rule.contractType);
  const feeCents = Math.min(businessDayCount * rule.centsPerBusinessDay, rule.maxCents);
  return { days, rule, deadlineDate, businessDayCount, feeCents };
}

/** Returns `postmarkDate`, or null if `receivedDate` was corrected to an earlier date. */
export function getPostmarkDate({ postmarkDate, receivedDate }) {
  return postmarkDate !== null && postmarkDate <= receivedDate ? postmarkDate : null;
}

function listWeekFees(days, mailedDate, lateFeeRules) {
  return [...groupBy(days, getWorkWeekId).values()].flatMap(
    (weekDays) => calculateLateFee(weekDays, mailedDate, lateFeeRules) ?? [],
  );
}

/**
 * Divides the days of a ReceivedCheck that no earlier check paid into `paidDays`, which it allocates
 * more than a rounding difference, and `omittedDays`, which are still owed in full.
 */
function partitionNewDays({ allocations }) {
  const toleranceCents = TOLERANCE_CENTS_PER_DAY * allocations.length;
  const paidDays = [];
  const omittedDays = [];
  for (const { day, dueCents, grossCents, shortfallCents } of allocations) {
    const isNewDay = getDayPay(day).grossCents - dueCents <= toleranceCents;
    if (isNewDay && grossCents > toleranceCents) {
      paidDays.push(day);
    } else if (isNewDay && shortfallCents > 0) {
      omittedDays.push(day);
    }
  }
  return { paidDays, omittedDays };
}

/**
 * Returns the LateFees of a check. A day's fee runs until the first payment that allocates it
 * anything. So a received check has one for each week whose deadline it missed, counted to its
 * postmark or received date, and a running one for the days that it left out.
 */
export function listLateFees(check, { lateFeeRules, today }) {
  const listRunningFees = (days) =>
    listWeekFees(days, today, lateFeeRules).map((lateFee) => ({ ...lateFee, isRunning: true }));
  if (check.type === 'expected') {
    return listRunningFees(check.weekDays);
  }
  const { receivedDate } = check.payment;
  const { paidDays, omittedDays } = partitionNewDays(check);
  const finalFees = listWeekFees(
    paidDays,
    getPostmarkDate(check.payment) ?? receivedDate,
    lateFeeRules,
  )
    .filter(
      ({ deadlineDate, rule }) =>
        countBusinessDays(deadlineDate, receivedDate, rule.contractType) > 0,
    )
    .map((lateFee) => ({ ...lateFee, isRunning: false }));
  return [...finalFees, ...listRunningFees(omittedDays)];
}
