import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { hasFixedPay } from '../../domain/pay/contracts';
import { getDayPay } from '../../domain/pay/dayPay';
import { findLongMealMinutes } from '../../domain/times/timeValidation';
import { formatDuration } from '../pay/formatDuration';

/** Warns of an unusually long meal: one without an end lasts until wrap and reduces the pay. */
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
