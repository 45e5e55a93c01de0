import { getWeekStart } from '../dates';
import { deriveId } from '../derivedId';

export const DEFAULT_NET_DAYS = 30;
const PRODUCTION_CODE_LENGTH = 4;

/** Returns true if `production`, which may be null, pays by invoice instead of by payroll. */
export function isPaidByInvoice(production) {
  return (production?.invoiceNetDays ?? null) !== null;
}

/** Returns the tax form that the wages of `production` have by default, or null. */
export function getDefaultTaxForm(production) {
  return isPaidByInvoice(production) ? '1099' : null;
}

/** Returns a number such as '261005-3FA2': the Monday of the Day's week, and a production code. */
function deriveInvoiceNumber({ shoot }) {
  const weekCode = getWeekStart(shoot.date).replaceAll('-', '').slice(2);
  const productionCode = deriveId('invoice', shoot.productionId).slice(0, PRODUCTION_CODE_LENGTH);
  return `${weekCode}-${productionCode.toUpperCase()}`;
}

function getStoredNumber({ paycheck }) {
  return paycheck?.invoiceNumber ?? null;
}

/**
 * Returns true if the invoice `number` belongs to the week of `day`. When its days have moved to
 * different weeks, it belongs to the week that it was derived from, or else to the first one.
 */
function isInvoiceWeek(day, number, allDays) {
  const weekNumbers = allDays
    .filter((other) => getStoredNumber(other) === number)
    .map(deriveInvoiceNumber);
  const weekNumber = weekNumbers.find((other) => number.startsWith(other)) ?? weekNumbers[0];
  return deriveInvoiceNumber(day) === weekNumber;
}

/**
 * Returns the number of the invoice for a check's `days`: the one that was stored on any of them
 * when it was sent, or else one that every device derives alike. A week's second invoice ends in '-2'.
 * @param {object[]} allDays Every Day, in date order.
 */
export function getInvoiceNumber(days, allDays) {
  const invoicedDay = days.find(
    (day) => getStoredNumber(day) !== null && isInvoiceWeek(day, getStoredNumber(day), allDays),
  );
  if (invoicedDay) {
    return getStoredNumber(invoicedDay);
  }
  const usedNumbers = new Set(allDays.map(getStoredNumber));
  const weekNumber = deriveInvoiceNumber(days[0]);
  let number = weekNumber;
  for (let sequence = 2; usedNumbers.has(number); sequence += 1) {
    number = `${weekNumber}-${sequence}`;
  }
  return number;
}
