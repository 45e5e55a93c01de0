import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { countIntervalMinutes } from '../../../domain/pay/intervals';
import { listMealIntervals } from '../../../domain/shoots/shootTimes';
import { formatDuration } from '../formatDuration';

const MAX_USUAL_MEAL_MINUTES = 90;

/** A meal that the actor forgot to end runs until wrap, which hides overtime and penalties. */
export function LongMealBanner({ shoot, onEdit }) {
  const { t } = useTranslation();
  const longestMinutes = Math.max(0, ...listMealIntervals(shoot).map(countIntervalMinutes));
  if (longestMinutes <= MAX_USUAL_MEAL_MINUTES) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="restaurant"
      message={t('pay.longMeal.message', { duration: formatDuration(longestMinutes) })}
      actions={[{ label: t('pay.longMeal.action'), onPress: onEdit }]}
    />
  );
}
