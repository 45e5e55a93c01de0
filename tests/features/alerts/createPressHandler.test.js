import {
  createPhone,
  findDisplayed,
  listButtonTitles,
  listDisplayedTitles,
  ON_SET_TITLE,
  parseTime,
  pressNotification,
  setTime,
} from './lockScreenSupport';
import { SESSION_KEY } from '../../../src/sync/createSessionManager';
import { buildAccount } from '../../support/accounts';
import { buildPullPage } from '../../support/createFakeApi';
import { storeSession } from '../../support/createTestClient';
import { buildMealBreak } from '../../support/factories';
import { notificationCenter } from '../../support/fakeNotifeeModule';
import { RATES } from '../../support/rates';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@notifee/react-native', () => require('../../support/loadNotifee').loadNotifee());

const MEAL_REMINDER_TITLE = 'Meal penalty in 10 minutes';

function pressAt(time, title, notification) {
  setTime(time);
  return pressNotification(title, notification);
}

describe.each(['running', 'closed'])('a press with the app %s', (appState) => {
  async function createPhoneInState() {
    const phone = await createPhone();
    if (appState === 'running') {
      await phone.openApp();
    }
    return phone;
  }

  test('stores a meal and offers End meal', async () => {
    const phone = await createPhoneInState();

    await pressAt('12:31', 'Start meal');

    expect((await phone.readShoot()).mealBreaks).toMatchObject([{ start: '12:31', end: null }]);
    expect(listButtonTitles()).toEqual(['End meal', 'Wrap']);
    expect(findDisplayed().body).toMatch(/^Call was 7:00\sAM\. Meal started at 12:31\sPM\.$/);
  });

  test('moves the meal reminder to 5 hours 50 minutes after End meal', async () => {
    await createPhoneInState();
    await pressAt('12:00', 'Start meal');
    expect(notificationCenter.findDeliveryTimestamp(MEAL_REMINDER_TITLE)).toBeUndefined();

    await pressAt('12:30', 'End meal');

    expect(notificationCenter.findDeliveryTimestamp(MEAL_REMINDER_TITLE)).toBe(parseTime('18:20'));
  });

  test('stores a wrap with an open meal question and removes the notifications', async () => {
    const phone = await createPhoneInState();

    await pressAt('19:48', 'Wrap');

    expect(await phone.readShoot()).toMatchObject({ wrapTime: '19:48', isMealUnanswered: true });
    expect(listDisplayedTitles()).toEqual([]);
    expect(notificationCenter.findDeliveryTimestamp('Still on set?')).toBeUndefined();
  });

  test('counts a repeated event once', async () => {
    const phone = await createPhoneInState();
    setTime('12:31');
    const notification = findDisplayed();

    await Promise.all([1, 2].map(() => pressNotification('Start meal', notification)));

    expect((await phone.readShoot()).mealBreaks).toHaveLength(1);
    expect(listDisplayedTitles()).toEqual([ON_SET_TITLE]);
  });
});

describe('createPressHandler', () => {
  test('starts a meal from the meal reminder', async () => {
    const phone = await createPhone();
    setTime('12:52');

    await pressNotification('Start meal', findDisplayed(MEAL_REMINDER_TITLE));

    expect((await phone.readShoot()).mealBreaks).toMatchObject([{ start: '12:52' }]);
  });

  test('shares one store with an app that launches during the press', async () => {
    const phone = await createPhone();

    const press = pressAt('12:31', 'Start meal');
    await Promise.resolve();
    const { store, actions } = await phone.openApp();
    await press;
    await actions.updateShoot(phone.shoot.id, { notes: 'Stage 4' });

    const expected = { notes: 'Stage 4', mealBreaks: [{ start: '12:31' }] };
    expect(store.getState().shoots[phone.shoot.id]).toMatchObject(expected);
    expect(await phone.readShoot()).toMatchObject(expected);
  });

  test('stores the press after 3 seconds when the server does not answer', async () => {
    const phone = await createPhone();
    phone.routes['GET /sync'] = () => new Promise(() => {});

    const press = pressAt('12:31', 'Start meal');
    await jest.advanceTimersByTimeAsync(6000);
    await press;

    expect((await phone.readShoot()).mealBreaks).toMatchObject([{ start: '12:31' }]);
  });

  test('reports a Wrap that is refused 16 hours after call', async () => {
    const phone = await createPhone();

    await pressAt('23:00', 'Wrap');

    expect((await phone.readShoot()).wrapTime).toBeNull();
    expect(notificationCenter.listDisplayed()).toMatchObject([
      {
        title: '“Wrap” wasn’t saved',
        body: 'This day may have ended earlier. Tap to enter your times.',
      },
    ]);
  });

  test('reports a failed write', async () => {
    const phone = await createPhone();
    jest.spyOn(phone.services.storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));

    await pressAt('12:31', 'Start meal');

    expect(listDisplayedTitles()).toContain('“Start meal” wasn’t saved');
    expect(listButtonTitles()).toEqual(['Start meal', 'Wrap']);
  });

  test.each([
    { name: 'signed out', signOut: ({ secureStorage }) => secureStorage.deleteItem(SESSION_KEY) },
    {
      name: 'in another account',
      signOut: (services) => {
        const account = buildAccount({ id: 'fac70000-0000-4000-8000-00000000ffff' });
        return storeSession(services, { account, rates: RATES });
      },
    },
  ])('changes nothing while $name', async ({ signOut }) => {
    const phone = await createPhone();
    await signOut(phone.services);

    await pressAt('12:00', 'Wrap');

    expect((await phone.readShoot()).wrapTime).toBeNull();
    expect(findDisplayed('“Wrap” wasn’t saved').body).toBe(
      'Open Callwrap and sign in to enter the time.',
    );
    expect(findDisplayed()).toBeUndefined();
  });

  test.each([
    { name: 'started a meal', changes: { mealBreaks: [buildMealBreak('12:00', null)] } },
    { name: 'recorded a meal', changes: { mealBreaks: [buildMealBreak('11:30', '12:00')] } },
    { name: 'wrapped', changes: { wrapTime: '12:00' } },
    { name: 'canceled', changes: { isCanceled: true } },
    { name: 'moved the day', changes: { date: '2027-03-01', callTime: '23:00' } },
    { name: 'deleted the day', changes: { deletedAt: '2027-03-02T20:00:00.000Z' } },
  ])('ignores Start meal after another device $name', async ({ changes }) => {
    const phone = await createPhone();
    const serverShoot = { ...phone.shoot, ...changes, updatedAt: '2027-03-02T20:00:00.000Z' };
    phone.routes['GET /sync'] = () =>
      buildPullPage({ records: { shoots: [serverShoot] }, cursor: 2, revision: 2 });

    await pressAt('12:31', 'Start meal');

    expect(await phone.readShoot()).toEqual(changes.deletedAt ? undefined : serverShoot);
  });
});
