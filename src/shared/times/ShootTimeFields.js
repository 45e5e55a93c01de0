import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MealList } from './MealList';
import { DateTimeField } from '../../components/form/DateTimeField';
import { SwitchField } from '../../components/form/SwitchField';
import { EqualRow } from '../../components/layout/EqualRow';
import { addClockMinutes } from '../../domain/dates';
import { BASE_DAY_MINUTES } from '../../domain/pay/dayRate';
import { spacing } from '../../theme';

export const TIME_FIELD_NAMES = ['date', 'callTime', 'wrapTime', 'mealBreaks'];

/** Call, wrap, "+1 day" and the meals of a `form` that is validated by `shootTimesSchema`. */
export function ShootTimeFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const callTime = useWatch({ control, name: 'callTime' });

  // A change of one time can cause or clear an error on another.
  function validateTimes() {
    form.trigger(TIME_FIELD_NAMES);
  }

  return (
    <View style={styles.fields}>
      <EqualRow>
        <DateTimeField
          control={control}
          name="callTime"
          mode="time"
          label={t('shoots.times.call')}
          onChange={validateTimes}
        />
        <DateTimeField
          control={control}
          name="wrapTime"
          mode="time"
          label={t('shoots.times.wrap')}
          initialPickerValue={addClockMinutes(callTime, BASE_DAY_MINUTES)}
          isClearable
          onChange={validateTimes}
        />
      </EqualRow>
      <SwitchField
        control={control}
        name="wrapsNextDay"
        label={t('shoots.times.wrapsNextDay')}
        onChange={validateTimes}
      />
      <MealList form={form} onChange={validateTimes} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
