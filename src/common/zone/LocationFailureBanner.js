import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { PermissionBanner } from '../../components/PermissionBanner';

/** Explains the `failure` of `useCurrentLocation`. */
export function LocationFailureBanner({ failure }) {
  const { t } = useTranslation();
  if (failure === 'unavailable') {
    return <Banner tone="error" icon="alert-circle" message={t('zone.location.unavailable')} />;
  }
  return (
    <PermissionBanner
      icon="locate-outline"
      title={t('zone.location.deniedTitle')}
      message={t('zone.location.deniedMessage')}
    />
  );
}
