import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createBufferedEmitter } from './createBufferedEmitter';
import { notificationPermission } from './notificationPermission';
import { i18n } from '../i18n';
import { lightColors } from '../theme';

// Android lets the actor mute each channel on its own.
const CHANNELS = {
  overdue: { id: 'overdue-checks', importance: AndroidImportance.DEFAULT },
  reminder: { id: 'shoot-reminders', importance: AndroidImportance.HIGH },
};

// The drawable that plugins/withNotificationIcon.js adds.
const SMALL_ICON_NAME = 'notification_icon';

// Notifee rejects a trigger in the past, and iOS truncates a trigger to whole seconds.
const MIN_TRIGGER_DELAY_MS = 2000;

// On Android, Notifee parses the title and body as HTML.
function escapeText(text) {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

// Without `alarmManager` Android uses WorkManager, which Doze defers for hours. Notifee discards an
// exact alarm that lacks the permission, without an error.
function getAlarmOptions(isExact) {
  const type = isExact
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return { alarmManager: { type } };
}

/** Returns 'granted' or 'denied'. Only Android 12 and later can deny exact alarms. */
async function getExactAlarmPermission() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'denied' : 'granted';
}

async function schedule(id, date, { channel = 'overdue', isExact = false, title, body }) {
  await notifee.createChannel({
    ...CHANNELS[channel],
    name: i18n.t(`alerts.channels.${channel}`),
    sound: 'default',
  });
  const notification = {
    id,
    title: escapeText(title),
    body: escapeText(body),
    ios: { sound: 'default' },
    android: {
      channelId: CHANNELS[channel].id,
      smallIcon: SMALL_ICON_NAME,
      color: lightColors.primary,
      pressAction: { id: 'default' },
    },
  };

  if (date.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS) {
    // Displaying does not replace a pending trigger with the same id.
    await notifee.cancelTriggerNotification(id);
    await notifee.displayNotification(notification);
  } else {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: date.getTime(),
      ...(channel === 'reminder' && getAlarmOptions(isExact)),
    });
  }
}

/** Call this at start-up, outside React: Notifee needs its background handler before any event. */
export function createNotifier() {
  const openEmitter = createBufferedEmitter();
  const openedIds = new Set();

  function emitOpen(id) {
    openedIds.add(id);
    openEmitter.emit(id);
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      emitOpen(detail.notification.id);
    }
  }

  // iOS reports the press that launched the app as an event. Android may report it as an event
  // and as the initial notification, so `openedIds` prevents a second emit.
  async function emitInitialNotification() {
    const initialNotification = await notifee.getInitialNotification();
    const id = initialNotification?.notification.id;
    if (id && !openedIds.has(id)) {
      emitOpen(id);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    ...notificationPermission,
    getExactAlarmPermission,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    schedule,
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onOpen(listener) {
      if (Platform.OS === 'android') {
        emitInitialNotification();
      }
      return openEmitter.subscribe(listener);
    },
  };
}
