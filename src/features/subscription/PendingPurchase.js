import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingPurchase } from './usePendingPurchase';
import { FailureBanner } from '../../common/account/FailureBanner';
import { useAuthRequest } from '../../common/account/useAuthRequest';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useSave } from '../../components/overlay/useSave';
import { useClient } from '../../hooks/useClient';

/** Replaces the plans after a checkout whose payment, if there was one, the server has not seen. */
export function PendingPurchase() {
  const { t } = useTranslation();
  const { billing } = useClient();
  const { pendingPlanId, clearCheckout } = usePendingPurchase();
  const saveChange = useSave();
  const request = useAuthRequest();
  const [hasChecked, setHasChecked] = useState(false);
  const planName = t(`subscription.planNames.${pendingPlanId}`);

  async function checkStatus() {
    await billing.getStatus();
    setHasChecked(true);
  }

  return (
    <>
      <AppText color="onSurfaceVariant">{t('subscription.pending.message', { planName })}</AppText>
      {hasChecked && !request.failure && (
        <Banner icon="time-outline" message={t('subscription.pending.unchanged')} />
      )}
      <FailureBanner failure={request.failure} />
      <Button
        label={t('subscription.pending.check')}
        isLoading={request.pendingName === 'check'}
        onPress={() => request.sendRequest('check', checkStatus)}
      />
      <Button
        variant="secondary"
        label={t('subscription.pending.abandon')}
        onPress={() => saveChange(clearCheckout)}
      />
    </>
  );
}
