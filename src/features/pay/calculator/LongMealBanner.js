import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { findLongMealMinutes } from '../../../domain/shoots/shootValidation';
import { formatDuration } from '../../../shared/pay/formatDuration';

/** A meal that the actor forgot to end runs until wrap, which hides overtime and penalties. */
export function LongMealBanner({ shoot, onEdit }) {
  const { t } = useTranslation();
  const mealMinutes = findLongMealMinutes(shoot);
  if (mealMinutes === null) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="restaurant"
      message={t('pay.longMeal.message', { duration: formatDuration(mealMinutes) })}
      actions={[{ label: t('pay.longMeal.action'), onPress: onEdit }]}
    />
  );
}
