import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CurrentPlan } from './CurrentPlan';
import { PendingPurchase } from './PendingPurchase';
import { PlanCheckout } from './PlanCheckout';
import { ProFeatureList } from './ProFeatureList';
import { useCheckout } from './useCheckout';
import { useMembership } from './useMembership';
import { usePendingPurchase } from './usePendingPurchase';
import { goBack } from '../../components/layout/goBack';
import { Sheet } from '../../components/overlay/Sheet';
import { LegalLinks } from '../../shared/account/LegalLinks';
import { useAccountRefresh } from '../../shared/account/useAccountRefresh';
import { spacing } from '../../theme';

const SUBSCRIBER_STATES = ['active', 'renewal_pending'];

/** The content of the `/plans` route, which is a transparent modal. */
export function PlanSheet() {
  const { t } = useTranslation();
  const { state, renewingPlanId, textValues } = useMembership();
  const { pendingPlanId } = usePendingPurchase();
  const checkout = useCheckout();
  // A subscriber sees the plans only after "Change plan", and until another plan replaces this one.
  const [outgoingPlanId, setOutgoingPlanId] = useState(null);
  const currentPlanId = SUBSCRIBER_STATES.includes(state) ? renewingPlanId : null;
  const keepsPlan = currentPlanId !== null && currentPlanId !== outgoingPlanId;
  useAccountRefresh();

  if (pendingPlanId && checkout.status !== 'purchasing') {
    return (
      <Sheet title={t('subscription.pending.title')} onClose={goBack}>
        <PendingPurchase />
      </Sheet>
    );
  }
  if (checkout.hasSucceeded || keepsPlan || state === 'lifetime') {
    const canChangePlan = keepsPlan && !checkout.hasSucceeded;
    return (
      <Sheet
        title={t('subscription.success.title')}
        subtitle={t('subscription.success.message')}
        onClose={goBack}
      >
        <ProFeatureList />
        <CurrentPlan onChangePlan={canChangePlan ? () => setOutgoingPlanId(currentPlanId) : null} />
        <LegalLinks style={styles.legalLinks} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t([`subscription.states.${state}.offerTitle`, 'subscription.offerTitle'])}
      subtitle={t(`subscription.states.${state}.offer`, textValues)}
      onClose={goBack}
    >
      <ProFeatureList />
      <PlanCheckout checkout={checkout} currentPlanId={currentPlanId} />
      <LegalLinks style={styles.legalLinks} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  legalLinks: { marginVertical: -spacing.md },
});
