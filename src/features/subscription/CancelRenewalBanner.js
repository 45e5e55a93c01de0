import { useTranslation } from 'react-i18next';

import { useMembership } from './useMembership';
import { Banner } from '../../components/Banner';

/** Warns that Lifetime does not cancel the plan that still renews, if there is one. */
export function CancelRenewalBanner() {
  const { t } = useTranslation();
  const { renewingPlanId } = useMembership();
  if (!renewingPlanId) {
    return null;
  }
  const planName = t(`subscription.planNames.${renewingPlanId}`);
  return (
    <Banner
      tone="primary"
      icon="card-outline"
      title={t('subscription.cancelRenewal.title', { planName })}
      message={t('subscription.cancelRenewal.message')}
    />
  );
}
