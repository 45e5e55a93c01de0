import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeField } from './fields/CodeField';
import { PasswordField } from './fields/PasswordField';
import { ResendCodeButton } from './ResendCodeButton';
import { newPasswordSchema } from '../../common/account/authSchemas';
import { FailureBanner } from '../../common/account/FailureBanner';
import { useAuthRequest } from '../../common/account/useAuthRequest';
import { Button } from '../../components/Button';
import { useToast } from '../../components/overlay/ToastProvider';
import { useClient } from '../../hooks/useClient';

export function NewPasswordForm({ email, resetToken, onResend }) {
  const { t } = useTranslation();
  const { auth } = useClient();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { code: '', password: '' },
  });
  const request = useAuthRequest(form);

  async function savePassword({ code, password }) {
    await auth.confirmPasswordReset({ resetToken, email, code, password });
    showToast(t('auth.reset.done'));
  }

  const submitForm = () => request.sendRequest('submit', form.handleSubmit(savePassword));

  return (
    <>
      <CodeField
        control={form.control}
        action={<ResendCodeButton form={form} request={request} onResend={onResend} />}
        onComplete={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={form.control}
        label={t('auth.fields.newPassword')}
        onSubmitEditing={submitForm}
      />
      <FailureBanner failure={request.failure} />
      <Button
        label={t('auth.reset.action')}
        isLoading={request.pendingName === 'submit'}
        onPress={submitForm}
      />
    </>
  );
}
