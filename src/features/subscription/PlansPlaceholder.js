import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PLAN_OPTION_HEIGHT } from './PlanOption';
import { zPlanId } from '../../api/schemas';
import { Banner } from '../../components/Banner';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../theme';

/** @param {{ status: 'loading' | 'offline' | 'failed' }} props */
export function PlansPlaceholder({ status, onRetry }) {
  const { t } = useTranslation();
  if (status === 'offline') {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={t('common.unavailableOffline')}
        message={t('subscription.catalog.offline')}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Banner
        tone="error"
        icon="alert-circle"
        message={t('subscription.catalog.failed')}
        actions={[{ label: t('common.retry'), onPress: onRetry }]}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('subscription.catalog.loading')}
      style={styles.skeletons}
    >
      {zPlanId.options.map((planId) => (
        <Skeleton key={planId} height={PLAN_OPTION_HEIGHT} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.sm },
});
