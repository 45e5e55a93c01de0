import { useTranslation } from 'react-i18next';

import { PlanCheckout } from './PlanCheckout';
import { ProFeatureList } from './ProFeatureList';
import { useCheckout } from './useCheckout';
import { useMembership } from './useMembership';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { goBack } from '../../components/layout/goBack';
import { Sheet } from '../../components/overlay/Sheet';

/** The content of the `/plans` route, which is a transparent modal. */
export function PlanSheet() {
  const { t } = useTranslation();
  const { state, renewingPlanId, textValues } = useMembership();
  const checkout = useCheckout(renewingPlanId);
  const getStateText = (key) => t(`subscription.states.${state}.${key}`, textValues);

  if (checkout.hasSucceeded || state === 'lifetime') {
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
        <Button label={t('subscription.success.action')} onPress={goBack} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={renewingPlanId ? t('subscription.changeTitle') : t('subscription.offerTitle')}
      subtitle={getStateText('offer')}
      onClose={goBack}
    >
      <ProFeatureList />
      <PlanCheckout checkout={checkout} renewingPlanId={renewingPlanId} />
    </Sheet>
  );
}
