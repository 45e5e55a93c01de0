import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zAttachmentKind } from '../../../api/schemas';
import { KindField } from '../../../common/files/KindField';
import { createTextSchema } from '../../../components/form/fieldSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { pickChangedFields } from '../../../domain/collections';
import { isPdf } from '../../../domain/files';
import { useActions } from '../../../hooks/useActions';
import { i18n } from '../../../i18n';

const fileSchema = z.object({
  name: createTextSchema({ requiredMessage: i18n.t('common.validation.nameRequired') }),
  kind: zAttachmentKind,
});

export function EditFileSheet({ attachment, onClose }) {
  const { id, name, kind } = attachment;
  const { t } = useTranslation();
  const { updateRecord } = useActions();
  const [initialValues] = useState({ name, kind });
  const form = useForm({ resolver: zodResolver(fileSchema), defaultValues: initialValues });

  return (
    <FormSheet
      title={t('files.detail.editTitle')}
      form={form}
      onSave={(values) => updateRecord('attachments', id, pickChangedFields(values, initialValues))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('files.detail.name')}
        autoComplete="off"
        selectTextOnFocus
      />
      <KindField control={form.control} isDocument={isPdf(attachment)} />
    </FormSheet>
  );
}
