import { useTranslation } from 'react-i18next';

import { zFollowUp, zFollowUpMethod, zFollowUpRecipient } from '../../../api/schemas';
import { useRecordForm } from '../../../common/forms/useRecordForm';
import { createPastDateSchema } from '../../../common/payments/dateSchemas';
import { ChipField } from '../../../components/form/ChipField';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { createTextSchema } from '../../../components/form/fieldSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useServices } from '../../../context/ServicesContext';
import { getDateInZone } from '../../../domain/dates';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { useActions } from '../../../hooks/useActions';
import { translateOptions } from '../../../i18n/translateOptions';

function createFollowUpSchema(today) {
  return zFollowUp.pick({ method: true, recipient: true }).extend({
    date: createPastDateSchema(today),
    note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
  });
}

/** Edits a saved `followUp`, or creates one from `{ shootId, method, recipient }`. */
export function FollowUpSheet({ followUp, today, ...sheetProps }) {
  const { t } = useTranslation();
  const { getTimeZone } = useServices();
  const { saveFollowUp } = useActions();
  const { form, buildEdit } = useRecordForm('followUps', followUp, {
    schema: createFollowUpSchema(today),
    getValues: ({ method, recipient, at, note = '' }) => ({
      method,
      recipient,
      date: at ? getDateInZone(Date.parse(at), getTimeZone()) : today,
      note,
    }),
  });
  const saveValues = (values) => saveFollowUp(buildEdit(values), getTimeZone());

  return (
    <FormSheet form={form} onSave={saveValues} {...sheetProps}>
      <ChipField
        control={form.control}
        name="method"
        label={t('payments.followUps.method')}
        options={translateOptions('payments.followUps.methods', zFollowUpMethod.options)}
      />
      <ChipField
        control={form.control}
        name="recipient"
        label={t('payments.followUps.recipient')}
        options={translateOptions('payments.followUps.recipients', zFollowUpRecipient.options)}
      />
      <DateTimeField
        control={form.control}
        name="date"
        mode="date"
        label={t('payments.followUps.date')}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('payments.followUps.note')}
        placeholder={t('payments.followUps.notePlaceholder')}
        multiline
      />
    </FormSheet>
  );
}
