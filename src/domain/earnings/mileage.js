import { multiplyCents } from '../arithmetic';
import { groupBy, sumBy } from '../collections';
import { getMonthIndex, getYear } from '../dates';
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

/** Returns the IRS rate on `date`, or null. A rate never carries over into the next year. */
function findCentsPerMile(mileageRates, date) {
  const rate = mileageRates.findLast(
    ({ year, startMonth }) => year === getYear(date) && startMonth <= getMonthIndex(date) + 1,
  );
  return rate?.centsPerMile ?? null;
}

function sumMiles(trips) {
  return sumBy(trips, (trip) => convertToHundredths(trip.miles)) / HUNDREDTHS_PER_MILE;
}

/** Rounds the running total instead of each trip, so that the entries add up to miles × rate. */
function listEntries(trips, centsPerMile) {
  const calculateValue = (hundredths) =>
    multiplyCents(hundredths, [centsPerMile], HUNDREDTHS_PER_MILE);
  let totalHundredths = 0;
  return trips.map((trip) => {
    const previousHundredths = totalHundredths;
    totalHundredths += convertToHundredths(trip.miles);
    const valueCents =
      centsPerMile === null
        ? null
        : calculateValue(totalHundredths) - calculateValue(previousHundredths);
    return { trip, centsPerMile, valueCents };
  });
}

/**
 * Values one year's `trips` at the IRS rate of each trip's date. Both lists are in date order.
 * `periods` has the miles at each rate. Without a rate, `centsPerMile` and `valueCents` are null.
 * @returns {{ entries: { trip: object, centsPerMile: ?number, valueCents: ?number }[], miles: number,
 *   periods: { miles: number, centsPerMile: ?number }[], valueCents: ?number }}
 */
export function buildMileageLog(trips, mileageRates) {
  const groups = [...groupBy(trips, ({ date }) => findCentsPerMile(mileageRates, date))];
  const entries = groups.flatMap(([centsPerMile, group]) => listEntries(group, centsPerMile));
  const hasRates = entries.every(({ valueCents }) => valueCents !== null);
  return {
    entries,
    miles: sumMiles(trips),
    periods: groups.map(([centsPerMile, group]) => ({ centsPerMile, miles: sumMiles(group) })),
    valueCents: hasRates ? sumBy(entries, (entry) => entry.valueCents) : null,
  };
}
