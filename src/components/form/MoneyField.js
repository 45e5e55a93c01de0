import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

/** A `TextField` for dollars. The form holds the typed text; `createMoneySchema` parses it. */
export function MoneyField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      prefix={t('common.currencySymbol')}
      placeholder={t('common.amountPlaceholder')}
      inputMode="decimal"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
