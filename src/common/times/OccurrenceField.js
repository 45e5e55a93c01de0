import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipField } from '../../components/form/ChipField';
import { formatClockTime } from '../../domain/dateFormat';
import { isRepeatedTime } from '../../domain/times/shootTimes';

/** Asks which occurrence `clockTime` means, only when it is in the hour that repeats. */
export function OccurrenceField({ control, name, label, clockTime, onChange }) {
  const { t } = useTranslation();
  const [date, timeZone, callTime] = useWatch({ control, name: ['date', 'timeZone', 'callTime'] });
  if (!clockTime || !callTime || !isRepeatedTime({ date, timeZone, callTime }, clockTime)) {
    return null;
  }
  return (
    <ChipField
      control={control}
      name={name}
      label={t('times.occurrence.label', { label, time: formatClockTime(clockTime) })}
      hint={t('times.occurrence.hint')}
      options={[
        { value: false, label: t('times.occurrence.first') },
        { value: true, label: t('times.occurrence.second') },
      ]}
      onChange={onChange}
    />
  );
}
