import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRecordForm } from '../../common/forms/useRecordForm';
import { createMoneySchema, formatMoneyField } from '../../components/form/fieldSchemas';
import { FormSheet } from '../../components/form/FormSheet';
import { MoneyField } from '../../components/form/MoneyField';
import { formatMonth } from '../../domain/dateFormat';
import { useStore } from '../../hooks/useStore';
import { i18n } from '../../i18n';

const goalSchema = z.object({
  targetCents: createMoneySchema({ requiredMessage: i18n.t('forecast.goal.amountRequired') }),
});

export function GoalSheet({ month, onClose }) {
  const { t } = useTranslation();
  const goal = useStore((state) => state.goals[month]);
  const { form, saveEdit } = useRecordForm('goals', goal ?? { id: month }, {
    schema: goalSchema,
    getValues: ({ targetCents }) => ({ targetCents: formatMoneyField(targetCents || null) }),
  });
  return (
    <FormSheet
      title={t('forecast.goal.title', { month: formatMonth(month) })}
      form={form}
      onSave={saveEdit}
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
