import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '../../components/PermissionBanner';

export function LocationDeniedBanner() {
  const { t } = useTranslation();
  return (
    <PermissionBanner
      icon="locate-outline"
      title={t('zone.location.deniedTitle')}
      message={t('zone.location.deniedMessage')}
    />
  );
}
