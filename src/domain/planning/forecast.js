import { groupBy, sumBy } from '../collections';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '../dates';

const FORECAST_WEEK_COUNT = 8;

function buildWeek(startDate, items) {
  const totalCents = sumBy(items, ({ check }) => check.grossCents);
  const workedCents = sumBy(items, ({ owedCheck }) => owedCheck?.grossCents ?? 0);
  const isEstimate = items.some(({ check }) => check.isEstimate);
  return {
    startDate,
    workedCents,
    bookedCents: totalCents - workedCents,
    totalCents,
    isEstimate,
    items,
  };
}

/**
 * Returns the gross of `checks` in each of eight Monday weeks from the current one. A check past its
 * expected date counts in the current week until it is overdue, and then only in `overdueCents`.
 * Each week's `items` are `{ check, owedCheck }`; `owedCheck` is null until a day is worked.
 * @param {object[]} checks The ExpectedChecks of worked and booked days, by expected date.
 * @param {object[]} owedChecks The result of `listOwedChecks` for `checks`.
 */
export function buildForecast(checks, owedChecks, today) {
  const firstDate = getWeekStart(today);
  const owedChecksById = new Map(owedChecks.map((check) => [check.id, check]));
  const overdueChecks = owedChecks.filter(({ status }) => status === 'overdue');
  const items = checks
    .filter(({ status }) => status === 'expected')
    .map((check) => ({ check, owedCheck: owedChecksById.get(check.id) ?? null }));
  const itemsByWeekIndex = groupBy(items, ({ check }) =>
    Math.max(0, Math.floor(countDaysBetween(firstDate, check.expectedDate) / DAYS_PER_WEEK)),
  );
  const weeks = Array.from({ length: FORECAST_WEEK_COUNT }, (_week, weekIndex) =>
    buildWeek(addDays(firstDate, weekIndex * DAYS_PER_WEEK), itemsByWeekIndex.get(weekIndex) ?? []),
  );
  return {
    weeks,
    totalCents: sumBy(weeks, (week) => week.totalCents),
    isEstimate: weeks.some((week) => week.isEstimate),
    overdueCents: sumBy(overdueChecks, (check) => check.grossCents),
  };
}
