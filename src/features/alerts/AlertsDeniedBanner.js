import { useTranslation } from 'react-i18next';

import { selectIsPermissionDenied } from './alertState';
import { PermissionBanner } from '../../components/PermissionBanner';
import { useStore } from '../../hooks/useStore';
import { selectOwedRows } from '../payments/paymentSelectors';

/** Shown while the notification permission is denied and a check could turn overdue. */
export function AlertsDeniedBanner() {
  const { t } = useTranslation();
  const isVisible = useStore(
    (state) => selectIsPermissionDenied(state) && selectOwedRows(state).length > 0,
  );

  if (!isVisible) {
    return null;
  }
  return (
    <PermissionBanner
      icon="notifications-off-outline"
      title={t('payments.alerts.deniedTitle')}
      message={t('payments.alerts.deniedMessage')}
    />
  );
}
