import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisclosureRow } from './DisclosureRow';
import { OccurrenceField } from './OccurrenceField';
import { Badge } from '../../components/Badge';
import { Divider } from '../../components/Divider';
import { DateTimeField } from '../../components/form/DateTimeField';
import { SwitchField } from '../../components/form/SwitchField';
import { EqualRow } from '../../components/layout/EqualRow';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { TextButton } from '../../components/TextButton';
import { formatClockRange, formatClockTime } from '../../domain/dateFormat';
import { addClockMinutes, countClockMinutes } from '../../domain/dates';
import { MEAL_GRACE_MINUTES } from '../../domain/pay/mealPenalties';
import { spacing } from '../../theme';

/** One meal as a summary row that expands to its fields. An invalid meal is always expanded. */
export function MealFields({
  form,
  index,
  hasGrace,
  isExpanded,
  onChangeExpanded,
  onChange,
  onRemove,
}) {
  const { t } = useTranslation();
  const { isStacked } = useBreakpoints();
  const { control } = form;
  const name = `mealBreaks.${index}`;
  const mealBreak = useWatch({ control, name });
  const { errors } = useFormState({ control });
  const areFieldsVisible = isExpanded || Boolean(errors.mealBreaks?.[index]);
  const { start, end, isPaid, isPlanned } = mealBreak;
  const labelValues = { mealNumber: index + 1 };

  function handleChange() {
    onChangeExpanded(true);
    onChange();
  }

  // A valid end moves with the start, so the meal keeps its duration.
  function handleStartChange(newStart) {
    if (end !== null && !form.getFieldState(`${name}.end`).invalid) {
      const newEnd = addClockMinutes(newStart, countClockMinutes(start, end));
      form.setValue(`${name}.end`, newEnd, { shouldDirty: true });
    }
    handleChange();
  }

  function handleStartOccurrenceChange(isSecondOccurrence) {
    form.setValue(`${name}.isEndSecondOccurrence`, isSecondOccurrence, { shouldDirty: true });
    handleChange();
  }

  return (
    <View>
      <Divider />
      <View style={!isStacked && styles.header}>
        <DisclosureRow
          icon="restaurant-outline"
          label={
            end === null
              ? t('times.meals.inProgress', { time: formatClockTime(start) })
              : formatClockRange(start, end)
          }
          isExpanded={areFieldsVisible}
          onPress={() => onChangeExpanded(!isExpanded)}
        >
          {isPlanned && <Badge tone="info" label={t('times.meals.planned')} />}
          {isPaid && <Badge tone="success" label={t('times.meals.paid')} />}
        </DisclosureRow>
        <TextButton
          label={t('times.meals.remove')}
          aria-label={t('times.meals.removeLabel', labelValues)}
          color="onSurfaceVariant"
          onPress={onRemove}
          style={styles.removeButton}
        />
      </View>
      {areFieldsVisible && (
        <View style={styles.fields}>
          <EqualRow>
            <DateTimeField
              control={control}
              name={`${name}.start`}
              mode="time"
              label={t('times.meals.start', labelValues)}
              onChange={handleStartChange}
            />
            <DateTimeField
              control={control}
              name={`${name}.end`}
              mode="time"
              label={t('times.meals.end', labelValues)}
              initialPickerValue={start}
              onChange={handleChange}
            />
          </EqualRow>
          <OccurrenceField
            control={control}
            name={`${name}.isStartSecondOccurrence`}
            label={t('times.meals.start', labelValues)}
            clockTime={start}
            onChange={handleStartOccurrenceChange}
          />
          <OccurrenceField
            control={control}
            name={`${name}.isEndSecondOccurrence`}
            label={t('times.meals.end', labelValues)}
            clockTime={end}
            onChange={handleChange}
          />
          <SwitchField
            control={control}
            name={`${name}.isPaid`}
            label={t('times.meals.paidBreakfast')}
            hint={t('times.meals.paidBreakfastHint')}
          />
          {hasGrace && (
            <SwitchField
              control={control}
              name={`${name}.isGrace`}
              label={t('times.meals.grace')}
              hint={t('times.meals.graceHint', { minutes: MEAL_GRACE_MINUTES })}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  removeButton: { justifyContent: 'flex-end' },
  fields: { gap: spacing.sm, paddingBottom: spacing.md },
});
