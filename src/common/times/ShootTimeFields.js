import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExtraTimeFields } from './ExtraTimeFields';
import { MealList } from './MealList';
import { OccurrenceField } from './OccurrenceField';
import { formatTimeZone, useTimeZoneLabel } from './useTimeZoneLabel';
import { Banner } from '../../components/Banner';
import { DateTimeField } from '../../components/form/DateTimeField';
import { SwitchField } from '../../components/form/SwitchField';
import { EqualRow } from '../../components/layout/EqualRow';
import { useServices } from '../../context/ServicesContext';
import { addClockMinutes, isKnownTimeZone } from '../../domain/dates';
import { getTimeInputs } from '../../domain/pay/contracts';
import { BASE_DAY_MINUTES } from '../../domain/pay/dayRate';
import { planTimeEdit } from '../../domain/shoots/shootEdit';
import { markPlannedTimes } from '../../domain/times/plannedTimes';
import { spacing } from '../../theme';

export const TIME_FIELD_NAMES = ['date', 'timeZone', 'callTime', 'wrapTime', 'mealBreaks'];
export const DEFAULT_CALL_TIME = '07:00';

/**
 * The call, wrap and meal fields of a `form` that holds `pickShootTimes` and is validated by
 * `shootTimesSchema`. Without a call time it is only the row of call and wrap.
 * @param {object} props
 * @param {object} props.shoot Its contract selects the travel, changing-out and grace fields.
 * @param {boolean} [props.showsOtherZone] For a form that has no field for the time zone.
 * @param {boolean} [props.infersWrapDay] Puts a picked wrap that precedes the call on the next day.
 */
export function ShootTimeFields({ form, shoot, showsOtherZone = false, infersWrapDay = false }) {
  const { t } = useTranslation();
  const { control } = form;
  const [callTime, wrapTime, mealBreaks] = useWatch({
    control,
    name: ['callTime', 'wrapTime', 'mealBreaks'],
  });
  const { hasTravel, hasChangeOut, hasGrace } = getTimeInputs({ ...shoot, mealBreaks });

  // A change of one time can cause or clear an error on another.
  function validateTimes() {
    const { defaultValues } = form.formState;
    const times = { ...form.getValues(), isWrapPlanned: defaultValues.isWrapPlanned };
    // Validation allows a meal without an end only if the wrap is planned, so update that flag first.
    const { isWrapPlanned } = markPlannedTimes(times, defaultValues, Date.now());
    form.setValue('isWrapPlanned', isWrapPlanned);
    form.trigger(TIME_FIELD_NAMES);
  }

  function handleWrapChange(newWrapTime) {
    if (infersWrapDay) {
      const { changes } = planTimeEdit(
        { ...shoot, ...form.getValues() },
        { wrapTime: newWrapTime },
      );
      form.setValue('wrapsNextDay', changes.wrapsNextDay, { shouldDirty: true });
    }
    validateTimes();
  }

  return (
    <View style={styles.fields}>
      <TimeZoneBanner form={form} showsOtherZone={showsOtherZone} onChange={validateTimes} />
      <EqualRow>
        <DateTimeField
          control={control}
          name="callTime"
          mode="time"
          label={t('times.call')}
          initialPickerValue={DEFAULT_CALL_TIME}
          isClearable
          onChange={validateTimes}
        />
        <DateTimeField
          control={control}
          name="wrapTime"
          mode="time"
          label={t('times.wrap')}
          initialPickerValue={addClockMinutes(callTime ?? DEFAULT_CALL_TIME, BASE_DAY_MINUTES)}
          isClearable
          onChange={handleWrapChange}
        />
      </EqualRow>
      {callTime !== null && (
        <OccurrenceField
          control={control}
          name="isCallSecondOccurrence"
          label={t('times.call')}
          clockTime={callTime}
          onChange={validateTimes}
        />
      )}
      {wrapTime !== null && (
        <>
          <SwitchField
            control={control}
            name="wrapsNextDay"
            label={t('times.wrapsNextDay')}
            onChange={validateTimes}
          />
          <OccurrenceField
            control={control}
            name="isWrapSecondOccurrence"
            label={t('times.wrap')}
            clockTime={wrapTime}
            onChange={validateTimes}
          />
        </>
      )}
      {(callTime !== null || mealBreaks.length > 0) && (
        <MealList form={form} hasGrace={hasGrace} onChange={validateTimes} />
      )}
      {callTime !== null && (
        <ExtraTimeFields control={control} hasTravel={hasTravel} hasChangeOut={hasChangeOut} />
      )}
    </View>
  );
}

/**
 * Offers to replace an unknown time zone with the device's zone.
 * @param {{ showsOtherZone: boolean }} props Also renders for a known zone that differs from it.
 */
function TimeZoneBanner({ form, showsOtherZone, onChange }) {
  const { t } = useTranslation();
  const { getTimeZone } = useServices();
  const timeZone = useWatch({ control: form.control, name: 'timeZone' });
  const zone = useTimeZoneLabel({ timeZone });
  const isKnown = isKnownTimeZone(timeZone);
  if (zone === null || (isKnown && !showsOtherZone)) {
    return null;
  }

  function selectDeviceZone() {
    form.setValue('timeZone', getTimeZone(), { shouldDirty: true });
    onChange();
  }

  const label = t('times.zone.useDevice', { zone: formatTimeZone(getTimeZone()) });
  return (
    <Banner
      tone={isKnown ? 'info' : 'error'}
      icon="globe-outline"
      message={isKnown ? t('times.zone.notice', { zone }) : t('times.errors.unknown_time_zone')}
      actions={[{ label, onPress: selectDeviceZone }]}
    />
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
