import { countDaysLate, getOverdueDate } from './checkStatus';
import { isPaidByInvoice } from './invoices';
import { getPayrollDelay } from './payrollDelay';
import { sumReimbursementCents } from './reimbursements';
import { compareStrings, groupBy, sumBy } from '../collections';
import { addDays, getWeekStart } from '../dates';
import { getDayPay, sumGrossCents } from '../pay/dayPay';
import { calculateTakeHome } from '../pay/takeHome';
import { RECORD_DEFAULTS } from '../recordDefaults';

const DEFAULT_DUE_DAYS = RECORD_DEFAULTS.paychecks.dueDays;

/**
 * @typedef {object} ExpectedCheck The unpaid days of one production in one Monday-to-Sunday week.
 * @property {'expected'} type
 * @property {string} id
 * @property {object} production
 * @property {object[]} days In date order.
 * @property {object[]} weekDays `days` and the week's booked days. They determine the dates.
 * @property {number} grossCents Of `days`.
 * @property {number} reimbursementCents The per diem and reimbursements of `days`. Not in the gross.
 * @property {boolean} isEstimate
 * @property {string} expectedDate
 * @property {number} dueDays
 * @property {string} overdueDate
 * @property {number} daysLate
 * @property {boolean} isDelayed True after `expectedDate` and before `overdueDate`.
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

/**
 * Returns the dates of a check. A value set by hand on any of `days` applies to all, and the largest
 * one wins. A date set by hand is ignored if it precedes the last day. An invoice is overdue on the
 * day after its date.
 */
function getDueDates(days, delaySamples) {
  const { production, shoot: lastShoot } = days.at(-1);
  const paychecks = days.flatMap(({ paycheck }) => paycheck ?? []);
  const customDates = paychecks
    .map(({ expectedDate }) => expectedDate)
    .filter((date) => date !== null && date >= lastShoot.date);
  const customDueDays = paychecks
    .map(({ dueDays }) => dueDays)
    .filter((dueDays) => dueDays !== DEFAULT_DUE_DAYS);
  const { delayDays } = getPayrollDelay(delaySamples, production, lastShoot.date);
  const expectedDate = customDates.sort().at(-1) ?? addDays(lastShoot.date, delayDays);
  const payrollDueDays = customDueDays.length > 0 ? Math.max(...customDueDays) : DEFAULT_DUE_DAYS;
  const dueDays = isPaidByInvoice(production) ? 0 : payrollDueDays;
  return { expectedDate, dueDays, overdueDate: getOverdueDate({ expectedDate, dueDays }) };
}

function priceDays(days) {
  return {
    days,
    grossCents: sumGrossCents(days),
    reimbursementCents: sumReimbursementCents(days),
    isEstimate: days.some(isEstimatedDay),
  };
}

/**
 * Returns what an ExpectedCheck should deposit: its gross less withholding, of which an invoice has
 * none, plus its reimbursements.
 */
export function getExpectedDepositCents(
  { production, grossCents, reimbursementCents },
  taxRatePct,
) {
  const withholdingPct = isPaidByInvoice(production) ? 0 : taxRatePct;
  return calculateTakeHome(grossCents, withholdingPct).takeHomeCents + reimbursementCents;
}

function buildExpectedCheck(id, days, { delaySamples, today }) {
  const dueDates = getDueDates(days, delaySamples);
  const daysLate = countDaysLate(dueDates, today);
  return {
    type: 'expected',
    id,
    production: days[0].production,
    weekDays: days,
    ...priceDays(days),
    ...dueDates,
    daysLate,
    isDelayed: daysLate === 0 && dueDates.expectedDate < today,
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

/** Reduces each of `checks` to its `owedDays`, on the same dates. Omits those that owe nothing yet. */
export function listOwedChecks(checks, owedDays) {
  const owedDaySet = new Set(owedDays);
  return checks
    .map((check) => ({ ...check, ...priceDays(check.days.filter((day) => owedDaySet.has(day))) }))
    .filter(({ grossCents }) => grossCents > 0);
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
