import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisclosureRow } from './DisclosureRow';
import { Divider } from '../../components/Divider';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/form/Input';
import { parseDecimal } from '../../domain/money';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme';
import { formatDuration } from '../pay/formatDuration';

/** The collapsible travel and changing-out fields. Each renders only if the contract pays it. */
export function ExtraTimeFields({ control, hasTravel, hasChangeOut }) {
  const { t } = useTranslation();
  const names = [hasTravel && 'travelMinutes', hasChangeOut && 'changeOutMinutes'].filter(Boolean);
  const [travelMinutes, changeOutMinutes] = useWatch({
    control,
    name: ['travelMinutes', 'changeOutMinutes'],
  });
  const { errors } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(false);
  if (names.length === 0) {
    return null;
  }

  const minutesByName = { travelMinutes, changeOutMinutes };
  const areFieldsVisible = isExpanded || names.some((name) => errors[name]);
  const summaries = names
    .filter((name) => Number.isInteger(minutesByName[name]) && minutesByName[name] > 0)
    .map((name) =>
      t(`times.extras.${name}.summary`, { duration: formatDuration(minutesByName[name]) }),
    );
  const title =
    names.length > 1 ? t('times.extras.travelAndChangeOut') : t(`times.extras.${names[0]}.title`);
  return (
    <View>
      <Divider />
      <DisclosureRow
        icon={hasTravel ? 'car-outline' : 'shirt-outline'}
        label={summaries.length > 0 ? joinDetails(summaries) : title}
        isExpanded={areFieldsVisible}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {areFieldsVisible && (
        <View style={styles.fields}>
          {names.map((name) => (
            <MinutesField
              key={name}
              control={control}
              name={name}
              onChange={() => setIsExpanded(true)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** Keeps the text in local state and stores the parsed number in the form, or null if invalid. */
function MinutesField({ control, name, onChange }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [text, setText] = useState(field.value ? String(field.value) : '');
  const label = t(`times.extras.${name}.label`);

  function handleChangeText(newText) {
    setText(newText);
    field.onChange(newText.trim() === '' ? 0 : parseDecimal(newText));
    onChange();
  }

  return (
    <Field label={label} hint={t(`times.extras.${name}.hint`)} error={fieldState.error?.message}>
      <Input
        label={label}
        value={text}
        placeholder="0"
        inputMode="numeric"
        hasError={fieldState.invalid}
        onChangeText={handleChangeText}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
