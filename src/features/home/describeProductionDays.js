import { compareShoots } from '../../domain/shoots/shootStatus';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { formatWorkDates } from '../../shared/payments/describeCheck';

const MAX_TITLE_COUNT = 2;

/** "Night Desk · Jan 4–8" for one production's Days, else their productions' titles. */
export function describeProductionDays(days, today) {
  const titles = [...new Set(days.map(({ production }) => production.title))];
  if (titles.length === 1) {
    const sortedDays = [...days].sort((first, second) => compareShoots(first.shoot, second.shoot));
    return joinDetails([titles[0], formatWorkDates(sortedDays, today)]);
  }
  return titles.length <= MAX_TITLE_COUNT
    ? titles.join(', ')
    : i18n.t('home.summary.otherTitles', { title: titles[0], count: titles.length - 1 });
}
