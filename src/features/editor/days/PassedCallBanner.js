import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TIME_FIELD_NAMES } from '../../../common/times/ShootTimeFields';
import { Banner } from '../../../components/Banner';
import { formatClockTime, formatWeekdayDate } from '../../../domain/dateFormat';
import { addDays } from '../../../domain/dates';
import { isCallDateAmbiguous } from '../../../domain/times/plannedTimes';
import { useClockValue } from '../../../hooks/useClockValue';

/** Offers the next date for a one-day shoot whose newly entered call is long past today. */
export function PassedCallBanner({ form, autofill }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  const { defaultValues } = useFormState({ control: form.control });
  const { date, dates, callTime } = values;
  const isAmbiguous = useClockValue((now) => isCallDateAmbiguous(values, now));
  if (!isAmbiguous || dates.length !== 1 || callTime === defaultValues.callTime) {
    return null;
  }
  const nextDate = addDays(date, 1);
  const textValues = { time: formatClockTime(callTime), date: formatWeekdayDate(nextDate) };

  function moveShoot() {
    form.setValue('date', nextDate, { shouldDirty: true });
    autofill.enterValue('dates', [nextDate]);
    form.trigger(TIME_FIELD_NAMES);
  }

  return (
    <Banner
      tone="primary"
      icon="moon-outline"
      title={t('times.callDate.label', textValues)}
      message={t('times.callDate.passed', textValues)}
      actions={[{ label: t('times.callDate.move', textValues), onPress: moveShoot }]}
    />
  );
}
