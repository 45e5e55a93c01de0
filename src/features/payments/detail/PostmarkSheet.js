import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRecordForm } from '../../../common/forms/useRecordForm';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { FormSheet } from '../../../components/form/FormSheet';
import { formatShortDate } from '../../../domain/dateFormat';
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
  const { form, saveEdit } = useRecordForm('payments', check.payment, {
    schema: createPostmarkSchema(check, today),
    getValues: ({ postmarkDate }) => ({ postmarkDate }),
  });

  return (
    <FormSheet
      title={t('payments.lateFee.postmarkTitle')}
      subtitle={t('payments.lateFee.postmarkMessage')}
      form={form}
      onSave={saveEdit}
      onClose={onClose}
    >
      <DateTimeField
        control={form.control}
        name="postmarkDate"
        mode="date"
        label={t('payments.lateFee.postmark')}
        initialPickerValue={check.payment.receivedDate}
        isClearable
      />
    </FormSheet>
  );
}
