import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/form/TextField';

export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.fields.email')}
      placeholder={t('auth.fields.emailPlaceholder')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS offers and saves passwords only beside a username field.
      textContentType="username"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
