// A test file that imports this must mock '@notifee/react-native' with `loadNotifee`.
import notifee, { EventType } from '@notifee/react-native';

import { startAlertReconciler } from '../../../src/features/alerts/alertReconciler';
import { createPressHandler } from '../../../src/features/alerts/createPressHandler';
import { createNotifier } from '../../../src/services/notifier';
import { openStore } from '../../../src/store/openStore';
import { createClient } from '../../../src/sync/createClient';
import { buildAccount } from '../../support/accounts';
import { flushPromises } from '../../support/clock';
import { createFakeApi } from '../../support/createFakeApi';
import { storeSession } from '../../support/createTestClient';
import { createTestServices } from '../../support/createTestServices';
import { buildDay, buildRecords } from '../../support/factories';
import { notificationCenter } from '../../support/fakeNotifeeModule';
import { RATES } from '../../support/rates';

export const ON_SET_TITLE = 'On set: Harbor Lights';

beforeEach(notificationCenter.reset);

/** @param {string} time `HH:mm` on March 2, 2027, in Los Angeles. */
export function parseTime(time) {
  return Date.parse(`2027-03-02T${time}:00-08:00`);
}

export function setTime(time) {
  jest.setSystemTime(parseTime(time));
}

export function findDisplayed(title = ON_SET_TITLE) {
  return notificationCenter.listDisplayed().find((notification) => notification.title === title);
}

export function listDisplayedTitles() {
  return notificationCenter.listDisplayed().map(({ title }) => title);
}

export function listButtonTitles(notification = findDisplayed()) {
  return notificationCenter.listButtons(notification).map(({ title }) => title);
}

/** Presses the button `title`, or the body for null. Resolves when the event handler does. */
export function pressNotification(title, notification = findDisplayed()) {
  const button = notificationCenter.listButtons(notification).find((item) => item.title === title);
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  notificationCenter.removeDisplayed(notification.id);
  return handleEvent({
    type: title === null ? EventType.PRESS : EventType.ACTION_PRESS,
    detail: { notification, pressAction: { id: title === null ? 'default' : button.id } },
  });
}

/**
 * Creates an offline phone with the real notifier, whose app was opened and closed at 05:00 on the
 * day of a 07:00 call. `routes` can be changed later to answer requests.
 */
export async function createPhone({ shoot, profile } = {}) {
  setTime('05:00');
  const day = buildDay({ shoot: { date: '2027-03-02', wrapTime: null, mealBreaks: [], ...shoot } });
  const services = createTestServices({ getTimeZone: notificationCenter.getTimeZone });
  const routes = {};
  services.device.setOnline(false);
  const records = buildRecords([day]);
  await storeSession(services, { account: buildAccount(), records, profile, rates: RATES });
  let client;
  let stopReconciler;

  /** Does what `registerApp` does in a new process, without mounting a screen. */
  function startProcess() {
    services.notifier = createNotifier();
    client = createClient(services, { httpAdapter: createFakeApi(routes) });
    services.notifier.setPressHandler(createPressHandler(client, services));
  }

  async function openApp() {
    await client.startClient();
    const { userScope } = client.sessionStore.getState();
    const onFailure = jest.fn();
    stopReconciler = startAlertReconciler({ ...userScope, services, onFailure });
    await flushPromises();
    expect(onFailure).not.toHaveBeenCalled();
    return userScope;
  }

  async function closeApp() {
    stopReconciler();
    await client.stopClient();
    startProcess();
  }

  /** Reads the shoot from storage, as a later launch does. */
  async function readShoot() {
    const store = await openStore(services.storage, buildAccount().id);
    return store.getState().shoots[day.shoot.id];
  }

  startProcess();
  await openApp();
  await closeApp();
  return { services, routes, shoot: day.shoot, openApp, closeApp, readShoot };
}
