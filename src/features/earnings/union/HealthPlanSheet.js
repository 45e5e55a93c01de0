import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zProfile } from '../../../api/schemas';
import { useRecordForm } from '../../../common/forms/useRecordForm';
import { ChipField } from '../../../components/form/ChipField';
import { createMoneySchema, formatMoneyField } from '../../../components/form/fieldSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { MoneyField } from '../../../components/form/MoneyField';
import { formatMonth, formatMonthAndYear } from '../../../domain/dateFormat';
import { getYear } from '../../../domain/dates';
import {
  buildHealthPlanFields,
  getPlanStartMonth,
  getQuarterStartMonth,
  QUARTERS,
} from '../../../domain/earnings/unionProgress';
import { formatMoneyInput, formatShortMoney } from '../../../domain/money';
import { useStore } from '../../../hooks/useStore';
import { i18n } from '../../../i18n';
import { selectProfile } from '../../../store/selectors';

const healthPlanSchema = z.object({
  healthPlanThresholdCents: createMoneySchema().refine(
    (cents) => cents !== 0,
    i18n.t('common.validation.amountNotPositive'),
  ),
  healthPlanFirstQuarter: zProfile.shape.healthPlanFirstQuarter,
  priorCents: createMoneySchema(),
});

/** Edits the inputs of `plan`, a result of `summarizeHealthPlan`: see `buildHealthPlanFields`. */
export function HealthPlanSheet({ plan, confirmsThreshold = false, onClose }) {
  const { t } = useTranslation();
  const { defaultThreshold, firstQuarter } = plan;
  // The form starts at the effective quarter, so an unset one is stored only if the actor changes it.
  const profile = { ...useStore(selectProfile), healthPlanFirstQuarter: firstQuarter };
  const { form, initialRecord, saveEdit } = useRecordForm('profiles', profile, {
    schema: healthPlanSchema,
    getValues: ({ healthPlanThresholdCents: cents }) => ({
      healthPlanThresholdCents: formatMoneyField(cents),
      healthPlanFirstQuarter: firstQuarter,
      priorCents: formatMoneyField(plan.priorCents || null),
    }),
  });
  const quarter = useWatch({ control: form.control, name: 'healthPlanFirstQuarter' });
  const startMonth = getPlanStartMonth(plan.date, quarter);

  const defaultProps = defaultThreshold && {
    placeholder: formatMoneyInput(defaultThreshold.thresholdCents),
    hint: t('earnings.healthPlan.thresholdHint', {
      year: defaultThreshold.year,
      amount: formatShortMoney(defaultThreshold.thresholdCents),
    }),
  };
  return (
    <FormSheet
      title={t('earnings.healthPlan.title')}
      subtitle={t('earnings.healthPlan.subtitle')}
      form={form}
      onSave={(values) =>
        saveEdit(buildHealthPlanFields(values, { profile: initialRecord, plan, confirmsThreshold }))
      }
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="healthPlanThresholdCents"
        label={t('earnings.healthPlan.threshold')}
        autoFocus={confirmsThreshold}
        {...defaultProps}
      />
      <ChipField
        control={form.control}
        name="healthPlanFirstQuarter"
        label={t('earnings.healthPlan.firstQuarter')}
        options={QUARTERS.map((quarter) => ({
          value: quarter,
          label: formatMonth(getQuarterStartMonth(getYear(plan.startMonth), quarter)),
        }))}
      />
      <MoneyField
        control={form.control}
        name="priorCents"
        label={t('earnings.healthPlan.prior')}
        hint={t('earnings.healthPlan.priorHint', { month: formatMonthAndYear(startMonth) })}
      />
    </FormSheet>
  );
}
