import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifier } from '../../src/services/notifier';
import { describeOnPlatform } from '../support/describeOnPlatform';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@notifee/react-native', () => require('../support/loadNotifee').loadNotifee());

const CONTENT = { title: 'Check overdue', body: 'Night Desk owes you $435.50.' };
const NOW = new Date('2027-03-01T17:00:00Z');
const FUTURE_DATE = new Date('2027-03-16T16:00:00Z');

function emitEvent(registerHandler, type) {
  const [handleEvent] = registerHandler.mock.lastCall;
  return handleEvent({ type, detail: { notification: { id: 'check-1' } } });
}

async function subscribeToOpen(notifier) {
  const listener = jest.fn();
  notifier.onOpen(listener);
  await jest.runAllTimersAsync();
  return listener;
}

beforeEach(() => {
  jest.setSystemTime(NOW);
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('notifier.schedule', () => {
  test('creates a trigger without an exact alarm for a future date', async () => {
    await createNotifier().schedule('check-1', FUTURE_DATE, CONTENT);

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'check-1', ...CONTENT }),
      { type: TriggerType.TIMESTAMP, timestamp: FUTURE_DATE.getTime() },
    );
  });

  test.each([
    { isExact: true, typeName: 'SET_EXACT_AND_ALLOW_WHILE_IDLE' },
    { isExact: false, typeName: 'SET_AND_ALLOW_WHILE_IDLE' },
  ])('uses $typeName for a reminder when isExact is $isExact', async ({ isExact, typeName }) => {
    const content = { ...CONTENT, channel: 'reminder', isExact };

    await createNotifier().schedule('reminder-1', FUTURE_DATE, content);

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager).toEqual({ type: AlarmType[typeName] });
  });

  test('replaces the trigger with an immediate notification for a date that has arrived', async () => {
    await createNotifier().schedule('check-1', NOW, CONTENT);

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('check-1');
    expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining(CONTENT));
  });

  test('posts to the channel that it created', async () => {
    await createNotifier().schedule('check-1', NOW, CONTENT);

    const [{ android }] = notifee.displayNotification.mock.lastCall;
    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: android.channelId, name: 'Overdue checks' }),
    );
  });

  test('escapes HTML only on Android', async () => {
    await createNotifier().schedule('check-1', NOW, { ...CONTENT, title: '<Untitled> & Co' });

    const [{ title }] = notifee.displayNotification.mock.lastCall;
    expect(title).toBe(
      Platform.select({ ios: '<Untitled> & Co', android: '&lt;Untitled> &amp; Co' }),
    );
  });
});

describe('notifier.getExactAlarmPermission', () => {
  test.each([
    { settingName: 'ENABLED', expected: 'granted' },
    { settingName: 'NOT_SUPPORTED', expected: 'granted' },
    { settingName: 'DISABLED', expected: 'denied' },
  ])('returns $expected for the alarm setting $settingName', async ({ settingName, expected }) => {
    notifee.getNotificationSettings.mockResolvedValue({
      android: { alarm: AndroidNotificationSetting[settingName] },
    });

    expect(await createNotifier().getExactAlarmPermission()).toBe(expected);
  });
});

describe('notifier.onOpen', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s',
    async (methodName) => {
      const listener = await subscribeToOpen(createNotifier());

      await emitEvent(notifee[methodName], EventType.PRESS);

      expect(listener).toHaveBeenCalledWith('check-1');
    },
  );

  test('ignores a delivery', async () => {
    const listener = await subscribeToOpen(createNotifier());

    await emitEvent(notifee.onForegroundEvent, EventType.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports an earlier press to the first subscriber only', async () => {
    const notifier = createNotifier();
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

    expect(await subscribeToOpen(notifier)).toHaveBeenCalledWith('check-1');
    expect(await subscribeToOpen(notifier)).not.toHaveBeenCalled();
  });

  describeOnPlatform('android', () => {
    beforeEach(() => {
      notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'check-1' } });
    });

    test('reports the notification that launched the app', async () => {
      expect(await subscribeToOpen(createNotifier())).toHaveBeenCalledWith('check-1');
    });

    test('reports a launch once when it also arrives as an event', async () => {
      const notifier = createNotifier();
      await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

      expect(await subscribeToOpen(notifier)).toHaveBeenCalledTimes(1);
    });
  });
});
