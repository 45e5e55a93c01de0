import notifee, {
  AlarmType,
  AndroidDefaults,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createBufferedEmitter } from './createBufferedEmitter';
import { BUTTON_IDS_BY_CATEGORY, listButtons } from './notificationButtons';
import { notificationPermission } from './notificationPermission';
import { i18n } from '../i18n';
import { lightColors } from '../theme';

// Android lets the actor mute each channel on its own.
const CHANNELS = {
  overdue: { id: 'overdue-checks', importance: AndroidImportance.DEFAULT, sound: 'default' },
  reminder: { id: 'shoot-reminders', importance: AndroidImportance.HIGH, sound: 'default' },
  // Not `LOW`, which Android can hide from the lock screen.
  onSet: { id: 'on-set', importance: AndroidImportance.DEFAULT, vibration: false },
};

const QUIET_IOS_OPTIONS = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: { banner: false, list: true, sound: false },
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

function buildNotification(id, { channel, title, body, category, pressData }) {
  const { id: channelId, sound } = CHANNELS[channel];
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // One string, because Android's bridge does not preserve the types of `data` values.
    ...(pressData && { data: { pressData: JSON.stringify(pressData) } }),
    ios: { ...(sound ? { sound } : QUIET_IOS_OPTIONS), ...(category && { categoryId: category }) },
    android: {
      channelId,
      smallIcon: SMALL_ICON_NAME,
      color: lightColors.primary,
      pressAction: { id: 'default' },
      // Android 7 has no channels, and takes sound and vibration from `defaults`.
      ...(!sound && { defaults: [AndroidDefaults.LIGHTS] }),
      ...(category && {
        // A `pressAction` without `launchActivity` does not open the app.
        actions: listButtons(category).map((button) => ({
          title: button.title,
          pressAction: { id: button.id },
        })),
      }),
    },
  };
}

/**
 * Shows a notification at `date`, or at once if that has passed. It replaces one with the same id.
 * @param {'overdue' | 'reminder' | 'onSet'} [content.channel]
 * @param {'working' | 'meal'} [content.category] Selects the buttons.
 * @param {object} [content.pressData] Passed to the press handler.
 */
async function schedule(id, date, { channel = 'overdue', isExact = false, ...content }) {
  await notifee.createChannel({ ...CHANNELS[channel], name: i18n.t(`alerts.channels.${channel}`) });
  if (content.category) {
    // Without `foreground` or `authenticationRequired`, an iOS action runs on a locked phone.
    await notifee.setNotificationCategories(
      Object.keys(BUTTON_IDS_BY_CATEGORY).map((category) => ({
        id: category,
        actions: listButtons(category),
      })),
    );
  }
  const notification = buildNotification(id, { channel, ...content });

  if (date.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS) {
    // Displaying does not replace a pending trigger with the same id.
    await notifee.cancelTriggerNotification(id);
    await notifee.displayNotification(notification);
  } else {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: date.getTime(),
      ...(channel !== 'overdue' && getAlarmOptions(isExact)),
    });
  }
}

/** Call this at start-up, outside React: Notifee needs its background handler before any event. */
export function createNotifier() {
  const openEmitter = createBufferedEmitter();
  const openedIds = new Set();
  let handlePress = null;

  function emitOpen(id) {
    openedIds.add(id);
    openEmitter.emit(id);
  }

  async function handleEvent({ type, detail: { notification, pressAction } }) {
    if (type === EventType.PRESS) {
      emitOpen(notification.id);
    }
    const pressData = notification?.data?.pressData;
    if (pressData && [EventType.PRESS, EventType.ACTION_PRESS].includes(type)) {
      // Android keeps a background process alive until this resolves, and iOS for 15 seconds.
      await handlePress({
        ...JSON.parse(pressData),
        notificationId: notification.id,
        buttonId: type === EventType.ACTION_PRESS ? pressAction.id : null,
      });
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
    listDisplayedIds: async () => (await notifee.getDisplayedNotifications()).map(({ id }) => id),
    /** `handler` receives `pressData` with `notificationId` and `buttonId` (null for the body). */
    setPressHandler(handler) {
      handlePress = handler;
    },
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
