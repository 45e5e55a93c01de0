import { groupBy } from '../../../domain/collections';
import { formatMonth } from '../../../domain/dateFormat';
import { getMonth } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { isPayableShoot } from '../../../domain/pay/cancellation';
import { isOnHold } from '../../../domain/shoots/holds';
import { i18n } from '../../../i18n';
import { summarizeDays } from '../summarizeDays';

function describeMonthTotal(days) {
  const { dateCount, grossCents } = summarizeDays(
    days.filter(({ shoot }) => isPayableShoot(shoot)),
  );
  return dateCount === 0
    ? undefined
    : i18n.t('shoots.list.monthTotal', { count: dateCount, amount: formatMoney(grossCents) });
}

function buildMonthSections(ascendingDays, today) {
  const daysByMonth = groupBy([...ascendingDays].reverse(), ({ shoot }) => getMonth(shoot.date));
  return [...daysByMonth].map(([month, items]) => ({
    key: month,
    title: formatMonth(month, today),
    getCaption: describeMonthTotal,
    items,
  }));
}

function buildSection(key, items) {
  return { key, title: i18n.t(`shoots.list.sections.${key}`), items };
}

/** Returns a predicate on Days for one of the list's filter chips. */
export function createFilterMatcher(
  filter,
  { upcomingDays, daysNeedingTimes, daysWithoutVoucher },
) {
  const isUpcoming = (day) => upcomingDays.has(day) || isOnHold(day.shoot);
  const matchers = {
    all: () => true,
    upcoming: isUpcoming,
    wrapped: (day) => !day.shoot.isCanceled && !isUpcoming(day),
    canceled: (day) => day.shoot.isCanceled,
    needsTimes: (day) => daysNeedingTimes.has(day),
    noVoucher: (day) => daysWithoutVoucher.has(day),
  };
  return matchers[filter];
}

/**
 * Returns the `CardList` sections for ascending `days`: upcoming days, earliest first, then each past
 * month, latest first. An item is a Day or a Hold.
 * @param {{ upcomingDays: Set<object>, holds: object[], today: string }} context
 */
export function buildShootSections(days, { upcomingDays, holds, today }) {
  const otherDays = days.filter((day) => !upcomingDays.has(day) && !isOnHold(day.shoot));
  const isFutureCancellation = ({ shoot }) => shoot.isCanceled && shoot.date > today;
  return [
    buildSection(
      'passedHolds',
      holds.filter((hold) => hold.isPassed),
    ),
    buildSection(
      'upcoming',
      days.filter((day) => upcomingDays.has(day)),
    ),
    buildSection(
      'holds',
      holds.filter((hold) => !hold.isPassed),
    ),
    buildSection('canceled', otherDays.filter(isFutureCancellation)),
    ...buildMonthSections(
      otherDays.filter((day) => !isFutureCancellation(day)),
      today,
    ),
  ];
}
