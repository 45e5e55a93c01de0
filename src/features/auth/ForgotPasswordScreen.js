import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthPrompt } from './AuthPrompt';
import { AuthScreen } from './frame/AuthScreen';
import { NewPasswordForm } from './NewPasswordForm';
import { returnToSignIn } from './returnToSignIn';
import { SendCodeForm } from './SendCodeForm';
import { useClient } from '../../hooks/useClient';

/** Both steps share one route, so the reset token never appears in a URL. */
export function ForgotPasswordScreen({ initialEmail = '' }) {
  const { t } = useTranslation();
  const { auth } = useClient();
  const [email, setEmail] = useState(initialEmail);
  const [resetToken, setResetToken] = useState(null);

  async function requestCode(values) {
    const response = await auth.requestPasswordReset(values);
    setEmail(values.email);
    setResetToken(response.resetToken);
  }

  if (!resetToken) {
    return (
      <AuthScreen
        title={t('auth.reset.requestTitle')}
        message={t('auth.reset.requestMessage')}
        onBack={returnToSignIn}
      >
        <SendCodeForm initialEmail={email} onSubmit={requestCode} />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen
      title={t('auth.reset.confirmTitle')}
      message={t('auth.reset.confirmMessage')}
      email={email}
      onBack={returnToSignIn}
    >
      <NewPasswordForm
        email={email}
        resetToken={resetToken}
        onResend={() => requestCode({ email })}
      />
      <AuthPrompt
        question={t('auth.changeEmail.question')}
        actionLabel={t('auth.changeEmail.title')}
        onAction={() => setResetToken(null)}
      />
    </AuthScreen>
  );
}
