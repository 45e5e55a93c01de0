import { compareStrings, groupBy, sumBy } from '../collections';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '../dates';

const FORECAST_WEEK_COUNT = 8;

function buildWeek(startDate, items) {
  const sumType = (type) =>
    sumBy(items, (item) => (item.type === type ? item.check.grossCents : 0));
  const workedCents = sumType('worked');
  const bookedCents = sumType('booked');
  return { startDate, workedCents, bookedCents, totalCents: workedCents + bookedCents, items };
}

/**
 * Returns the gross of the ExpectedChecks in each of eight Monday weeks from the current one. A
 * check past its expected date counts in the current week until it is overdue, and then only in
 * `overdueCents`. Each week's `items` are `{ type: 'worked' | 'booked', check }`.
 */
export function buildForecast(workedChecks, bookedChecks, today) {
  const firstDate = getWeekStart(today);
  const overdueChecks = workedChecks.filter(({ status }) => status === 'overdue');
  const items = [
    ...workedChecks
      .filter(({ status }) => status === 'expected')
      .map((check) => ({ type: 'worked', check })),
    ...bookedChecks.map((check) => ({ type: 'booked', check })),
  ].sort((first, second) => compareStrings(first.check.expectedDate, second.check.expectedDate));
  const itemsByWeekIndex = groupBy(items, ({ check }) =>
    Math.max(0, Math.floor(countDaysBetween(firstDate, check.expectedDate) / DAYS_PER_WEEK)),
  );
  const weeks = Array.from({ length: FORECAST_WEEK_COUNT }, (_week, weekIndex) =>
    buildWeek(addDays(firstDate, weekIndex * DAYS_PER_WEEK), itemsByWeekIndex.get(weekIndex) ?? []),
  );
  return {
    weeks,
    totalCents: sumBy(weeks, (week) => week.totalCents),
    overdueCents: sumBy(overdueChecks, (check) => check.grossCents),
  };
}
