import { useTranslation } from 'react-i18next';

import { PLAN_OPTION_HEIGHT } from './PlanOption';
import { zPlanId } from '../../api/schemas';
import { Banner } from '../../components/Banner';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';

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
    <SkeletonGroup label={t('subscription.catalog.loading')}>
      {zPlanId.options.map((planId) => (
        <Skeleton key={planId} height={PLAN_OPTION_HEIGHT} />
      ))}
    </SkeletonGroup>
  );
}
