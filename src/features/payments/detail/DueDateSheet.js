import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zPaycheck } from '../../../api/schemas';
import { createExpectedDateSchema } from '../../../common/payments/dateSchemas';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { createDecimalSchema } from '../../../components/form/fieldSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { pickChangedFields } from '../../../domain/collections';
import { formatWeekdayDate } from '../../../domain/dateFormat';
import { getOverdueDate } from '../../../domain/payments/checkStatus';
import { useActions } from '../../../hooks/useActions';
import { i18n } from '../../../i18n';

const dueDaysSchema = createDecimalSchema(
  zPaycheck.shape.dueDays,
  i18n.t('payments.validation.dueDays', { maxDays: zPaycheck.shape.dueDays.maxValue }),
);

export function DueDateSheet({ check, today, onClose }) {
  const { t } = useTranslation();
  const { setCheckDueDate } = useActions();
  const [initialCheck] = useState(check);
  const dueDateSchema = z.object({
    expectedDate: createExpectedDateSchema(check.days.at(-1)),
    dueDays: dueDaysSchema,
  });
  const form = useForm({
    resolver: zodResolver(dueDateSchema),
    defaultValues: { expectedDate: check.expectedDate, dueDays: String(check.dueDays) },
  });
  const { data: validValues } = dueDateSchema.safeParse(useWatch({ control: form.control }));
  const overdueDate = validValues && formatWeekdayDate(getOverdueDate(validValues), today);

  function saveValues(values) {
    const changes = pickChangedFields(values, initialCheck);
    const shootIds = check.days.map(({ shoot }) => shoot.id);
    return setCheckDueDate(shootIds, changes);
  }

  return (
    <FormSheet
      title={t('payments.dueDate.title')}
      form={form}
      onSave={saveValues}
      onClose={onClose}
    >
      <DateTimeField
        control={form.control}
        name="expectedDate"
        mode="date"
        label={t('payments.dueDate.expectedDate')}
      />
      <TextField
        control={form.control}
        name="dueDays"
        label={t('payments.dueDate.dueDays')}
        hint={overdueDate && t('payments.dueDate.dueDaysHint', { date: overdueDate })}
        inputMode="numeric"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
