import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelNotifications, startAlertReconciler } from './alertReconciler';
import { useToast } from '../../components/overlay/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../hooks/useSession';
import { createRetryingTask } from '../../sync/createRetryingTask';

/** Keeps alerts and reminders scheduled while signed in, and cancels them on any sign-out. */
export function useAlertReconciliation() {
  const { t } = useTranslation();
  const services = useServices();
  const userScope = useSession((session) => session.status === 'signed_in' && session.userScope);
  const isSignedOut = useSession((session) => session.status === 'signed_out');
  const showToast = useToast();
  const showFailure = useEffectEvent(() => showToast(t('alerts.failed'), 'error'));

  useEffect(() => {
    if (!userScope) {
      return undefined;
    }
    return startAlertReconciler({ ...userScope, services, onFailure: () => showFailure() });
  }, [userScope, services]);

  useEffect(() => {
    if (!isSignedOut) {
      return undefined;
    }
    const task = createRetryingTask(
      () => cancelNotifications(services),
      () => true,
    );
    task.requestRun();
    return task.disposeTask;
  }, [isSignedOut, services]);
}
