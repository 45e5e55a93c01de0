import { multiplyCents } from '../arithmetic';
import { formatMoneyInput, parseMoney } from '../money';

// Distances are added as integer hundredths of a mile, so that their sum is exact.
const HUNDREDTHS_PER_MILE = 100;
const UNIT_PATTERN = /\s*mi(les?)?\.?\s*$/i;
const TRAILING_ZEROS_PATTERN = /\.00$|0$/;

function convertToHundredths(miles) {
  return Math.round(miles * HUNDREDTHS_PER_MILE);
}

/** Returns the miles in typed text ("1,184", "12,5", "42 mi"), or null when it is not a distance. */
export function parseMiles(text) {
  // `parseMoney` accepts the same syntax: group separators and at most two decimals.
  const hundredths = text.includes('$') ? null : parseMoney(text.replace(UNIT_PATTERN, ''));
  return hundredths === null ? null : hundredths / HUNDREDTHS_PER_MILE;
}

/** "1,184", "12.5" */
export function formatMiles(miles) {
  return formatMoneyInput(convertToHundredths(miles)).replace(TRAILING_ZEROS_PATTERN, '');
}

/**
 * Values the `trips` of one `year` at its IRS rate. The total is rounded once, and each entry takes
 * the increase of the running total, so the entries add up to it. Without a rate for `year`,
 * `centsPerMile` and every `valueCents` are null.
 * @returns {{ entries: { trip: object, valueCents: ?number }[], miles: number,
 *   centsPerMile: ?number, valueCents: ?number }}
 */
export function buildMileageLog(trips, mileageRates, year) {
  const centsPerMile = mileageRates.find((rate) => rate.year === year)?.centsPerMile ?? null;
  const hasRate = centsPerMile !== null;
  const calculateValue = (hundredths) =>
    multiplyCents(hundredths, [centsPerMile], HUNDREDTHS_PER_MILE);
  const entries = [];
  let totalHundredths = 0;
  for (const trip of trips) {
    const previousHundredths = totalHundredths;
    totalHundredths += convertToHundredths(trip.miles);
    const valueCents = hasRate
      ? calculateValue(totalHundredths) - calculateValue(previousHundredths)
      : null;
    entries.push({ trip, valueCents });
  }
  return {
    entries,
    miles: totalHundredths / HUNDREDTHS_PER_MILE,
    centsPerMile,
    valueCents: hasRate ? calculateValue(totalHundredths) : null,
  };
}
