import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RateUnitSelect } from './RateUnitSelect';
import { Caption } from '../../components/AppText';
import { MoneyField } from '../../components/form/MoneyField';
import { EqualRow } from '../../components/layout/EqualRow';
import { formatMoneyInput } from '../../domain/money';
import { parseRateQuote } from '../../domain/shoots/rateQuote';
import { spacing } from '../../theme';

/**
 * The amount and unit of a `form` that is validated by `createRateSchema`. A typed quote such as
 * "187/10" fills both.
 * @param {object} props
 * @param {import('./rateForm').AllowedUnits} props.allowedUnits
 */
export function RateFields({ form, allowedUnits, hint, onChange }) {
  const { t } = useTranslation();
  const { control } = form;
  const { field: unitField, fieldState } = useController({ control, name: 'rateUnit' });
  const { field: hoursField } = useController({ control, name: 'guaranteedHours' });
  const unitBeforeQuoteRef = useRef(null);
  const unit = { rateUnit: unitField.value, guaranteedHours: hoursField.value };

  function setUnit({ rateUnit, guaranteedHours }) {
    hoursField.onChange(guaranteedHours);
    unitField.onChange(rateUnit);
  }

  // Restores the previous unit once the text is no longer a quote. Otherwise deleting "/10" one
  // character at a time would leave a guarantee of 1 hour.
  function handleTextChange(text) {
    const quote = parseRateQuote(text);
    const unitBeforeQuote = unitBeforeQuoteRef.current ?? unit;
    unitBeforeQuoteRef.current = quote && unitBeforeQuote;
    setUnit(quote ?? unitBeforeQuote);
    onChange?.();
  }

  function removeUnitFromText() {
    const quote = parseRateQuote(form.getValues('rate'));
    unitBeforeQuoteRef.current = null;
    if (quote) {
      form.setValue('rate', formatMoneyInput(quote.rateCents), { shouldValidate: true });
    }
  }

  // Leaves a disallowed guarantee in the text, so that validation reports it.
  function handleBlur() {
    if (allowedUnits.allowsGuarantee || form.getValues('guaranteedHours') === null) {
      removeUnitFromText();
    }
  }

  function selectUnit(selectedUnit) {
    setUnit(selectedUnit);
    removeUnitFromText();
    onChange?.();
  }

  return (
    <View style={styles.fields}>
      <EqualRow>
        <MoneyField
          control={control}
          name="rate"
          label={t('editor.rate.label')}
          // The decimal keypad has no slash.
          inputMode={undefined}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={handleTextChange}
          onBlur={handleBlur}
        />
        <RateUnitSelect
          {...unit}
          allowedUnits={allowedUnits}
          error={fieldState.error?.message}
          onChange={selectUnit}
        />
      </EqualRow>
      <Caption>{hint}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
});
