import { groupBy } from '../../../domain/collections';
import { formatMonth } from '../../../domain/dateFormat';
import { getMonth } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { hasEarnings, sumGrossCents } from '../../../domain/payments/owedPay';
import { i18n } from '../../../i18n';
import { createDayMatcher } from '../../../shared/shoots/shootSearch';

export const SHOOT_FILTERS = ['all', 'upcoming', 'wrapped', 'canceled'];

function getRowFilter({ shoot }, upcomingIds) {
  if (shoot.isCanceled) {
    return 'canceled';
  }
  return upcomingIds.has(shoot.id) ? 'upcoming' : 'wrapped';
}

export function filterShootRows(rows, { filter, query, upcomingIds }) {
  const matchesQuery = createDayMatcher(query);
  return rows.filter(
    (row) => (filter === 'all' || getRowFilter(row, upcomingIds) === filter) && matchesQuery(row),
  );
}

function describeMonthTotal(rows) {
  const workedRows = rows.filter((row) => !row.shoot.isCanceled || hasEarnings(row));
  if (workedRows.length === 0) {
    return undefined;
  }
  const count = new Set(workedRows.map((row) => row.shoot.date)).size;
  const days = i18n.t('shoots.list.dayCount', { count });
  const grossCents = sumGrossCents(workedRows.filter(hasEarnings));
  if (grossCents === 0) {
    return days;
  }
  return i18n.t('shoots.list.monthTotal', { days, amount: formatMoney(grossCents) });
}

/** Groups ascending `rows` into the upcoming rows, soonest first, and month sections, latest first. */
export function groupShootRows(rows, { upcomingIds, today }) {
  const isUpcoming = ({ shoot }) => upcomingIds.has(shoot.id) || shoot.date > today;
  const pastRows = rows.filter((row) => !isUpcoming(row)).reverse();
  const monthSections = [...groupBy(pastRows, (row) => getMonth(row.shoot.date))].map(
    ([month, items]) => ({
      key: month,
      title: formatMonth(month, today),
      getCaption: describeMonthTotal,
      items,
    }),
  );
  return { upcomingRows: rows.filter(isUpcoming), monthSections };
}
