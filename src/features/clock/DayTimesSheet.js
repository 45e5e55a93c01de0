import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateTimeField } from '../../components/form/DateTimeField';
import { FormSheet } from '../../components/form/FormSheet';
import { formatLongDate } from '../../domain/dateFormat';
import { getShootChanges } from '../../domain/shoots/shootChanges';
import { getCheckInInstant, getCheckInTime, pickShootTimes } from '../../domain/shoots/shootTimes';
import { useActions } from '../../hooks/useActions';
import { i18n } from '../../i18n';
import { ShootTimeFields } from '../../shared/times/ShootTimeFields';
import { shootTimesSchema } from '../../shared/times/shootTimesSchema';

const dayTimesSchema = shootTimesSchema.and(z.object({ checkInTime: z.string().nullable() }));
const wrappedTimesSchema = dayTimesSchema.refine((times) => times.wrapTime !== null, {
  path: ['wrapTime'],
  error: i18n.t('pay.errors.wrapRequired'),
});

/**
 * Edits the check-in, call, meals and wrap of `shoot`.
 * @param {{ asksForWrap?: boolean }} props Requires a wrap time, and hides the check-in.
 */
export function DayTimesSheet({ shoot, asksForWrap = false, onClose }) {
  const { t } = useTranslation();
  const { updateShoot } = useActions();
  const [initialShoot] = useState(shoot);
  const initialCheckInTime = getCheckInTime(initialShoot);
  const form = useForm({
    resolver: zodResolver(asksForWrap ? wrappedTimesSchema : dayTimesSchema),
    defaultValues: { ...pickShootTimes(initialShoot), checkInTime: initialCheckInTime },
  });

  function saveTimes({ checkInTime, ...times }) {
    const changes = getShootChanges(times, initialShoot, shoot);
    if (checkInTime === initialCheckInTime) {
      return updateShoot(shoot.id, changes);
    }
    const checkInAt = checkInTime && getCheckInInstant({ ...shoot, ...changes }, checkInTime);
    return updateShoot(shoot.id, { ...changes, checkInAt });
  }

  return (
    <FormSheet
      title={asksForWrap ? t('pay.missingWrap.title') : t('payClock.times.title')}
      subtitle={formatLongDate(shoot.date)}
      form={form}
      onSave={saveTimes}
      onClose={onClose}
    >
      {!asksForWrap && (
        <DateTimeField
          control={form.control}
          name="checkInTime"
          mode="time"
          label={t('payClock.times.checkIn')}
          initialPickerValue={shoot.callTime}
          isClearable
        />
      )}
      <ShootTimeFields form={form} />
    </FormSheet>
  );
}
