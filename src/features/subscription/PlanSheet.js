import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanCheckout } from './PlanCheckout';
import { ProFeatureList } from './ProFeatureList';
import { useCheckout } from './useCheckout';
import { useMembership } from './useMembership';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { goBack } from '../../components/layout/goBack';
import { Sheet } from '../../components/overlay/Sheet';
import { TextButton } from '../../components/TextButton';

/** The content of the `/plans` route, which is a transparent modal. */
export function PlanSheet() {
  const { t } = useTranslation();
  const { state, renewingPlanId, textValues } = useMembership();
  const checkout = useCheckout();
  // A subscriber sees the plans only after "Change plan", and until another plan replaces this one.
  const [outgoingPlanId, setOutgoingPlanId] = useState(null);
  const keepsPlan = renewingPlanId !== null && renewingPlanId !== outgoingPlanId;
  const getStateText = (key) => t(`subscription.states.${state}.${key}`, textValues);

  if (checkout.hasSucceeded || keepsPlan || state === 'lifetime') {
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
        <Button label={t('common.done')} onPress={goBack} />
        {keepsPlan && !checkout.hasSucceeded && (
          <View>
            <AppText variant="caption" color="onSurfaceVariant" align="center">
              {t('subscription.cancellation')}
            </AppText>
            <TextButton
              label={t('subscription.changePlan')}
              onPress={() => setOutgoingPlanId(renewingPlanId)}
            />
          </View>
        )}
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
      <PlanCheckout checkout={checkout} renewingPlanId={renewingPlanId} />
    </Sheet>
  );
}
