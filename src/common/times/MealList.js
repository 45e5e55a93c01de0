import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MealFields } from './MealFields';
import { describeTimeError } from './shootTimesSchema';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { FieldError } from '../../components/form/FieldError';
import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { MAX_MEAL_COUNT } from '../../domain/limits';
import { MEAL_DEADLINE_MINUTES } from '../../domain/pay/mealPenalties';
import { MEAL_BREAK_DEFAULTS } from '../../domain/recordDefaults';
import { getNextMealTimes } from '../../domain/times/plannedTimes';
import { spacing } from '../../theme';

export function MealList({ form, hasGrace, onChange }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const callTime = useWatch({ control: form.control, name: 'callTime' });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'mealBreaks' });
  const [expandedIndex, setExpandedIndex] = useState(null);

  function addMeal() {
    const mealTimes = getNextMealTimes(form.getValues(), MEAL_DEADLINE_MINUTES);
    append({ ...MEAL_BREAK_DEFAULTS, id: createId(), ...mealTimes }, { shouldFocus: false });
    setExpandedIndex(fields.length);
    onChange();
  }

  function removeMeal(index) {
    remove(index);
    setExpandedIndex(null);
    onChange();
  }

  return (
    <View>
      {fields.map((field, index) => (
        <MealFields
          key={field.id}
          form={form}
          index={index}
          hasGrace={hasGrace}
          isExpanded={index === expandedIndex}
          onChangeExpanded={(isExpanded) => setExpandedIndex(isExpanded ? index : null)}
          onChange={onChange}
          onRemove={() => removeMeal(index)}
        />
      ))}
      {fields.length > MAX_MEAL_COUNT && (
        <FieldError message={describeTimeError('too_many_meals')} />
      )}
      {fields.length < MAX_MEAL_COUNT && callTime !== null && (
        <>
          <Divider />
          <View style={styles.addRow}>
            {fields.length === 0 && (
              <>
                <Icon name="restaurant-outline" color="onSurfaceVariant" />
                <AppText color="onSurfaceVariant" style={styles.emptyText}>
                  {t('times.meals.empty')}
                </AppText>
              </>
            )}
            <TextButton icon="add" label={t('times.meals.add')} onPress={addMeal} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  addRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
  },
  emptyText: { flex: 1 },
});
