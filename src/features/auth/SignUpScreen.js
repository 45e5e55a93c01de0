import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthPrompt } from './AuthPrompt';
import { EmailField } from './fields/EmailField';
import { PasswordField } from './fields/PasswordField';
import { StoredReferralCodeField } from './fields/StoredReferralCodeField';
import { AuthScreen } from './frame/AuthScreen';
import { ProviderButtons } from './ProviderButtons';
import { returnToSignIn } from './returnToSignIn';
import { signUpSchema } from '../../common/account/authSchemas';
import { FailureBanner } from '../../common/account/FailureBanner';
import { LegalLinks } from '../../common/account/LegalLinks';
import { useAuthRequest } from '../../common/account/useAuthRequest';
import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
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
      <StoredReferralCodeField form={form} />
      <FailureBanner failure={request.failure} />
      <Button
        label={t('auth.signUp.action')}
        isLoading={request.pendingName === 'submit'}
        onPress={submitForm}
      />
      <ProviderButtons form={form} request={request} />
      <AuthPrompt
        question={t('auth.signUp.signInQuestion')}
        actionLabel={t('auth.signIn.action')}
        onAction={returnToSignIn}
      />
      <View>
        <Caption align="center">{t('auth.signUp.agreement')}</Caption>
        <LegalLinks />
      </View>
    </AuthScreen>
  );
}
