import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zProfile } from '../../api/schemas';
import { createDecimalSchema } from '../../components/form/fieldSchemas';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useActions } from '../../hooks/useActions';
import { i18n } from '../../i18n';

const taxRateSchema = z.object({
  taxRatePct: createDecimalSchema(zProfile.shape.taxRatePct, i18n.t('profile.tax.invalid')),
});

export function TaxRateSheet({ taxRatePct, onClose }) {
  const { t } = useTranslation();
  const { updateProfile } = useActions();
  const form = useForm({
    resolver: zodResolver(taxRateSchema),
    defaultValues: { taxRatePct: String(taxRatePct) },
  });

  return (
    <FormSheet
      title={t('profile.tax.title')}
      subtitle={t('profile.tax.caption')}
      form={form}
      onSave={updateProfile}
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
