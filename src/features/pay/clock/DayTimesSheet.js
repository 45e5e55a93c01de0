import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getCheckInTime } from './getCheckInTime';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { FormSheet } from '../../../components/form/FormSheet';
import { formatLongDate } from '../../../domain/dateFormat';
import { getCheckInInstant } from '../../../domain/shoots/shootTimes';
import { useActions } from '../../../hooks/useActions';
import { getShootChanges } from '../../shoots/editor/shootChanges';
import { ShootTimeFields } from '../../shoots/editor/ShootTimeFields';
import { pickShootTimes, shootTimesSchema } from '../../shoots/editor/shootTimesSchema';

const dayTimesSchema = shootTimesSchema.and(z.object({ checkInTime: z.string().nullable() }));

/** Edits the check-in, call, meals and wrap of `shoot`. */
export function DayTimesSheet({ shoot, title, onClose }) {
  const { t } = useTranslation();
  const { updateShoot } = useActions();
  const [initialShoot] = useState(shoot);
  const initialCheckInTime = getCheckInTime(initialShoot);
  const form = useForm({
    resolver: zodResolver(dayTimesSchema),
    defaultValues: { ...pickShootTimes(initialShoot), checkInTime: initialCheckInTime },
  });

  function saveTimes({ checkInTime, ...times }) {
    const changes = getShootChanges(times, initialShoot, shoot);
    if (checkInTime === initialCheckInTime) return updateShoot(shoot.id, changes);
    const checkInAt = checkInTime && getCheckInInstant({ ...shoot, ...changes }, checkInTime);
    return updateShoot(shoot.id, { ...changes, checkInAt });
  }

  return (
    <FormSheet
      title={title ?? t('payClock.times.title')}
      subtitle={formatLongDate(shoot.date)}
      form={form}
      onSave={saveTimes}
      onClose={onClose}
    >
      <DateTimeField
        control={form.control}
        name="checkInTime"
        mode="time"
        label={t('payClock.times.checkIn')}
        initialPickerValue={shoot.callTime}
        isClearable
      />
      <ShootTimeFields form={form} />
    </FormSheet>
  );
}
