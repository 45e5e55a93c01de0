import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createMoneySchema } from '../../components/form/fieldSchemas';
import { FormSheet } from '../../components/form/FormSheet';
import { MoneyField } from '../../components/form/MoneyField';
import { formatMonth } from '../../domain/dateFormat';
import { formatMoneyInput } from '../../domain/money';
import { i18n } from '../../i18n';

const goalSchema = z.object({
  targetCents: createMoneySchema({ requiredMessage: i18n.t('forecast.goal.amountRequired') }),
});

export function GoalSheet({ summary, onSave, onClose }) {
  const { t } = useTranslation();
  const { month, targetCents } = summary;
  const form = useForm({
    resolver: zodResolver(goalSchema),
    defaultValues: { targetCents: targetCents > 0 ? formatMoneyInput(targetCents) : '' },
  });
  return (
    <FormSheet
      title={t('forecast.goal.title', { month: formatMonth(month) })}
      form={form}
      onSave={(values) => onSave(values.targetCents)}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="targetCents"
        label={t('forecast.goal.amount')}
        hint={t('forecast.goal.amountHint')}
      />
    </FormSheet>
  );
}
