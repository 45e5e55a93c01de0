import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Divider } from '../../components/Divider';
import { DateTimeField } from '../../components/form/DateTimeField';
import { SwitchField } from '../../components/form/SwitchField';
import { Icon } from '../../components/Icon';
import { EqualRow } from '../../components/layout/EqualRow';
import { useIsStacked } from '../../components/layout/useIsStacked';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { formatClockRange, formatClockTime } from '../../domain/dateFormat';
import { addClockMinutes, countClockMinutes } from '../../domain/dates';
import { sizes, spacing } from '../../theme';

/** One meal as a summary row that expands to its fields. An invalid meal is always expanded. */
export function MealFields({ form, index, isExpanded, onChangeExpanded, onChange, onRemove }) {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { control } = form;
  const name = `mealBreaks.${index}`;
  const mealBreak = useWatch({ control, name });
  const { errors } = useFormState({ control });
  const areFieldsVisible = isExpanded || Boolean(errors.mealBreaks?.[index]);
  const { start, end, isPaid } = mealBreak;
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

  return (
    <View>
      <Divider />
      <View style={!isStacked && styles.header}>
        <Touchable
          aria-expanded={areFieldsVisible}
          onPress={() => onChangeExpanded(!isExpanded)}
          style={styles.summary}
        >
          <Icon name="restaurant-outline" color="onSurfaceVariant" />
          <AppText style={styles.range}>
            {end === null
              ? t('shoots.meals.inProgress', { time: formatClockTime(start) })
              : formatClockRange(start, end)}
          </AppText>
          {isPaid && <Badge tone="success" label={t('shoots.meals.paid')} />}
          <Icon
            name={areFieldsVisible ? 'chevron-up' : 'chevron-down'}
            size={sizes.iconSmall}
            color="onSurfaceVariant"
          />
        </Touchable>
        <TextButton
          label={t('shoots.meals.remove')}
          aria-label={t('shoots.meals.removeLabel', labelValues)}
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
              label={t('shoots.meals.start', labelValues)}
              onChange={handleStartChange}
            />
            <DateTimeField
              control={control}
              name={`${name}.end`}
              mode="time"
              label={t('shoots.meals.end', labelValues)}
              initialPickerValue={start}
              onChange={handleChange}
            />
          </EqualRow>
          <SwitchField
            control={control}
            name={`${name}.isPaid`}
            label={t('shoots.meals.paidBreakfast')}
            hint={t('shoots.meals.paidBreakfastHint')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  range: { flexShrink: 1, paddingVertical: spacing.sm },
  removeButton: { justifyContent: 'flex-end' },
  fields: { gap: spacing.sm, paddingBottom: spacing.md },
});
