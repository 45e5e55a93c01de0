import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CancelRenewalBanner } from './CancelRenewalBanner';
import { useMembership } from './useMembership';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { goBack } from '../../components/layout/goBack';
import { TextButton } from '../../components/TextButton';

export function CurrentPlan({ onChangePlan }) {
  const { t } = useTranslation();
  const { state, textValues } = useMembership();
  return (
    <>
      <Banner
        tone="success"
        icon="star"
        title={t(`subscription.states.${state}.title`, textValues)}
        message={t(`subscription.states.${state}.caption`, textValues)}
      />
      {state === 'lifetime' && <CancelRenewalBanner />}
      <Button label={t('common.done')} onPress={goBack} />
      {onChangePlan && (
        <View>
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {t('subscription.cancellation')}
          </AppText>
          <TextButton label={t('subscription.changePlan')} onPress={onChangePlan} />
        </View>
      )}
    </>
  );
}
