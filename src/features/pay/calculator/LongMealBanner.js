import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../../common/pay/formatDuration';
import { Banner } from '../../../components/Banner';
import { hasFixedPay } from '../../../domain/pay/contracts';
import { getDayPay } from '../../../domain/pay/dayPay';
import { findLongMealMinutes } from '../../../domain/times/timeValidation';

/** A meal that the actor forgot to end runs until wrap, which hides overtime and penalties. */
export function LongMealBanner({ day, onEdit }) {
  const { t } = useTranslation();
  const affectsPay = !hasFixedPay(day.shoot) && getDayPay(day).basis !== 'invalid';
  const mealMinutes = affectsPay ? findLongMealMinutes(day.shoot) : null;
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
