import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zProfile } from '../../api/schemas';
import { useRecordForm } from '../../common/forms/useRecordForm';
import { createDecimalSchema } from '../../components/form/fieldSchemas';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { i18n } from '../../i18n';

const taxRateSchema = z.object({
  taxRatePct: createDecimalSchema(zProfile.shape.taxRatePct, i18n.t('profile.tax.invalid')),
});

export function TaxRateSheet({ profile, onClose }) {
  const { t } = useTranslation();
  const { form, saveEdit } = useRecordForm('profiles', profile, {
    schema: taxRateSchema,
    getValues: ({ taxRatePct }) => ({ taxRatePct: String(taxRatePct) }),
  });

  return (
    <FormSheet
      title={t('profile.tax.title')}
      subtitle={t('profile.tax.caption')}
      form={form}
      onSave={saveEdit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="taxRatePct"
        label={t('profile.tax.label')}
        hint={t('profile.tax.hint')}
        inputMode="decimal"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
