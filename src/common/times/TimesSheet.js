import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { addCallDate, CallDateField } from './CallDateField';
import { ShootTimeFields, TIME_FIELD_NAMES, DEFAULT_CALL_TIME } from './ShootTimeFields';
import { describeTimeError, shootTimesSchema } from './shootTimesSchema';
import { Caption } from '../../components/AppText';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormSheet } from '../../components/form/FormSheet';
import { pickChangedFields } from '../../domain/collections';
import { formatLongDate } from '../../domain/dateFormat';
import { hasPlannedTimes, hasWrapPassed, markPlannedTimes } from '../../domain/times/plannedTimes';
import { getCheckInInstant, getCheckInTime, pickShootTimes } from '../../domain/times/shootTimes';
import { validateShootTimes } from '../../domain/times/timeValidation';
import { getFormChanges } from '../../store/formEdits';
import { useRecordForm } from '../forms/useRecordForm';

const dayTimesSchema = shootTimesSchema.and(z.object({ checkInTime: z.string().nullable() }));

/** Returns the errors that depend on the sheet's options, in the form of `validateShootTimes`. */
function listSheetErrors(times, { shoot, isWrapRequired, isConfirming }) {
  const now = Date.now();
  const { checkInTime, mealBreaks, wrapTime } = times;
  const openMealIndex = mealBreaks.findIndex(({ end }) => end === null);
  const isCheckInFuture =
    checkInTime !== null &&
    checkInTime !== getCheckInTime(shoot) &&
    Date.parse(getCheckInInstant(times, checkInTime)) > now;
  const isWrapFuture =
    isWrapRequired && isConfirming && wrapTime !== null && !hasWrapPassed(times, now);
  const isMealEndRequired = isConfirming && openMealIndex >= 0 && hasWrapPassed(times, now);
  return [
    isWrapRequired && wrapTime === null && { path: ['wrapTime'], code: 'wrap_required' },
    isWrapFuture && { path: ['wrapTime'], code: 'wrap_future' },
    isCheckInFuture && { path: ['checkInTime'], code: 'check_in_future' },
    isMealEndRequired && { path: ['mealBreaks', openMealIndex, 'end'], code: 'meal_end_required' },
  ].filter(Boolean);
}

function createSheetSchema(options) {
  return addCallDate(dayTimesSchema, options.shoot).superRefine((times, context) => {
    for (const { path, code } of listSheetErrors(times, options)) {
      context.addIssue({ code: 'custom', path, message: describeTimeError(code) });
    }
  });
}

/**
 * Edits the check-in, call, meals and wrap of `shoot`, which may be a draft. It writes nothing.
 * @param {object} props
 * @param {boolean} [props.isWrapRequired] Requires a wrap time, and hides the check-in.
 * @param {boolean} [props.isConfirming] Says that the caller's save confirms the planned times.
 * @param {(changes: object) => unknown} props.onSave Receives the shoot fields that changed.
 */
export function TimesSheet({
  shoot,
  isWrapRequired = false,
  isConfirming = false,
  onSave,
  onClose,
}) {
  const { t } = useTranslation();
  const {
    form,
    initialRecord: initialShoot,
    buildEdit,
  } = useRecordForm('shoots', shoot, {
    schema: createSheetSchema({ shoot, isWrapRequired, isConfirming }),
    getValues: () => ({
      ...pickShootTimes(shoot),
      checkInTime: getCheckInTime(shoot),
      callDate: null,
    }),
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
      <ShootTimeFields form={form} shoot={shoot} showsOtherZone infersWrapDay={isWrapRequired} />
      <CallDateField control={form.control} shoot={shoot} />
      {isConfirming && hasPlannedTimes(initialShoot) && <Caption>{t('times.confirmHint')}</Caption>}
    </FormSheet>
  );
}
