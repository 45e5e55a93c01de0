import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ShootTimeFields, TIME_FIELD_NAMES, DEFAULT_CALL_TIME } from './ShootTimeFields';
import { shootTimesSchema } from './shootTimesSchema';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormSheet } from '../../components/form/FormSheet';
import { pickChangedFields } from '../../domain/collections';
import { formatLongDate } from '../../domain/dateFormat';
import { markPlannedTimes } from '../../domain/times/plannedTimes';
import { getCheckInInstant, getCheckInTime, pickShootTimes } from '../../domain/times/shootTimes';
import { validateShootTimes } from '../../domain/times/timeValidation';
import { i18n } from '../../i18n';
import { getFormChanges } from '../../store/formEdits';
import { useRecordForm } from '../forms/useRecordForm';

const dayTimesSchema = shootTimesSchema.and(z.object({ checkInTime: z.string().nullable() }));
const wrappedTimesSchema = dayTimesSchema.refine((times) => times.wrapTime !== null, {
  path: ['wrapTime'],
  error: i18n.t('times.errors.wrap_required'),
});

/**
 * Edits the check-in, call, meals and wrap of `shoot`, which may be a draft. It writes nothing.
 * @param {object} props
 * @param {boolean} [props.isWrapRequired] Requires a wrap time, and hides the check-in.
 * @param {(changes: object) => unknown} props.onSave Receives the shoot fields that changed.
 */
export function TimesSheet({ shoot, isWrapRequired = false, onSave, onClose }) {
  const { t } = useTranslation();
  const {
    form,
    initialRecord: initialShoot,
    buildEdit,
  } = useRecordForm('shoots', shoot, {
    schema: isWrapRequired ? wrappedTimesSchema : dayTimesSchema,
    getValues: () => ({ ...pickShootTimes(shoot), checkInTime: getCheckInTime(shoot) }),
  });

  // Times that were merged from two devices can be invalid before any edit.
  useEffect(() => {
    if (validateShootTimes(initialShoot).length > 0) {
      form.trigger(TIME_FIELD_NAMES);
    }
  }, [form, initialShoot]);

  function saveTimes({ checkInTime, ...times }) {
    const editedShoot = { ...shoot, ...getFormChanges(buildEdit(times), shoot) };
    const changes = pickChangedFields(markPlannedTimes(editedShoot, shoot, Date.now()), shoot);
    if (checkInTime === getCheckInTime(initialShoot)) {
      return onSave(changes);
    }
    const checkInAt = checkInTime && getCheckInInstant(editedShoot, checkInTime);
    return onSave({ ...changes, checkInAt });
  }

  return (
    <FormSheet
      title={isWrapRequired ? t('times.wrapTitle') : t('times.title')}
      subtitle={formatLongDate(shoot.date)}
      form={form}
      onSave={saveTimes}
      onClose={onClose}
    >
      {!isWrapRequired && (
        <DateTimeField
          control={form.control}
          name="checkInTime"
          mode="time"
          label={t('times.checkIn')}
          initialPickerValue={shoot.callTime ?? DEFAULT_CALL_TIME}
          isClearable
        />
      )}
      <ShootTimeFields form={form} shoot={shoot} showsOtherZone />
    </FormSheet>
  );
}
