import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthPrompt } from './AuthPrompt';
import { CodeField } from './fields/CodeField';
import { AuthScreen } from './frame/AuthScreen';
import { ResendCodeButton } from './ResendCodeButton';
import { SendCodeForm } from './SendCodeForm';
import { codeFormSchema } from '../../common/account/authSchemas';
import { FailureBanner } from '../../common/account/FailureBanner';
import { useAccountRefresh } from '../../common/account/useAccountRefresh';
import { useAuthRequest } from '../../common/account/useAuthRequest';
import { useSignOut } from '../../common/account/useSignOut';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { useToast } from '../../components/overlay/ToastProvider';
import { TextButton } from '../../components/TextButton';
import { useClient } from '../../hooks/useClient';
import { useSession } from '../../hooks/useSession';

export function VerifyScreen() {
  const { t } = useTranslation();
  const { auth } = useClient();
  const { email, authProvider } = useSession((session) => session.account);
  const [isChangingEmail, setIsChangingEmail] = useState(false);
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const request = useAuthRequest(form);
  const signOut = useSignOut();
  // The address may have been verified on another device since this session was stored.
  useAccountRefresh();

  const verifyCode = ({ code }) => auth.verifyEmail({ email, code });
  const submitForm = () => request.sendRequest('submit', form.handleSubmit(verifyCode));

  return (
    <AuthScreen
      badge={<Badge tone="primary" icon="mail-unread-outline" label={t('auth.verify.badge')} />}
      title={t('auth.verify.title')}
      message={t('auth.verify.message')}
      email={email}
    >
      <CodeField
        control={form.control}
        action={<ResendCodeButton form={form} request={request} onResend={auth.resendCode} />}
        onComplete={submitForm}
      />
      <FailureBanner failure={request.failure} />
      <Button
        label={t('auth.verify.action')}
        isLoading={request.pendingName === 'submit'}
        onPress={submitForm}
      />
      <View>
        {authProvider === 'email' && (
          <AuthPrompt
            question={t('auth.changeEmail.question')}
            actionLabel={t('auth.changeEmail.title')}
            onAction={() => setIsChangingEmail(true)}
          />
        )}
        <TextButton color="onSurfaceVariant" label={t('auth.verify.signOut')} onPress={signOut} />
      </View>
      {isChangingEmail && (
        <ChangeEmailSheet
          currentEmail={email}
          onChanged={() => form.reset()}
          onClose={() => setIsChangingEmail(false)}
        />
      )}
    </AuthScreen>
  );
}

function ChangeEmailSheet({ currentEmail, onChanged, onClose }) {
  const { t } = useTranslation();
  const { auth } = useClient();
  const showToast = useToast();

  async function changeEmail({ email }) {
    await auth.changeEmail({ email });
    showToast(t('auth.code.resent'));
    onChanged();
    onClose();
  }

  return (
    <Sheet
      title={t('auth.changeEmail.title')}
      subtitle={t('auth.changeEmail.message')}
      onClose={onClose}
    >
      <SendCodeForm initialEmail={currentEmail} onSubmit={changeEmail} />
    </Sheet>
  );
}
