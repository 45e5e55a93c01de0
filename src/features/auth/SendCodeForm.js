import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from './fields/EmailField';
import { emailFormSchema } from '../../common/account/authSchemas';
import { FailureBanner } from '../../common/account/FailureBanner';
import { useAuthRequest } from '../../common/account/useAuthRequest';
import { Button } from '../../components/Button';

/**
 * Asks for the address to which a code is sent.
 * @param {{ onSubmit: (values: { email: string }) => Promise<unknown> }} props
 */
export function SendCodeForm({ initialEmail, onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const request = useAuthRequest(form);
  const submitForm = () => request.sendRequest('submit', form.handleSubmit(onSubmit));

  return (
    <>
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={submitForm} />
      <FailureBanner failure={request.failure} />
      <Button
        label={t('auth.code.send')}
        isLoading={request.pendingName === 'submit'}
        onPress={submitForm}
      />
    </>
  );
}
