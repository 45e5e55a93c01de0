import { isPaidByInvoice } from './invoices';
import { getPayerKey } from './payers';
import { calculateMedian } from '../arithmetic';
import { groupBy } from '../collections';
import { addDays, countDaysBetween } from '../dates';

export const DEFAULT_DELAY_DAYS = 7;

const MIN_SAMPLE_COUNT = 3;
const MAX_DELAY_DAYS = 365;

// A production without a payroll company is its own payer.
function getDelayKey({ id, payrollCompany }) {
  return getPayerKey(payrollCompany) || id;
}

/**
 * Returns a Map from each payer to its `{ receivedDate, delayDays }` samples, one for each payment.
 * Only a day's first payment counts, so remainders are excluded. Delays of 0 are excluded too,
 * because an import uses the work date for a row that says only "paid". So are paid invoices.
 * @param {object[]} paidDays In date order.
 */
export function collectDelaySamples(paidDays) {
  const lastDaysByPayment = new Map(paidDays.map((day) => [day.payments[0], day]));
  const samples = [...lastDaysByPayment]
    .map(([{ receivedDate }, { shoot, production }]) => ({
      production,
      receivedDate,
      delayDays: countDaysBetween(shoot.date, receivedDate),
    }))
    .filter(({ production, delayDays }) => delayDays > 0 && !isPaidByInvoice(production));
  const productions = [...new Set(samples.map(({ production }) => production))];
  const keys = new Map(productions.map((production) => [production, getDelayKey(production)]));
  return groupBy(samples, ({ production }) => keys.get(production));
}

/**
 * Returns the median delay of the checks that the production's payer had paid by `date`, once there
 * are three. A production that pays by invoice has the days of its terms.
 * @returns {{ delayDays: number, source: 'invoice' | 'history' | 'default' }}
 */
export function getPayrollDelay(delaySamples, production, date) {
  if (isPaidByInvoice(production)) {
    return { delayDays: production.invoiceNetDays, source: 'invoice' };
  }
  const delays = (delaySamples.get(getDelayKey(production)) ?? [])
    .filter(({ receivedDate }) => receivedDate <= date)
    .map(({ delayDays }) => delayDays);
  if (delays.length < MIN_SAMPLE_COUNT) {
    return { delayDays: DEFAULT_DELAY_DAYS, source: 'default' };
  }
  const delayDays = Math.min(Math.round(calculateMedian(delays)), MAX_DELAY_DAYS);
  return { delayDays, source: 'history' };
}

/** Returns the default expected date for work that ended on `lastDate`, capped at `today`. */
export function getDefaultPaidDate(lastDate, today) {
  const expectedDate = addDays(lastDate, DEFAULT_DELAY_DAYS);
  return expectedDate < today ? expectedDate : today;
}
