import { addMonths, getYear, MONTHS_PER_YEAR } from '../dates';

/** Returns the distinct years of `dates`, latest first. */
export function listYears(dates) {
  return [...new Set(dates.map(getYear))].sort((first, second) => second - first);
}

/** Returns the twelve 'YYYY-MM' months of `year`. */
export function listYearMonths(year) {
  return Array.from({ length: MONTHS_PER_YEAR }, (_month, index) => addMonths(`${year}-01`, index));
}

/** Returns December 31 of `year`, or `today` while that year is in progress. */
export function getLastElapsedDate(year, today) {
  return getYear(today) === year ? today : `${year}-12-31`;
}
