import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRecordForm } from '../../../common/forms/useRecordForm';
import { createTextSchema } from '../../../components/form/fieldSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { getInvoiceNumber } from '../../../domain/payments/invoices';
import { useStore } from '../../../hooks/useStore';
import { i18n } from '../../../i18n';
import { selectDays, selectProfile } from '../../../store/selectors';

const senderSchema = z.object({
  displayName: createTextSchema({ requiredMessage: i18n.t('common.validation.nameRequired') }),
  invoiceDetails: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
});

/** The number and terms of an ExpectedCheck's invoice, and the actor's details that it prints. */
export function InvoiceCard({ check }) {
  const { t } = useTranslation();
  const profile = useStore(selectProfile);
  const number = getInvoiceNumber(check.days, useStore(selectDays));
  const [isEditing, setIsEditing] = useState(false);
  const { displayName, invoiceDetails } = profile;
  const isComplete = displayName !== '' && invoiceDetails !== '';

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="document-text-outline" tone="info" />}
          title={t('payments.invoice.title', { number })}
          subtitle={t('payments.invoice.netDays', { netDays: check.production.invoiceNetDays })}
        />
        <ListRow
          leading={<IconCircle icon="person-outline" tone="primary" />}
          title={
            isComplete
              ? t('payments.invoice.sender.from', { name: displayName })
              : t('payments.invoice.sender.add')
          }
          subtitle={
            isComplete ? invoiceDetails.split('\n')[0] : t('payments.invoice.sender.summary')
          }
          hasChevron
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && <SenderSheet profile={profile} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function SenderSheet({ profile, onClose }) {
  const { t } = useTranslation();
  const { form, saveEdit } = useRecordForm('profiles', profile, {
    schema: senderSchema,
    getValues: ({ displayName, invoiceDetails }) => ({ displayName, invoiceDetails }),
  });
  return (
    <FormSheet
      title={t('payments.invoice.sender.title')}
      subtitle={t('payments.invoice.sender.subtitle')}
      form={form}
      onSave={saveEdit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('payments.invoice.sender.name')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField
        control={form.control}
        name="invoiceDetails"
        label={t('payments.invoice.sender.details')}
        hint={t('payments.invoice.sender.detailsHint')}
        multiline
      />
    </FormSheet>
  );
}
