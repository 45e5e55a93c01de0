import { useTranslation } from 'react-i18next';

import { MoneyField } from '../../components/form/MoneyField';
import { TextField } from '../../components/form/TextField';

export function NameAndAmountFields({ control, namePlaceholder }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="label"
        label={t('pay.lineEditor.name')}
        placeholder={namePlaceholder}
        autoComplete="off"
      />
      <MoneyField control={control} name="amountCents" label={t('pay.lineEditor.amount')} />
    </>
  );
}
