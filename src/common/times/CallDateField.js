import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChipField } from '../../components/form/ChipField';
import { formatClockTime, formatWeekdayDate } from '../../domain/dateFormat';
import { addDays } from '../../domain/dates';
import { isCallDateAmbiguous } from '../../domain/times/plannedTimes';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { i18n } from '../../i18n';

/** Returns true if the new call time is long past at `now`, unless the saved one already was. */
function needsCallDate(values, shoot, now) {
  return (
    values.callTime !== shoot.callTime &&
    !isCallDateAmbiguous(shoot, now) &&
    isCallDateAmbiguous({ ...shoot, ...values }, now)
  );
}

/** Extends the `schema` of a form with a `CallDateField`. A chosen `callDate` becomes the output's `date`. */
export function addCallDate(schema, shoot) {
  return schema
    .and(z.object({ callDate: z.string().nullable() }))
    .refine((values) => values.callDate !== null || !needsCallDate(values, shoot, Date.now()), {
      path: ['callDate'],
      error: i18n.t('times.callDate.required'),
    })
    .transform(({ callDate, ...values }) =>
      needsCallDate(values, shoot, Date.now()) ? { ...values, date: callDate } : values,
    );
}

/** Asks whether a new call time of `shoot` is long past or still ahead, only if it can be either. */
export function CallDateField({ control, shoot }) {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const now = useCurrentMinute();
  if (!needsCallDate(values, shoot, now)) {
    return null;
  }
  const options = [
    { value: shoot.date, name: 'past' },
    { value: addDays(shoot.date, 1), name: 'next' },
  ].map(({ value, name }) => ({
    value,
    label: t(`times.callDate.${name}`, { date: formatWeekdayDate(value) }),
  }));
  return (
    <ChipField
      control={control}
      name="callDate"
      label={t('times.callDate.label', { time: formatClockTime(values.callTime) })}
      options={options}
    />
  );
}
