import {
  expect,
  getButton,
  goOffline,
  goOnline,
  pickDateTime,
  pickFile,
  pressButton,
  selectRadio,
  startTapCounter,
  test,
} from './support';
import { getPayClock, restartApp } from './support/clock';
import { buildLocalTime, DATE, fetchShoot, NEXT_DATE } from './support/shootDay';
import { buildMealBreak } from '../tests/support/factories';

const STAND_IN = {
  date: DATE,
  roleType: 'stand_in',
  contractType: 'sag_aftra',
  rateCents: 27000,
  callTime: '06:48',
};
const NIGHT = { date: DATE, callTime: '18:00', mealBreaks: [buildMealBreak('00:00', '00:30')] };

function getWrapSheet(page) {
  return page.getByRole('dialog', { name: 'That’s a wrap' });
}

test('a usual day takes three taps, for $506.25', async ({ page, account }) => {
  await account.seedShoot(STAND_IN);
  await restartApp(page, buildLocalTime('19:48'));
  const countTaps = await startTapCounter(page);

  await pressButton(page, 'Wrap');
  await selectRadio(page, /^12:48/);
  await pressButton(page, 'Save day');

  await expect(getWrapSheet(page)).toBeHidden();
  await expect(getPayClock(page)).toContainText('Gross for 12.0 hours$506.25');
  expect(await countTaps()).toBe(3);
});

test('a wrap outlives a restart as an estimate, until No meal makes it $741.25', async ({
  page,
  account,
}) => {
  await account.seedShoot(STAND_IN);
  await restartApp(page, buildLocalTime('19:48'));
  await pressButton(page, 'Wrap');
  await expect(getWrapSheet(page)).toBeVisible();

  await restartApp(page, buildLocalTime('22:00'));
  await expect(getPayClock(page)).toContainText('Estimate for 13.0 hours$573.75');
  await pressButton(page, 'Did you break for a meal?');
  await selectRadio(page, 'No meal');

  await expect(getWrapSheet(page)).toContainText('$741.25');
});

test('a bump, the voucher and the next call are entered offline after midnight', async ({
  page,
  account,
}) => {
  await account.seedShoot({ ...STAND_IN, callTime: '20:00' });
  await restartApp(page, buildLocalTime('01:00', NEXT_DATE));
  await expect(getPayClock(page)).toBeVisible();
  await goOffline(page);
  await pressButton(page, 'Wrap');

  await pressButton(page, 'Add a bump');
  await page.getByRole('checkbox', { name: /^Smoke/ }).click();
  await pressButton(page, 'Done');
  await pressButton(page, /^Photograph your voucher/);
  await pickFile(page, 'Take a photo');
  await pressButton(page, /^Today’s call/);
  await page.getByLabel('Today’s call', { exact: true }).and(page.locator('input')).fill('14:00');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save day');
  await goOnline(page);

  await expect.poll(() => account.fetchRecords('attachments')).toMatchObject([{ kind: 'voucher' }]);
  const shoots = await account.fetchRecords('shoots');
  expect(shoots.toSorted((first, second) => first.date.localeCompare(second.date))).toMatchObject([
    { wrapTime: '01:00', adjustments: [{ id: 'smoke' }], timesBeforeWrap: null },
    { date: NEXT_DATE, callTime: '14:00', rateCents: 27000 },
  ]);
});

test('Undo wrap on a second device restores the planned wrap', async ({
  page,
  account,
  openDevice,
}) => {
  await account.seedShoot({ ...STAND_IN, wrapTime: '19:00', isWrapPlanned: true });
  await restartApp(page, buildLocalTime('15:00'));
  await pressButton(page, 'Wrap');
  await expect.poll(() => fetchShoot(account)).toMatchObject({ wrapTime: '15:00' });
  const secondPage = await openDevice({ account });
  await restartApp(secondPage, buildLocalTime('15:05'));

  await pressButton(secondPage, 'Undo wrap');

  await expect
    .poll(() => fetchShoot(account))
    .toMatchObject({ wrapTime: '19:00', isWrapPlanned: true });
  await expect(getWrapSheet(page)).toBeHidden();
});

test.describe('a night without a wrap, at 2 PM the next day', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.seedShoot(NIGHT);
    await restartApp(page, buildLocalTime('14:00', NEXT_DATE));
  });

  test('pays $1,575.00 once its wrap is entered', async ({ page }) => {
    await expect(getPayClock(page)).toContainText(/\$1,000\.00.*Still on set\?/);
    await expect(getButton(page, 'Wrap')).toBeHidden();

    await pressButton(page, 'No, I wrapped');
    await pickDateTime(page, 'Wrap', '05:00');
    await pressButton(page, 'Save');

    await expect(getPayClock(page)).toContainText(/Wrapped.*\$1,575\.00/);
  });

  test('resumes its clock on Yes', async ({ page }) => {
    await pressButton(page, 'Yes');

    await expect(getPayClock(page)).toContainText('$4,453.75earned so far');
  });
});
