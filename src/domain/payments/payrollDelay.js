import { isPaid } from './paycheckStatus';
import { calculateMedian, clampNumber } from '../arithmetic';
import { groupBy } from '../collections';
import { countDaysBetween } from '../dates';
import { normalizeText } from '../text';

export const DEFAULT_DELAY_DAYS = 7;

const MIN_SAMPLE_COUNT = 3;
const MAX_DELAY_DAYS = 365;

/**
 * Returns a Map, for `getPayrollDelay`, of the median days from shoot to payment of each payroll
 * company with at least three paid checks.
 * @param {{ shoot, production, payment }[]} rows
 */
export function calculatePayrollDelays(rows) {
  const samples = rows.filter(
    ({ production, payment }) => isPaid(payment) && production.payrollCompany,
  );
  const samplesByCompany = groupBy(samples, ({ production }) =>
    normalizeText(production.payrollCompany),
  );
  const payrollDelays = new Map();
  for (const [companyKey, companySamples] of samplesByCompany) {
    if (companyKey === '' || companySamples.length < MIN_SAMPLE_COUNT) {
      continue;
    }
    const delays = companySamples.map(({ shoot, payment }) =>
      countDaysBetween(shoot.date, payment.receivedDate),
    );
    payrollDelays.set(
      companyKey,
      clampNumber(Math.round(calculateMedian(delays)), 0, MAX_DELAY_DAYS),
    );
  }
  return payrollDelays;
}

/** @returns {{ delayDays: number, source: 'history' | 'default' }} */
export function getPayrollDelay(payrollDelays, payrollCompany) {
  const delayDays = payrollDelays.get(normalizeText(payrollCompany));
  if (delayDays === undefined) {
    return { delayDays: DEFAULT_DELAY_DAYS, source: 'default' };
  }
  return { delayDays, source: 'history' };
}
