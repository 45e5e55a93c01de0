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

/** Shown instead of the plans after a checkout, until the server reports the purchase. */
export function PendingPurchase() {
  const { t } = useTranslation();
  const { billing } = useClient();
  const { pendingPlanId, clearCheckout } = usePendingPurchase();
  const saveChange = useSave();
  const request = useAuthRequest();
  const [hasRefreshed, setHasRefreshed] = useState(false);
  const planName = t(`subscription.planNames.${pendingPlanId}`);

  async function refreshStatus() {
    await billing.getStatus();
    setHasRefreshed(true);
  }

  return (
    <>
      <AppText color="onSurfaceVariant">{t('subscription.pending.message', { planName })}</AppText>
      {hasRefreshed && !request.failure && (
        <Banner icon="time-outline" message={t('subscription.pending.unchanged')} />
      )}
      <FailureBanner failure={request.failure} />
      <Button
        label={t('subscription.pending.check')}
        isLoading={request.pendingName === 'check'}
        onPress={() => request.sendRequest('check', refreshStatus)}
      />
      <Button
        variant="secondary"
        label={t('subscription.pending.abandon')}
        onPress={() => saveChange(clearCheckout)}
      />
    </>
  );
}
