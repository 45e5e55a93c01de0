import { groupBy } from '../../domain/collections';
import { formatMonth } from '../../domain/dateFormat';
import { getMonth } from '../../domain/dates';

/** Returns the `sections` of a `CardList` for `items` in date order: one per month, latest first. */
export function listMonthSections(items, getDate, getCaption) {
  const itemsByMonth = groupBy([...items].reverse(), (item) => getMonth(getDate(item)));
  return [...itemsByMonth].map(([month, monthItems]) => ({
    key: month,
    title: formatMonth(month),
    items: monthItems,
    getCaption,
  }));
}
