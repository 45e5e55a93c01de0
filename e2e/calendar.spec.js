import { expect, getButton, getRelativeDate, pressButton, readDeviceState, test } from './support';

function expectCalendarEvents(page) {
  return expect.poll(async () => (await readDeviceState(page)).calendarEvents);
}

async function openExportedShoot(page, account) {
  const { shoot } = await account.seedShoot({ date: getRelativeDate(3) });
  await page.goto(`/shoot/${shoot.id}`);
  await pressButton(page, 'Add to calendar');
  await expect(getButton(page, 'In calendar')).toBeVisible();
  return shoot;
}

test('canceling on another device removes the event', async ({ page, account, openDevice }) => {
  const shoot = await openExportedShoot(page, account);
  const otherPage = await openDevice({ account });
  await otherPage.goto(`/shoot/${shoot.id}`);

  await pressButton(otherPage, 'More actions');
  await pressButton(otherPage, 'Cancel shoot');
  await pressButton(otherPage, 'No pay');

  await expectCalendarEvents(page).toEqual([]);
});

test('adding to the calendar after the trial ends opens the plans', async ({ page, account }) => {
  const { shoot } = await account.seedShoot({ lat: 34.18, lng: -118.31 });
  await account.expireTrial();
  await page.goto(`/shoot/${shoot.id}`);
  await expect(page.getByText('Map with Pro')).toBeVisible();

  await pressButton(page, 'Add to calendar');

  await expect(page).toHaveURL('/plans');
  await expectCalendarEvents(page).toEqual([]);
});
