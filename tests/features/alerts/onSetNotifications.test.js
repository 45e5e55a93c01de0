import notifee from '@notifee/react-native';
import { Platform } from 'react-native';

import {
  createPhone,
  findDisplayed,
  listButtonTitles,
  ON_SET_TITLE,
  parseTime,
  pressNotification,
  setTime,
} from './lockScreenSupport';
import { flushPromises } from '../../support/clock';
import { notificationCenter } from '../../support/fakeNotifeeModule';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@notifee/react-native', () => require('../../support/loadNotifee').loadNotifee());

async function openAppAt(phone, time) {
  setTime(time);
  const { actions } = await phone.openApp();
  return async function runAction(name, ...parameters) {
    await actions[name](phone.shoot.id, ...parameters);
    await flushPromises();
  };
}

describe('the on-set notification', () => {
  test('appears at call with the app closed', async () => {
    await createPhone();
    setTime('06:59');
    expect(findDisplayed()).toBeUndefined();

    setTime('07:00');

    expect(findDisplayed().body).toMatch(/^Call was 7:00\sAM\.$/);
    expect(listButtonTitles()).toEqual(['Start meal', 'Wrap']);
  });

  test('makes no sound', async () => {
    await createPhone();
    setTime('07:00');

    const { ios, android } = findDisplayed();

    const [channel] = notifee.createChannel.mock.calls.find(([{ name }]) => name === 'On set');
    expect(Platform.OS === 'ios' ? ios : channel).not.toHaveProperty('sound');
    expect(Platform.OS === 'ios' ? ios.interruptionLevel : android.channelId).toBe(
      Platform.select({ ios: 'passive', android: channel.id }),
    );
  });

  test('is not scheduled while its switch is off', async () => {
    await createPhone({ profile: { isOnSetNotificationEnabled: false } });

    expect(notificationCenter.findDeliveryTimestamp(ON_SET_TITLE)).toBeUndefined();
  });

  test('follows a meal that is started in the app', async () => {
    const runAction = await openAppAt(await createPhone(), '12:00');

    await runAction('applyClockTap', 'startMeal');

    expect(listButtonTitles()).toEqual(['End meal', 'Wrap']);
  });

  test('stays dismissed after a launch and an edit', async () => {
    const phone = await createPhone();
    setTime('08:00');
    notificationCenter.removeDisplayed(findDisplayed().id);

    const runAction = await openAppAt(phone, '12:00');
    await runAction('applyClockTap', 'startMeal');

    expect(findDisplayed()).toBeUndefined();
  });

  test('returns after its body is tapped', async () => {
    await createPhone();
    setTime('08:00');

    await pressNotification(null);

    expect(listButtonTitles()).toEqual(['Start meal', 'Wrap']);
  });

  test('appears at once for a call that is entered after it has passed', async () => {
    const runAction = await openAppAt(await createPhone({ shoot: { callTime: null } }), '09:00');

    await runAction('updateShoot', { callTime: '07:00' });

    expect(listButtonTitles()).toEqual(['Start meal', 'Wrap']);
  });

  test('is removed until a call that is postponed', async () => {
    const runAction = await openAppAt(await createPhone(), '07:10');

    await runAction('updateShoot', { callTime: '09:00' });

    expect(findDisplayed()).toBeUndefined();
    expect(notificationCenter.findDeliveryTimestamp(ON_SET_TITLE)).toBe(parseTime('09:00'));
  });

  test('is removed until "Still on set?" is answered', async () => {
    const runAction = await openAppAt(await createPhone(), '23:10');
    expect(findDisplayed()).toBeUndefined();

    await runAction('applyClockTap', 'confirmStillOnSet');

    expect(listButtonTitles()).toEqual(['Start meal', 'Wrap']);
  });
});

describe('a 12:50 meal reminder after the device moves from Los Angeles to New York', () => {
  const getDeliveryTimestamp = () =>
    notificationCenter.findDeliveryTimestamp('Meal penalty in 10 minutes');

  test('is rescheduled at launch', async () => {
    const phone = await createPhone();
    notificationCenter.setTimeZone('America/New_York');
    expect(getDeliveryTimestamp()).toBe(parseTime(Platform.OS === 'ios' ? '09:50' : '12:50'));

    await phone.openApp();

    expect(getDeliveryTimestamp()).toBe(parseTime('12:50'));
  });

  test.each([
    { name: 'on foreground', notifyApp: (device) => device.emitForeground() },
    {
      name: 'within a minute while the app is open',
      notifyApp: () => jest.advanceTimersByTime(60_000),
    },
  ])('is rescheduled $name', async ({ notifyApp }) => {
    const phone = await createPhone();
    await phone.openApp();
    notificationCenter.setTimeZone('America/New_York');

    notifyApp(phone.services.device);
    await flushPromises();

    expect(getDeliveryTimestamp()).toBe(parseTime('12:50'));
  });
});
