import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/form/TextField';

export function ReferralCodeField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      name="referralCode"
      label={t('auth.fields.referralCode')}
      placeholder={t('auth.fields.referralCodePlaceholder')}
      icon="gift-outline"
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
