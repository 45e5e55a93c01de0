import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zProfile } from '../../api/schemas';
import { useRecordForm } from '../../common/forms/useRecordForm';
import { createDecimalSchema } from '../../components/form/fieldSchemas';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { SheetRow } from '../../components/SheetRow';
import { COMMISSION_FIELDS } from '../../domain/earnings/commissions';
import { useStore } from '../../hooks/useStore';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { selectProfile } from '../../store/selectors';

const FIELD_ENTRIES = Object.entries(COMMISSION_FIELDS);

function mapFields(getValue) {
  return Object.fromEntries(
    Object.values(COMMISSION_FIELDS).map((field) => [field, getValue(field)]),
  );
}

// An empty field means no commission.
const ratesSchema = z.object(
  mapFields((field) =>
    z.preprocess(
      (text) => text.trim() || '0',
      createDecimalSchema(zProfile.shape[field], i18n.t('expenses.commissions.invalidPercent')),
    ),
  ),
);

/** Profile's row for the agent's and the manager's percentage. */
export function CommissionRatesRow() {
  const { t } = useTranslation();
  const profile = useStore(selectProfile);
  const summary = joinDetails(
    FIELD_ENTRIES.map(
      ([representative, field]) =>
        profile[field] > 0 &&
        t(`expenses.commissions.notes.${representative}`, { percent: profile[field] }),
    ),
  );
  return (
    <SheetRow
      icon="briefcase-outline"
      title={t('expenses.commissions.title')}
      subtitle={summary || t('expenses.commissions.notSet')}
      renderSheet={(closeSheet) => <CommissionRatesSheet profile={profile} onClose={closeSheet} />}
    />
  );
}

function CommissionRatesSheet({ profile, onClose }) {
  const { t } = useTranslation();
  const { form, saveEdit } = useRecordForm('profiles', profile, {
    schema: ratesSchema,
    getValues: () => mapFields((field) => String(profile[field])),
  });
  return (
    <FormSheet
      title={t('expenses.commissions.title')}
      subtitle={t('expenses.commissions.settingHint')}
      form={form}
      onSave={saveEdit}
      onClose={onClose}
    >
      {FIELD_ENTRIES.map(([representative, field]) => (
        <TextField
          key={field}
          control={form.control}
          name={field}
          label={t(`expenses.commissions.fields.${representative}`)}
          inputMode="decimal"
          selectTextOnFocus
        />
      ))}
    </FormSheet>
  );
}
