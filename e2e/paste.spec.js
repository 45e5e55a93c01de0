import {
  expect,
  getField,
  getRelativeDate,
  goOffline,
  goOnline,
  pressButton,
  startTapCounter,
  test,
} from './support';
import { buildBookingMessage, pasteMessage } from './support/editor';

test('booking two days from a message takes 3 taps, offline', async ({ page, account }) => {
  const dates = [getRelativeDate(3), getRelativeDate(4)];
  const message = buildBookingMessage(dates);
  await page.goto('/shoots');
  await expect(page.getByText('No shoots yet')).toBeVisible();
  await goOffline(page);
  const countTaps = await startTapCounter(page);

  await pressButton(page, 'Add shoot');
  await expect(getField(page, 'Rate')).toBeInViewport({ ratio: 1 });
  await pasteMessage(page, message);
  await expect(getField(page, 'Rate')).toBeInViewport({ ratio: 1 });
  await pressButton(page, 'Save 2 days');

  expect(await countTaps()).toBe(3);
  await goOnline(page);
  const fields = {
    roleType: 'background',
    contractType: 'non_union',
    rateCents: 18700,
    guaranteedHours: 10,
    locationLabel: '2100 Alder Way, Burbank',
    isTentative: false,
    notes: message,
  };
  await expect
    .poll(() => account.fetchRecords('shoots'))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ ...fields, date: dates[0], callTime: '06:42' }),
        expect.objectContaining({ ...fields, date: dates[1], callTime: null }),
      ]),
    );
});

test('a message without a title moves the call of tomorrow’s shoot in 3 taps', async ({
  page,
  account,
}) => {
  const { shoot } = await account.seedShoot({ date: getRelativeDate(1), callTime: '07:00' });
  await page.goto('/');
  await expect(page.getByText('Harbor Lights').first()).toBeVisible();
  const countTaps = await startTapCounter(page);

  await pressButton(page, 'Add shoot');
  await pasteMessage(page, 'tomorrow got pulled a half hour so 6:30am not 7. same lot.');
  await expect(page.getByText('Call moves to 6:30 AM')).toBeVisible();
  await pressButton(page, 'Update shoot');

  await expect(page).toHaveURL(`/shoot/${shoot.id}`);
  await expect
    .poll(() => account.fetchRecords('shoots'))
    .toMatchObject([{ id: shoot.id, callTime: '06:30' }]);
  expect(await countTaps()).toBe(3);
});

test('a message pasted into the title with the keyboard fills the form', async ({
  page,
  account: _account,
}) => {
  await page.context().grantPermissions(['clipboard-write']);
  await page.goto('/shoot/new');
  const message = buildBookingMessage([getRelativeDate(3)]);
  await page.evaluate((text) => navigator.clipboard.writeText(text), message);

  await getField(page, 'Production').press('ControlOrMeta+v');

  await expect(getField(page, 'Production')).toHaveValue('Canyon County');
  await expect(getField(page, 'Rate')).toHaveValue('187.00');
});
