import { PERCENT } from '../arithmetic';
import { groupBy, sumBy } from '../collections';
import { getMonth, getYear, getYearEarlierBound, listMonths } from '../dates';

/** The dates by which a year's income is counted. */
export const YEAR_BASES = ['paid', 'worked'];

/** Returns the distinct years of `dates`, latest first. */
export function listYears(dates) {
  return [...new Set(dates.map(getYear))].sort((first, second) => second - first);
}

/** Returns December 31 of `year`, or `today` while that year is in progress. */
export function getLastElapsedDate(year, today) {
  return getYear(today) === year ? today : `${year}-12-31`;
}

/**
 * Sums the year before `year` by month. `periodCents` is its total, up to the same date while `year`
 * is in progress.
 * @param {{ date: string, grossCents: number }[]} amounts The previous year's income.
 */
export function summarizePreviousYear(amounts, year, today) {
  const endDate = getYearEarlierBound(getLastElapsedDate(year, today));
  const amountsByMonth = groupBy(amounts, ({ date }) => getMonth(date));
  const sumAmounts = (items) => sumBy(items, ({ grossCents }) => grossCents);
  return {
    periodCents: sumAmounts(amounts.filter(({ date }) => date <= endDate)),
    monthlyCents: listMonths(`${year - 1}-01`).map((month) =>
      sumAmounts(amountsByMonth.get(month) ?? []),
    ),
  };
}

/** Returns the rounded change in percent, or null when there is nothing to compare with. */
export function calculateChangePct(grossCents, previousCents) {
  return previousCents === 0
    ? null
    : Math.round(((grossCents - previousCents) * PERCENT) / previousCents);
}
