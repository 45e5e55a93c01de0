import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MealFields } from './MealFields';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import { MAX_MEAL_COUNT } from '../../domain/limits';
import { getDefaultMealBreak } from '../../domain/shoots/shootDefaults';
import { spacing } from '../../theme';

export function MealList({ form, onChange }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'mealBreaks' });
  const [expandedIndex, setExpandedIndex] = useState(null);

  function addMeal() {
    append(getDefaultMealBreak(form.getValues()), { shouldFocus: false });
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
          isExpanded={index === expandedIndex}
          onChangeExpanded={(isExpanded) => setExpandedIndex(isExpanded ? index : null)}
          onChange={onChange}
          onRemove={() => removeMeal(index)}
        />
      ))}
      {fields.length < MAX_MEAL_COUNT && (
        <>
          <Divider />
          <View style={styles.addRow}>
            {fields.length === 0 && (
              <>
                <Icon name="restaurant-outline" color="onSurfaceVariant" />
                <AppText color="onSurfaceVariant" style={styles.emptyText}>
                  {t('shoots.meals.empty')}
                </AppText>
              </>
            )}
            <TextButton icon="add" label={t('shoots.meals.add')} onPress={addMeal} />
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
