import { useTranslation } from 'react-i18next';

import { selectIsPermissionDenied } from './alertPermission';
import { PermissionBanner } from '../../components/PermissionBanner';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectExpectedChecks, selectProfile } from '../../store/selectors';

/** Shown while the notification permission is denied and a check could turn overdue. */
export function AlertsDeniedBanner() {
  const { t } = useTranslation();
  const isVisible = useClockSelector(
    (state, clock) =>
      selectIsPermissionDenied(state) &&
      selectProfile(state).isOverdueAlertEnabled &&
      selectExpectedChecks(state, clock).length > 0,
  );

  if (!isVisible) {
    return null;
  }
  return (
    <PermissionBanner
      icon="notifications-off-outline"
      title={t('alerts.deniedTitle')}
      message={t('alerts.deniedMessage')}
    />
  );
}
