import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createRulesSchema, getContractRules, getRuleValues } from './ruleOverridesForm';
import { Caption } from '../../../components/AppText';
import { FormSheet } from '../../../components/form/FormSheet';
import { MoneyField } from '../../../components/form/MoneyField';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { EqualRow } from '../../../components/layout/EqualRow';
import { pickChangedFields } from '../../../domain/collections';
import { BASE_DAY_HOURS, getGuaranteedHours } from '../../../domain/pay/dayRate';
import { hasPeriodRate } from '../../../domain/pay/periodUnits';
import { useStore } from '../../../hooks/useStore';
import { selectRates } from '../../../store/selectors';
import { spacing } from '../../../theme';

/** Edits the rules of a draft `shoot`. `onSave` receives those that differ from its contract's. */
export function RuleOverridesSheet({ shoot, onSave, onClose }) {
  const { t } = useTranslation();
  const contractRules = getContractRules(useStore(selectRates), shoot);
  const form = useForm({
    resolver: zodResolver(createRulesSchema(shoot)),
    defaultValues: getRuleValues({ ...contractRules, ...shoot.ruleOverrides }),
  });
  const { control } = form;
  const hours = getGuaranteedHours(shoot);
  const placeholder = t('payRules.overrides.none');

  return (
    <FormSheet
      title={t('payRules.overrides.title')}
      subtitle={t('payRules.overrides.subtitle')}
      form={form}
      saveLabel={t('payRules.overrides.save')}
      onSave={(rules) => onSave(pickChangedFields(rules, contractRules))}
      onClose={onClose}
    >
      <EqualRow>
        {!hasPeriodRate(shoot) && (
          <IntegerField control={control} name="overtimeAfterHours" unit="hours" />
        )}
        <IntegerField
          control={control}
          name="doubleAfterHours"
          unit="hours"
          placeholder={placeholder}
        />
      </EqualRow>
      {hours > BASE_DAY_HOURS && (
        <SwitchField
          control={control}
          name="guaranteeIncludesOvertime"
          label={t('payRules.overrides.fields.guaranteeIncludesOvertime')}
          hint={t('payRules.overrides.includesOvertimeHint', { hours })}
        />
      )}
      <TextField
        control={control}
        name="mealPenaltyStepsCents"
        label={t('payRules.overrides.fields.mealPenaltyStepsCents')}
        hint={t('payRules.overrides.stepsHint')}
        prefix={t('common.currencySymbol')}
        placeholder={placeholder}
        keyboardType="numbers-and-punctuation"
      />
      <EqualRow>
        <IntegerField control={control} name="nightPremiumPct" unit="percent" />
        <IntegerField control={control} name="lateNightPremiumPct" unit="percent" />
      </EqualRow>
      <EqualRow>
        <IntegerField control={control} name="roundingIncrementMinutes" unit="minutes" />
        <MoneyField
          control={control}
          name="mileageCentsPerMile"
          label={t('payRules.overrides.fields.mileageCentsPerMile')}
        />
      </EqualRow>
    </FormSheet>
  );
}

function IntegerField({ name, unit, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      name={name}
      label={t(`payRules.overrides.fields.${name}`)}
      inputMode="numeric"
      selectTextOnFocus
      trailing={<Caption style={styles.unit}>{t(`payRules.overrides.units.${unit}`)}</Caption>}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: spacing.md },
});
