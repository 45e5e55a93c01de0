import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { startAlertReconciler } from './startAlertReconciler';
import { useToast } from '../../components/overlay/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { isSummaryNotificationId } from '../../domain/payments/overdueAlerts';
import { useSession } from '../../hooks/useSession';
import { openDestination } from '../../shared/navigation/openDestination';

function openNotification(notificationId) {
  if (isSummaryNotificationId(notificationId)) {
    openDestination('/payments?filter=overdue');
  } else {
    router.navigate(`/paycheck/${notificationId}`);
  }
}

/** Runs the alert reconciler and opens tapped alerts. Mount it once, beside the account's stack. */
export function OverdueAlerts() {
  const { t } = useTranslation();
  const services = useServices();
  const { store, actions } = useSession((session) => session.userScope);
  const showToast = useToast();
  const showFailure = useEffectEvent(() => showToast(t('payments.alerts.failed'), 'error'));

  useEffect(
    () => startAlertReconciler({ store, actions, services, onFailure: () => showFailure() }),
    [store, actions, services],
  );
  useEffect(() => services.notifier.onOpen(openNotification), [services]);

  return null;
}
