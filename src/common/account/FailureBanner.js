import { useTranslation } from 'react-i18next';

import { getErrorMessage } from './authErrors';
import { NETWORK_ERROR_CODE } from '../../api/ApiError';
import { Banner } from '../../components/Banner';
import { MINUTES_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/dates';
import { useClockValue } from '../../hooks/useClockValue';

/** Shows the `failure` of `useAuthRequest`: the time to wait after a 429, and otherwise Retry. */
export function FailureBanner({ failure }) {
  const { t } = useTranslation();
  if (!failure) {
    return null;
  }

  const { error, failedAt, retryRequest } = failure;
  const retryActions = [{ label: t('common.retry'), onPress: retryRequest }];
  if (error.code === 'rate_limited') {
    const retryAt = failedAt + error.retryAfterSeconds * MS_PER_SECOND;
    return <RateLimitBanner retryAt={retryAt} retryActions={retryActions} />;
  }
  return (
    <Banner
      tone="error"
      icon={error.code === NETWORK_ERROR_CODE ? 'cloud-offline-outline' : 'alert-circle'}
      message={getErrorMessage(error)}
      actions={retryActions}
    />
  );
}

function RateLimitBanner({ retryAt, retryActions }) {
  const { t } = useTranslation();
  const minutes = useClockValue(() => Math.ceil((retryAt - Date.now()) / MS_PER_MINUTE));
  if (minutes <= 0) {
    return <Banner icon="time-outline" message={t('auth.rateLimit.over')} actions={retryActions} />;
  }

  const message =
    minutes > MINUTES_PER_HOUR
      ? t('auth.rateLimit.hours', { count: Math.ceil(minutes / MINUTES_PER_HOUR) })
      : t('auth.rateLimit.minutes', { count: minutes });
  return (
    <Banner
      tone="primary"
      icon="time-outline"
      title={t('auth.rateLimit.title')}
      message={message}
    />
  );
}
