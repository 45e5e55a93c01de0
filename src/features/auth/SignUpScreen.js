import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthPrompt } from './AuthPrompt';
import { referralCodeSchema, signUpSchema } from './authSchemas';
import { FailureBanner } from './FailureBanner';
import { EmailField } from './fields/EmailField';
import { PasswordField } from './fields/PasswordField';
import { AuthScreen } from './frame/AuthScreen';
import { ProviderButtons } from './ProviderButtons';
import { returnToSignIn } from './returnToSignIn';
import { useAuthRequest } from './useAuthRequest';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useClient } from '../../hooks/useClient';

export function SignUpScreen({ initialEmail = '' }) {
  const { t } = useTranslation();
  const { auth } = useClient();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: initialEmail, password: '', referralCode: '' },
  });
  const request = useAuthRequest(form);
  const submitForm = () => request.sendRequest('submit', form.handleSubmit(auth.signUp));

  return (
    <AuthScreen
      title={t('auth.signUp.title')}
      message={t('auth.signUp.message')}
      onBack={returnToSignIn}
    >
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('referralCode')}
      />
      <TextField
        control={form.control}
        name="referralCode"
        label={t('auth.fields.referralCode')}
        placeholder={t('auth.fields.referralCodePlaceholder')}
        icon="gift-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
      />
      <FailureBanner failure={request.failure} />
      <Button
        label={t('auth.signUp.action')}
        isLoading={request.pendingName === 'submit'}
        onPress={submitForm}
      />
      <ProviderButtons
        request={request}
        getReferralCode={() => referralCodeSchema.parse(form.getValues('referralCode'))}
      />
      <AuthPrompt
        question={t('auth.signUp.signInQuestion')}
        actionLabel={t('auth.signIn.action')}
        onAction={returnToSignIn}
      />
    </AuthScreen>
  );
}
