import { countDaysLate, getOverdueDate } from './checkStatus';
import { getPayrollDelay } from './payrollDelay';
import { compareStrings, groupBy, sumBy } from '../collections';
import { addDays, getWeekStart } from '../dates';
import { getDayPay, sumGrossCents } from '../pay/dayPay';
import { RECORD_DEFAULTS } from '../recordDefaults';

/**
 * @typedef {object} ExpectedCheck The unpaid days of one production in one Monday-to-Sunday week.
 * @property {'expected'} type
 * @property {string} id
 * @property {object} production
 * @property {object[]} days In date order.
 * @property {number} grossCents
 * @property {boolean} isEstimate
 * @property {string} expectedDate Taken, like `dueDays`, from the day that is overdue first.
 * @property {number} dueDays
 * @property {string} overdueDate
 * @property {number} daysLate
 * @property {'expected' | 'overdue'} status
 */

/** Returns true if the day's pay is calculated from planned, missing or contradictory times. */
export function isEstimatedDay(day) {
  return getDayPay(day).basis !== 'actual';
}

/** Returns the id that the days of one production in one Monday-to-Sunday week share. */
export function getWorkWeekId({ shoot }) {
  return `${shoot.productionId}_${getWeekStart(shoot.date)}`;
}

// Ignores the paycheck's `expectedDate` if the shoot has since moved to a later date.
function getDueDates({ shoot, paycheck }, defaultDate) {
  const { expectedDate: customDate, dueDays } = paycheck ?? RECORD_DEFAULTS.paychecks;
  const expectedDate = customDate !== null && customDate >= shoot.date ? customDate : defaultDate;
  return { expectedDate, dueDays, overdueDate: getOverdueDate({ expectedDate, dueDays }) };
}

function buildExpectedCheck(id, days, { delaySamples, today }) {
  const { production, shoot: lastShoot } = days.at(-1);
  const { delayDays } = getPayrollDelay(delaySamples, production, lastShoot.date);
  const defaultDate = addDays(lastShoot.date, delayDays);
  const [dueDates] = days
    .map((day) => getDueDates(day, defaultDate))
    .sort((first, second) => compareStrings(first.overdueDate, second.overdueDate));
  const daysLate = countDaysLate(dueDates, today);
  return {
    type: 'expected',
    id,
    production,
    days,
    grossCents: sumGrossCents(days),
    isEstimate: days.some(isEstimatedDay),
    ...dueDates,
    daysLate,
    status: daysLate > 0 ? 'overdue' : 'expected',
  };
}

/**
 * Groups `unpaidDays`, which are in date order, into checks. A week that pays nothing has none.
 * @returns {ExpectedCheck[]} The earliest expected date first.
 */
export function buildExpectedChecks(unpaidDays, { delaySamples, today }) {
  return [...groupBy(unpaidDays, getWorkWeekId)]
    .map(([id, days]) => buildExpectedCheck(id, days, { delaySamples, today }))
    .filter(({ grossCents }) => grossCents > 0)
    .sort((first, second) => compareStrings(first.expectedDate, second.expectedDate));
}

/** Returns the gross that is owed, in all and by status, with the number of checks of each. */
export function summarizeOwedPay(expectedChecks, shortChecks) {
  const overdueChecks = expectedChecks.filter(({ status }) => status === 'overdue');
  const unpaidCents = sumBy(expectedChecks, (check) => check.grossCents);
  const overdueCents = sumBy(overdueChecks, (check) => check.grossCents);
  const shortCents = sumBy(shortChecks, (check) => check.shortfallCents);
  return {
    totalCents: unpaidCents + shortCents,
    overdueCents,
    shortCents,
    expectedCents: unpaidCents - overdueCents,
    overdueCount: overdueChecks.length,
    shortCount: shortChecks.length,
    expectedCount: expectedChecks.length - overdueChecks.length,
    isEstimate: [...expectedChecks, ...shortChecks].some((check) => check.isEstimate),
  };
}
