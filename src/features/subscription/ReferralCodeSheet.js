import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { referralCodeSchema } from '../../common/account/authSchemas';
import { FailureBanner } from '../../common/account/FailureBanner';
import { ReferralCodeField } from '../../common/account/ReferralCodeField';
import { useAuthRequest } from '../../common/account/useAuthRequest';
import { Button } from '../../components/Button';
import { createTextSchema } from '../../components/form/fieldSchemas';
import { Sheet } from '../../components/overlay/Sheet';
import { useToast } from '../../components/overlay/ToastProvider';
import { useClient } from '../../hooks/useClient';
import { i18n } from '../../i18n';

const formSchema = z.object({
  referralCode: referralCodeSchema.pipe(
    createTextSchema({ requiredMessage: i18n.t('subscription.enterCode.required') }),
  ),
});

/** Applies a referral code after sign-up. The server accepts one until the first purchase. */
export function ReferralCodeSheet({ onClose }) {
  const { t } = useTranslation();
  const { auth } = useClient();
  const showToast = useToast();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { referralCode: '' } });
  const request = useAuthRequest(form);

  async function applyCode(values) {
    await auth.applyReferralCode(values);
    showToast(t('subscription.enterCode.done'));
    onClose();
  }

  const submitForm = () => request.sendRequest('submit', form.handleSubmit(applyCode));

  return (
    <Sheet
      title={t('subscription.enterCode.title')}
      subtitle={t('subscription.enterCode.message')}
      onClose={onClose}
    >
      <ReferralCodeField
        control={form.control}
        label={t('subscription.enterCode.label')}
        onSubmitEditing={submitForm}
      />
      <FailureBanner failure={request.failure} />
      <Button
        label={t('subscription.enterCode.action')}
        isLoading={request.pendingName === 'submit'}
        onPress={submitForm}
      />
    </Sheet>
  );
}
