import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuthPrompt } from './AuthPrompt';
import { EmailField } from './fields/EmailField';
import { PasswordField } from './fields/PasswordField';
import { StoredReferralCodeField } from './fields/StoredReferralCodeField';
import { AuthScreen } from './frame/AuthScreen';
import { ProviderButtons } from './ProviderButtons';
import { SignedOutBanner } from './SignedOutBanner';
import { signInSchema } from '../../common/account/authSchemas';
import { FailureBanner } from '../../common/account/FailureBanner';
import { LegalLinks } from '../../common/account/LegalLinks';
import { useAuthRequest } from '../../common/account/useAuthRequest';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { useClient } from '../../hooks/useClient';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';

export function SignInScreen() {
  const { t } = useTranslation();
  const { auth } = useClient();
  const signedOutAccounts = useSession((session) => session.signedOutAccounts);
  const lastEmail = signedOutAccounts[0]?.email ?? '';
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: lastEmail, password: '', referralCode: '' },
  });
  const request = useAuthRequest(form);
  const submitForm = () => request.sendRequest('submit', form.handleSubmit(auth.signIn));

  function clearEmail(email) {
    if (form.getValues('email') === email) {
      form.setValue('email', '');
    }
  }

  function navigateWithEmail(pathname) {
    router.navigate({ pathname, params: { email: form.getValues('email') } });
  }

  return (
    <AuthScreen
      hasFullHeader={signedOutAccounts.length === 0}
      title={t(`auth.signIn.${lastEmail ? 'returningTitle' : 'title'}`)}
    >
      {signedOutAccounts.map((account) => (
        <SignedOutBanner
          key={account.userId}
          account={account}
          onRemoved={() => clearEmail(account.email)}
        />
      ))}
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
      <ProviderButtons form={form} request={request}>
        <StoredReferralCodeField form={form} isCollapsible />
      </ProviderButtons>
      <AuthPrompt
        question={t('auth.signIn.signUpQuestion')}
        actionLabel={t('auth.signIn.signUpAction')}
        onAction={() => navigateWithEmail('/sign-up')}
      />
      <LegalLinks style={styles.legalLinks} />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md },
  legalLinks: { marginVertical: -spacing.md },
});
