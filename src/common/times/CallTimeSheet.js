import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { addCallDate, CallDateField } from './CallDateField';
import { OccurrenceField } from './OccurrenceField';
import { DEFAULT_CALL_TIME } from './ShootTimeFields';
import { useTimeZoneLabel } from './useTimeZoneLabel';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormSheet } from '../../components/form/FormSheet';
import { formatLongDate } from '../../domain/dateFormat';
import { getLocalTime } from '../../domain/times/shootTimes';
import { useActions } from '../../hooks/useActions';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { useRecordForm } from '../forms/useRecordForm';

const callTimeSchema = z.object({
  callTime: z.string(i18n.t('payClock.callSheet.required')),
  isCallSecondOccurrence: z.boolean(),
});

/**
 * Asks for a shoot's call time.
 * @param {?string} [props.draftCallTime] The unsaved time to start from.
 * @param {boolean} [props.isCheckIn] Offers the current time, and checks in on saving.
 */
export function CallTimeSheet({ shoot, draftCallTime = null, isCheckIn = false, onClose }) {
  const { t } = useTranslation();
  const { saveCallAndCheckIn, saveTimesEdit } = useActions();
  const zoneLabel = useTimeZoneLabel(shoot);
  const currentTime = getLocalTime(shoot, useCurrentMinute());
  const { form, buildEdit } = useRecordForm('shoots', shoot, {
    schema: addCallDate(callTimeSchema, shoot),
    getValues: () => ({
      date: shoot.date,
      timeZone: shoot.timeZone,
      callDate: null,
      callTime: isCheckIn ? currentTime.clockTime : draftCallTime,
      isCallSecondOccurrence: isCheckIn && currentTime.isSecondOccurrence,
    }),
  });
  const { control } = form;
  const callTime = useWatch({ control, name: 'callTime' });
  const saveCall = isCheckIn ? saveCallAndCheckIn : saveTimesEdit;

  return (
    <FormSheet
      title={t('payClock.callSheet.title')}
      subtitle={joinDetails([formatLongDate(shoot.date), zoneLabel])}
      form={form}
      saveLabel={isCheckIn ? t('payClock.callSheet.checkIn') : t('common.save')}
      onSave={(callFields) => saveCall(buildEdit(callFields))}
      onClose={onClose}
    >
      <DateTimeField
        control={control}
        name="callTime"
        mode="time"
        label={t('times.call')}
        hint={t('payClock.callSheet.hint')}
        initialPickerValue={DEFAULT_CALL_TIME}
      />
      <CallDateField control={control} shoot={shoot} />
      <OccurrenceField
        control={control}
        name="isCallSecondOccurrence"
        label={t('times.call')}
        clockTime={callTime}
      />
    </FormSheet>
  );
}
