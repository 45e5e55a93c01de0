import { router } from 'expo-router';
import { useEffect } from 'react';

import { UNSAVED_ID_PREFIX } from './createPressHandler';
import { openPayments } from '../../common/payments/openPayments';
import { useServices } from '../../context/ServicesContext';
import { findReminderShootId } from '../../domain/clock/reminders';
import { isSummaryNotificationId } from '../../domain/payments/overdueAlerts';

function openNotification(notificationId) {
  const reminderShootId = findReminderShootId(notificationId);
  if (reminderShootId) {
    router.navigate(`/shoot/${reminderShootId}`);
  } else if (notificationId.startsWith(UNSAVED_ID_PREFIX)) {
    const shootId = notificationId.slice(UNSAVED_ID_PREFIX.length);
    router.navigate(shootId ? `/shoot/${shootId}` : '/');
  } else if (isSummaryNotificationId(notificationId)) {
    openPayments('overdue');
  } else {
    router.navigate(`/paycheck/${notificationId}`);
  }
}

/** Opens the screen of a tapped notification. Mount it once, beside the account's stack. */
export function OpenedNotificationRouter() {
  const { notifier } = useServices();
  useEffect(() => notifier.onOpen(openNotification), [notifier]);
  return null;
}
