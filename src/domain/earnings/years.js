import { getYear } from '../dates';

/** Returns the distinct years of `dates`, latest first. */
export function listYears(dates) {
  return [...new Set(dates.map(getYear))].sort((first, second) => second - first);
}

/** Returns December 31 of `year`, or `today` while that year is in progress. */
export function getLastElapsedDate(year, today) {
  return getYear(today) === year ? today : `${year}-12-31`;
}
