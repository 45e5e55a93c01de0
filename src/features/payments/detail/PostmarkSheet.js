import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateTimeField } from '../../../components/form/DateTimeField';
import { FormSheet } from '../../../components/form/FormSheet';
import { formatShortDate } from '../../../domain/dateFormat';
import { useActions } from '../../../hooks/useActions';
import { i18n } from '../../../i18n';

function createPostmarkSchema({ days, payment: { receivedDate } }, today) {
  const firstDate = days[0].shoot.date;
  const postmarkDate = z
    .string()
    .refine(
      (date) => date >= firstDate,
      i18n.t('payments.validation.beforeFirstDay', { date: formatShortDate(firstDate, today) }),
    )
    .refine(
      (date) => date <= receivedDate,
      i18n.t('payments.validation.afterArrival', { date: formatShortDate(receivedDate, today) }),
    );
  return z.object({ postmarkDate: postmarkDate.nullable() });
}

export function PostmarkSheet({ check, today, onClose }) {
  const { t } = useTranslation();
  const { updateRecord } = useActions();
  const { id, postmarkDate, receivedDate } = check.payment;
  const form = useForm({
    resolver: zodResolver(createPostmarkSchema(check, today)),
    defaultValues: { postmarkDate },
  });

  return (
    <FormSheet
      title={t('payments.lateFee.postmarkTitle')}
      subtitle={t('payments.lateFee.postmarkMessage')}
      form={form}
      onSave={(values) => updateRecord('payments', id, values)}
      onClose={onClose}
    >
      <DateTimeField
        control={form.control}
        name="postmarkDate"
        mode="date"
        label={t('payments.lateFee.postmark')}
        initialPickerValue={receivedDate}
        isClearable
      />
    </FormSheet>
  );
}
