import {
  expect,
  getButton,
  goOffline,
  goOnline,
  openDeveloperPanel,
  pressButton,
  readDeviceState,
  test,
} from './support';
import { restartApp } from './support/clock';
import { buildLocalTime, DATE, fetchShoot } from './support/shootDay';

const STAND_IN = {
  date: DATE,
  roleType: 'stand_in',
  contractType: 'sag_aftra',
  rateCents: 27000,
  callTime: '06:48',
  production: { title: 'Canyon County' },
};

function getDeliveredList(page) {
  return page.getByRole('group', { name: 'Delivered notifications' });
}

/** Presses a button of the on-set notification at `time`, in the developer panel. */
async function pressNotificationButton(page, name, time) {
  await restartApp(page, buildLocalTime(time));
  await expect(page.getByRole('group', { name: 'Pay clock' })).toBeVisible();
  await openDeveloperPanel(page);
  await getButton(getDeliveredList(page), name).last().click();
}

async function listOnSetBodies(page) {
  const { notifications } = await readDeviceState(page);
  return notifications
    .filter(({ title, isCanceled }) => title === 'On set: Canyon County' && !isCanceled)
    .map(({ body }) => body.replaceAll(/\s/g, ' '));
}

test('three offline presses record a $506.25 day', async ({ page, account }) => {
  await account.seedShoot(STAND_IN);
  await restartApp(page, buildLocalTime('06:50'));
  await expect.poll(() => listOnSetBodies(page)).toEqual(['Call was 6:48 AM.']);
  await goOffline(page);

  await pressNotificationButton(page, 'Start meal', '12:48');
  await expect
    .poll(() => listOnSetBodies(page))
    .toEqual(['Call was 6:48 AM. Meal started at 12:48 PM.']);
  await pressNotificationButton(page, 'End meal', '13:48');
  await expect
    .poll(() => listOnSetBodies(page))
    .toEqual(['Call was 6:48 AM. Back from meal at 1:48 PM.']);
  await pressNotificationButton(page, 'Wrap', '19:48');
  await goOnline(page);

  await expect
    .poll(() => fetchShoot(account))
    .toMatchObject({
      wrapTime: '19:48',
      mealBreaks: [{ start: '12:48', end: '13:48' }],
    });
  expect(await listOnSetBodies(page)).toEqual([]);
  await page.goto('/');
  await expect(page.getByRole('group', { name: 'Pay clock' })).toContainText('$506.25');
});

test('a Wrap without a meal leaves the question under Needs a look', async ({ page, account }) => {
  await account.seedShoot(STAND_IN);

  await pressNotificationButton(page, 'Wrap', '19:48');

  await expect.poll(() => fetchShoot(account)).toMatchObject({ wrapTime: '19:48' });
  await page.goto('/review');
  await expect(page.getByRole('heading', { name: 'Did you break for a meal?' })).toBeVisible();
});

test('the switch in Profile removes the notification', async ({ page, account }) => {
  await account.seedShoot(STAND_IN);
  await restartApp(page, buildLocalTime('09:00'), '/profile');
  await expect.poll(() => listOnSetBodies(page)).toHaveLength(1);

  await pressButton(page, /^Reminders/);
  await page.getByRole('switch', { name: /Lock screen buttons/ }).click();

  await expect.poll(() => listOnSetBodies(page)).toEqual([]);
});
