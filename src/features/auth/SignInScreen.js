import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuthPrompt } from './AuthPrompt';
import { signInSchema } from './authSchemas';
import { FailureBanner } from './FailureBanner';
import { EmailField } from './fields/EmailField';
import { PasswordField } from './fields/PasswordField';
import { AuthScreen } from './frame/AuthScreen';
import { ProviderButtons } from './ProviderButtons';
import { useAuthRequest } from './useAuthRequest';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { useClient } from '../../hooks/useClient';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';

function selectExpiredEmail({ hasSessionExpired, account }) {
  return hasSessionExpired ? account.email : '';
}

export function SignInScreen() {
  const { t } = useTranslation();
  const { auth } = useClient();
  const expiredEmail = useSession(selectExpiredEmail);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredEmail, password: '' },
  });
  const request = useAuthRequest(form);
  const submitForm = () => request.sendRequest('submit', form.handleSubmit(auth.signIn));

  function navigateWithEmail(pathname) {
    router.navigate({ pathname, params: { email: form.getValues('email') } });
  }

  return (
    <AuthScreen hasFullHeader title={t(`auth.signIn.${expiredEmail ? 'returningTitle' : 'title'}`)}>
      {expiredEmail ? (
        <Banner title={t('auth.signIn.expiredTitle')} message={t('auth.signIn.expiredMessage')} />
      ) : null}
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} onSubmitEditing={submitForm} />
      <TextButton
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigateWithEmail('/forgot-password')}
        style={styles.forgotPassword}
      />
      <FailureBanner failure={request.failure} />
      <Button
        label={t('auth.signIn.action')}
        isLoading={request.pendingName === 'submit'}
        onPress={submitForm}
      />
      <ProviderButtons request={request} />
      <AuthPrompt
        question={t('auth.signIn.signUpQuestion')}
        actionLabel={t('auth.signIn.signUpAction')}
        onAction={() => navigateWithEmail('/sign-up')}
      />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
