import { useEffect, useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RateUnitSelect } from './RateUnitSelect';
import { Caption } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { MoneyField } from '../../components/form/MoneyField';
import { EqualRow } from '../../components/layout/EqualRow';
import { formatMoneyInput } from '../../domain/money';
import {
  getScaleUnit,
  isAmbiguousQuote,
  isScaleQuote,
  parseRateQuote,
  parseScaleQuote,
} from '../../domain/shoots/rateQuote';
import { spacing } from '../../theme';

/**
 * The amount and unit of a `form` that is validated by `createRateSchema`. A typed quote such as
 * "187/10" fills both.
 * @param {object} props
 * @param {import('./rateForm').AllowedUnits} props.allowedUnits
 * @param {?number} [props.scaleCents] What "scale" stands for when it is typed.
 */
export function RateFields({ form, allowedUnits, scaleCents = null, hint, onChange }) {
  const { t } = useTranslation();
  const { control } = form;
  const { field: unitField, fieldState } = useController({ control, name: 'rateUnit' });
  const { field: hoursField } = useController({ control, name: 'guaranteedHours' });
  const unitBeforeQuoteRef = useRef(null);
  const unit = { rateUnit: unitField.value, guaranteedHours: hoursField.value };
  const rateText = useWatch({ control, name: 'rate' });
  const quotedScaleCents = isScaleQuote(rateText) ? scaleCents : null;

  // The schema reads only form values, and the scale changes with the role, contract and date.
  useEffect(() => {
    if (form.getValues('scaleCents') !== quotedScaleCents) {
      form.setValue('scaleCents', quotedScaleCents);
      if (form.getFieldState('rate').invalid) {
        form.trigger('rate');
      }
    }
  }, [form, quotedScaleCents]);

  function setUnit({ rateUnit, guaranteedHours }) {
    hoursField.onChange(guaranteedHours);
    unitField.onChange(rateUnit);
  }

  // Restores the previous unit once the text is no longer a quote. Otherwise deleting "/10" one
  // character at a time would leave a guarantee of 1 hour.
  function handleTextChange(text) {
    const unitBeforeQuote = unitBeforeQuoteRef.current ?? unit;
    const quote = isScaleQuote(text) ? getScaleUnit(unitBeforeQuote) : parseRateQuote(text);
    unitBeforeQuoteRef.current = quote && unitBeforeQuote;
    setUnit(quote ?? unitBeforeQuote);
    onChange?.();
  }

  function removeUnitFromText() {
    const text = form.getValues('rate');
    const rateCents = parseRateQuote(text)?.rateCents ?? parseScaleQuote(text, scaleCents);
    unitBeforeQuoteRef.current = null;
    if (rateCents !== null) {
      form.setValue('rate', formatMoneyInput(rateCents), { shouldValidate: true });
    }
  }

  /** @param {'days' | 'hours'} unitWord The word that makes "4500/3" a quote. */
  function completeQuote(unitWord) {
    const text = `${rateText.trim()} ${unitWord}`;
    form.setValue('rate', text, { shouldDirty: true });
    handleTextChange(text);
    removeUnitFromText();
  }

  // Leaves a disallowed guarantee in the text, so that validation reports it.
  function handleBlur() {
    if (allowedUnits.allowsGuarantee || form.getValues('guaranteedHours') === null) {
      removeUnitFromText();
    }
  }

  function selectUnit(selectedUnit) {
    // Appends a unit word to "4500/3", so that `removeUnitFromText` can parse its amount.
    if (isAmbiguousQuote(rateText)) {
      form.setValue('rate', `${rateText} days`);
    }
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
      {isAmbiguousQuote(rateText) ? (
        <DaysOrHoursBanner onChoose={completeQuote} />
      ) : (
        <Caption>{hint}</Caption>
      )}
    </View>
  );
}

function DaysOrHoursBanner({ onChoose }) {
  const { t } = useTranslation();
  const actions = ['days', 'hours'].map((unitWord) => ({
    label: t(`payRules.rate.daysOrHours.${unitWord}`),
    onPress: () => onChoose(unitWord),
  }));
  return (
    <Banner
      tone="primary"
      icon="help-circle"
      message={t('payRules.rate.daysOrHours.question')}
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
});
