import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zProfile } from '../../../api/schemas';
import { ChipField } from '../../../components/form/ChipField';
import { createMoneySchema } from '../../../components/form/fieldSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { MoneyField } from '../../../components/form/MoneyField';
import { pickChangedFields } from '../../../domain/collections';
import { formatMonth } from '../../../domain/dateFormat';
import { getYear } from '../../../domain/dates';
import { getQuarterStartMonth, QUARTERS } from '../../../domain/earnings/unionProgress';
import { formatMoneyInput, formatShortMoney } from '../../../domain/money';
import { useActions } from '../../../hooks/useActions';
import { i18n } from '../../../i18n';

const healthPlanSchema = z.object({
  healthPlanThresholdCents: createMoneySchema().refine(
    (cents) => cents !== 0,
    i18n.t('expenses.editor.amountNotPositive'),
  ),
  healthPlanFirstQuarter: zProfile.shape.healthPlanFirstQuarter,
});

/** Edits the threshold and the first quarter of a result of `summarizeHealthPlan`. */
export function HealthPlanSheet({ plan, onClose }) {
  const { t } = useTranslation();
  const { updateProfile } = useActions();
  const { customThresholdCents, defaultThreshold } = plan;
  const initialFields = {
    healthPlanThresholdCents: customThresholdCents,
    healthPlanFirstQuarter: plan.firstQuarter,
  };
  const form = useForm({
    resolver: zodResolver(healthPlanSchema),
    defaultValues: {
      ...initialFields,
      healthPlanThresholdCents:
        customThresholdCents === null ? '' : formatMoneyInput(customThresholdCents),
    },
  });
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
      onSave={(values) => updateProfile(pickChangedFields(values, initialFields))}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="healthPlanThresholdCents"
        label={t('earnings.healthPlan.threshold')}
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
    </FormSheet>
  );
}
