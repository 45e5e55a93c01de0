import { multiplyCents } from '../arithmetic';
import { compareStrings, groupBy, sumBy } from '../collections';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '../dates';
import { getDayFactor, getDayRateCents } from '../pay/dayRate';
import { isOwed, summarizeOwedPay } from '../payments/owedPay';
import { countDaysLate } from '../payments/paycheckStatus';
import { getPayrollDelay } from '../payments/payrollDelay';

const FORECAST_WEEK_COUNT = 8;

function listWorkedItems(rows, today) {
  return rows
    .filter((row) => isOwed(row) && countDaysLate(row.paycheck, today) === 0)
    .map((row) => ({
      type: 'worked',
      row,
      amountCents: row.paycheck.grossCents,
      expectedDate: row.paycheck.expectedDate,
    }));
}

/** A past shoot with no paycheck stays booked until the date on which its pay is expected. */
function listBookedItems(rows, today, payrollDelays) {
  return rows
    .filter(({ shoot, paycheck }) => !paycheck && !shoot.isCanceled)
    .map((row) => {
      const payrollDelay = getPayrollDelay(payrollDelays, row.production.payrollCompany);
      return {
        type: 'booked',
        row,
        amountCents: multiplyCents(getDayRateCents(row.shoot), [getDayFactor(row.shoot)]),
        expectedDate: addDays(row.shoot.date, payrollDelay.delayDays),
        payrollDelay,
      };
    })
    .filter(({ expectedDate }) => expectedDate >= today);
}

function buildWeek(startDate, items) {
  const sumType = (type) => sumBy(items, (item) => (item.type === type ? item.amountCents : 0));
  const workedCents = sumType('worked');
  const bookedCents = sumType('booked');
  return { startDate, workedCents, bookedCents, totalCents: workedCents + bookedCents, items };
}

/**
 * Returns the gross expected in each of eight Monday weeks from the current one. A check past its
 * expected date counts in the current week until it is overdue, and then only in `overdueCents`.
 * Each week's `items` are `{ type: 'worked' | 'booked', row, amountCents, expectedDate }`.
 * @param {Map} payrollDelays The result of `calculatePayrollDelays`.
 */
export function buildForecast(rows, today, payrollDelays) {
  const firstDate = getWeekStart(today);
  const items = [...listWorkedItems(rows, today), ...listBookedItems(rows, today, payrollDelays)];
  items.sort((first, second) => compareStrings(first.expectedDate, second.expectedDate));
  const itemsByWeekIndex = groupBy(items, ({ expectedDate }) =>
    Math.max(0, Math.floor(countDaysBetween(firstDate, expectedDate) / DAYS_PER_WEEK)),
  );
  const weeks = Array.from({ length: FORECAST_WEEK_COUNT }, (_week, weekIndex) =>
    buildWeek(addDays(firstDate, weekIndex * DAYS_PER_WEEK), itemsByWeekIndex.get(weekIndex) ?? []),
  );
  return {
    weeks,
    totalCents: sumBy(weeks, (week) => week.totalCents),
    overdueCents: summarizeOwedPay(rows, today).overdueCents,
  };
}
