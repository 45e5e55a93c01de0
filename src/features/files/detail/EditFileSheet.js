import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zAttachmentKind } from '../../../api/schemas';
import { KindField } from '../../../common/files/KindField';
import { useRecordForm } from '../../../common/forms/useRecordForm';
import { createTextSchema } from '../../../components/form/fieldSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { isPdf } from '../../../domain/files';
import { i18n } from '../../../i18n';

const fileSchema = z.object({
  name: createTextSchema({ requiredMessage: i18n.t('common.validation.nameRequired') }),
  kind: zAttachmentKind,
});

export function EditFileSheet({ attachment, onClose }) {
  const { t } = useTranslation();
  const { form, saveEdit } = useRecordForm('attachments', attachment, { schema: fileSchema });

  return (
    <FormSheet title={t('files.detail.editTitle')} form={form} onSave={saveEdit} onClose={onClose}>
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
