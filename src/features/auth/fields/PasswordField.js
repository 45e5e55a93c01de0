import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '../../../common/account/authSchemas';
import { InputButton } from '../../../components/form/InputButton';
import { TextField } from '../../../components/form/TextField';

/** @param {{ isNew?: boolean }} props `isNew` shows the minimum length and enables suggestions. */
export function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      name="password"
      label={t('auth.fields.password')}
      hint={isNew ? t('auth.fields.passwordHint', { minLength: MIN_PASSWORD_LENGTH }) : null}
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      trailing={
        <InputButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('auth.fields.hidePassword') : t('auth.fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
