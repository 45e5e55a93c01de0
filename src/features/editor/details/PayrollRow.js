import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldsRow } from './FieldsRow';
import { describeInvoiceTerms } from '../../../common/productions/describeProduction';
import { ProductionDetailFields } from '../../../common/productions/ProductionDetailFields';
import { TextField } from '../../../components/form/TextField';
import { useStore } from '../../../hooks/useStore';
import { joinDetails } from '../../../i18n/joinDetails';
import { selectProductionShoots } from '../../../store/selectors';

const NET_DAYS_FIELD_NAME = 'production.invoiceNetDays';
const FIELD_NAMES = ['production.payrollCompany', 'notes', 'production.studio', 'production.year'];

export function PayrollRow({ form, autofill, shoot }) {
  const { t } = useTranslation();
  const { control } = form;
  const [payrollCompany, notes, studio, year] = useWatch({ control, name: FIELD_NAMES }).map(
    (text) => text.trim(),
  );
  const invoiceNetDays = useWatch({ control, name: NET_DAYS_FIELD_NAME });

  return (
    <FieldsRow
      form={form}
      fieldNames={[...FIELD_NAMES, NET_DAYS_FIELD_NAME]}
      icon="business-outline"
      title={t('editor.details.title')}
      summary={
        joinDetails([describeInvoiceTerms(invoiceNetDays), payrollCompany, notes]) ||
        joinDetails([studio, year])
      }
    >
      <PayrollFields control={control} autofill={autofill} shoot={shoot} />
    </FieldsRow>
  );
}

function PayrollFields({ control, autofill, shoot }) {
  const { t } = useTranslation();
  const { production } = autofill;
  const hasOtherDays = useStore((state) =>
    selectProductionShoots(state, production?.id).some(({ id }) => id !== shoot.id),
  );
  const payrollHint = hasOtherDays
    ? t('editor.production.sharedPayrollHint', { title: production.title })
    : null;

  return (
    <>
      <ProductionDetailFields
        control={control}
        payrollHint={payrollHint}
        onChange={autofill.recordEntry}
      />
      <TextField
        control={control}
        name="notes"
        label={t('editor.details.notes')}
        placeholder={t('editor.details.notesPlaceholder')}
        multiline
      />
    </>
  );
}
