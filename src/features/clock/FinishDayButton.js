import { useTranslation } from 'react-i18next';

import { WrapSheet } from '../../common/wrap/WrapSheet';
import { Button } from '../../components/Button';
import { useOpenSheet } from '../../components/overlay/SheetProvider';
import { hasOpenMealQuestion } from '../../domain/pay/mealQuestion';
import { isPaidDay } from '../../domain/payments/checkStatus';

/** Reopens the wrap sheet of a wrapped Day that is not saved yet or has an open meal question. */
export function FinishDayButton({ day, ...buttonProps }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const hasQuestion = hasOpenMealQuestion(day.shoot);
  if (!hasQuestion && (day.paycheck !== null || isPaidDay(day))) {
    return null;
  }
  return (
    <Button
      variant="tonal"
      label={hasQuestion ? t('wrap.meal.question') : t('wrap.finish')}
      onPress={() => openSheet(WrapSheet, { shootId: day.shoot.id })}
      {...buttonProps}
    />
  );
}
