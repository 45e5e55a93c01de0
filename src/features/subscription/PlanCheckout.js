import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CancelRenewalBanner } from './CancelRenewalBanner';
import { PlanOption } from './PlanOption';
import { PlansPlaceholder } from './PlansPlaceholder';
import { ReferralCodeSheet } from './ReferralCodeSheet';
import { Caption } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { rankPlans } from '../../domain/account/plans';
import { useClient } from '../../hooks/useClient';
import { useRequest } from '../../hooks/useRequest';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';

const NOTICE_STYLES = {
  failed: { tone: 'error', icon: 'alert-circle' },
  unreachable: { tone: 'error', icon: 'cloud-offline-outline' },
  unavailable: { tone: 'info' },
  not_found: { tone: 'info' },
};

/** @param {{ checkout: object, currentPlanId: ?string }} props `checkout` is from `useCheckout`. */
export function PlanCheckout({ checkout, currentPlanId }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { billing } = useClient();
  const isOnline = useSession((session) => session.isOnline);
  const request = useRequest(() => billing.getPlans(), { isEnabled: isOnline });
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const canEnterCode = useSession((session) => session.account.referral.canEnterCode);
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  if (request.status !== 'ready') {
    return (
      <PlansPlaceholder
        status={isOnline ? request.status : 'offline'}
        onRetry={request.retryRequest}
      />
    );
  }

  const catalog = request.response;
  const plans = rankPlans(catalog.plans);
  const offeredPlans = plans.filter((plan) => plan.id !== currentPlanId);
  const selectedPlan = offeredPlans.find((plan) => plan.id === selectedPlanId) ?? offeredPlans[0];
  const planName = t(`subscription.planNames.${selectedPlan.id}`);
  const notice =
    checkout.status === 'idle' && !catalog.canPurchase ? 'unavailable' : checkout.status;
  const isPurchasing = checkout.status === 'purchasing';

  function selectPlan(planId) {
    haptics.signalSelection();
    setSelectedPlanId(planId);
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('subscription.plansLabel')} style={styles.options}>
        {plans.map((plan, index) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isBestValue={index === 0}
            isCurrent={plan.id === currentPlanId}
            isSelected={plan.id === selectedPlan.id}
            isDisabled={checkout.isBusy}
            onPress={() => selectPlan(plan.id)}
          />
        ))}
      </View>
      {selectedPlan.id === 'lifetime' && <CancelRenewalBanner />}
      {notice in NOTICE_STYLES && (
        <Banner {...NOTICE_STYLES[notice]} message={t(`subscription.notices.${notice}`)} />
      )}
      <Button
        label={
          isPurchasing ? t('subscription.purchasing') : t('subscription.purchase', { planName })
        }
        isLoading={isPurchasing}
        isDisabled={checkout.isBusy || !catalog.canPurchase}
        onPress={() => checkout.purchasePlan(selectedPlan.id)}
      />
      <View>
        <Caption align="center">
          {t('subscription.renewal', { count: selectedPlan.months ?? 0 })}
        </Caption>
        <View style={styles.links}>
          <TextButton
            label={
              checkout.status === 'restoring'
                ? t('subscription.restoring')
                : t('subscription.restore')
            }
            isDisabled={checkout.isBusy}
            onPress={checkout.restorePurchases}
          />
          {canEnterCode && (
            <TextButton
              label={t('auth.fields.referralCodePrompt')}
              isDisabled={checkout.isBusy}
              onPress={() => setIsEnteringCode(true)}
            />
          )}
        </View>
      </View>
      {isEnteringCode && <ReferralCodeSheet onClose={() => setIsEnteringCode(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});
