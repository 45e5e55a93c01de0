import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CancelRenewalBanner } from './CancelRenewalBanner';
import { PendingPurchase } from './PendingPurchase';
import { PlanCheckout } from './PlanCheckout';
import { useCheckout } from './useCheckout';
import { useMembership } from './useMembership';
import { usePendingPurchase } from './usePendingPurchase';
import { LegalLinks } from '../../common/account/LegalLinks';
import { useAccountRefresh } from '../../common/account/useAccountRefresh';
import { AppText, Caption } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { goBack } from '../../components/layout/goBack';
import { Sheet } from '../../components/overlay/Sheet';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme';

const PRO_FEATURES = ['planning', 'zoneMap', 'spreadsheets', 'calendar'];

/** The content of the `/plans` route, which is a transparent modal. */
export function PlanSheet() {
  const { t } = useTranslation();
  const { state, renewingPlanId, hasRenewalProblem, textValues } = useMembership();
  const { pendingPlanId } = usePendingPurchase();
  const checkout = useCheckout();
  // A subscriber sees the plans only after "Change plan", and until the plan or its state changes.
  const [replacedPlan, setReplacedPlan] = useState(null);
  const isChangingPlan = replacedPlan?.id === renewingPlanId && replacedPlan.state === state;
  const showsCurrentPlan = renewingPlanId !== null && !isChangingPlan;
  const showPlans = () => setReplacedPlan({ id: renewingPlanId, state });
  const getStateText = (key) => t(`subscription.states.${state}.${key}`, textValues);
  useAccountRefresh();

  if (pendingPlanId && checkout.status !== 'purchasing') {
    return (
      <Sheet title={t('subscription.pending.title')} onClose={goBack}>
        <PendingPurchase />
      </Sheet>
    );
  }
  if (showsCurrentPlan && hasRenewalProblem) {
    return (
      <Sheet title={getStateText('problem')} onClose={goBack}>
        <AppText color="onSurfaceVariant">{getStateText('offer')}</AppText>
        <SubscriberActions onChangePlan={showPlans} />
      </Sheet>
    );
  }
  if (checkout.hasSucceeded || showsCurrentPlan || state === 'lifetime') {
    const canChangePlan = !checkout.hasSucceeded && state !== 'lifetime';
    return (
      <Sheet
        title={t('subscription.success.title')}
        subtitle={t('subscription.success.message')}
        onClose={goBack}
      >
        <ProFeatureList />
        <Banner
          tone="success"
          icon="star"
          title={getStateText('title')}
          message={getStateText('caption')}
        />
        {state === 'lifetime' && <CancelRenewalBanner />}
        <SubscriberActions onChangePlan={canChangePlan ? showPlans : null} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={renewingPlanId ? t('subscription.changePlan') : t('subscription.offerTitle')}
      subtitle={getStateText('offer')}
      onClose={goBack}
    >
      <ProFeatureList />
      <PlanCheckout checkout={checkout} currentPlanId={hasRenewalProblem ? null : renewingPlanId} />
      <LegalLinks style={styles.legalLinks} />
    </Sheet>
  );
}

function SubscriberActions({ onChangePlan }) {
  const { t } = useTranslation();
  return (
    <>
      <Button label={t('common.done')} onPress={goBack} />
      {onChangePlan && (
        <View>
          <Caption align="center">{t('subscription.cancellation')}</Caption>
          <TextButton label={t('subscription.changePlan')} onPress={onChangePlan} />
        </View>
      )}
      <LegalLinks style={styles.legalLinks} />
    </>
  );
}

function ProFeatureList() {
  const { t } = useTranslation();
  const { credits } = useServices();
  const features = credits ? [...PRO_FEATURES, 'credits'] : PRO_FEATURES;
  return (
    <View style={styles.featureList}>
      {features.map((feature) => (
        <View key={feature} style={styles.featureRow}>
          <Icon name="checkmark-circle" color="primary" />
          <AppText style={styles.featureLabel}>{t(`subscription.features.${feature}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legalLinks: { marginVertical: -spacing.md },
  featureList: { gap: spacing.sm, marginBottom: spacing.xs },
  featureRow: { flexDirection: 'row', gap: spacing.sm },
  featureLabel: { flex: 1 },
});
