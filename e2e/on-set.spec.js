import { expect, goOffline, pressButton, readDeviceState, test } from './support';
import { getPayClock, pressClockButton, restartApp } from './support/clock';

// A fixed night in the past, because a daylight-saving transition would change the pay.
const NIGHT_DATE = '2025-01-12';
const NEXT_DATE = '2025-01-13';

test('a shoot dated today shows Shooting Today on Home', async ({ page, account }) => {
  await account.seedShoot();

  await page.goto('/');

  await expect(getPayClock(page)).toContainText('Shooting Today');
});

test('a shoot dated today exports to the calendar', async ({ page, account }) => {
  await account.seedShoot({ date: NIGHT_DATE });
  await restartApp(page, { date: NIGHT_DATE, time: '12:00' });

  await pressButton(getPayClock(page), /^Harbor Lights/);
  await pressButton(page, 'Add to calendar');

  await expect
    .poll(() => readDeviceState(page))
    .toMatchObject({
      calendarEvents: [{ title: 'Harbor Lights', startDate: '2025-01-12T15:00:00.000Z' }],
    });
});

test('an offline night shoot logged across restarts pays $1,175.00', async ({ page, account }) => {
  await account.seedShoot({ date: NIGHT_DATE, callTime: '18:00' });
  await pressClockButton(page, 'Check in', { date: NIGHT_DATE, time: '17:50' });
  await goOffline(page);

  await pressClockButton(page, 'Start meal', { date: NIGHT_DATE, time: '23:45' });
  await pressClockButton(page, 'End meal', { date: NEXT_DATE, time: '00:15' });
  await pressClockButton(page, 'Wrap', { date: NEXT_DATE, time: '03:00' });

  await expect(page.getByText('Gross for 8.5 hours$1,175.00').last()).toBeVisible();
});

test('the pay clock keeps running while midnight passes', async ({ page, account }) => {
  await account.seedShoot({ date: NIGHT_DATE, callTime: '18:00' });
  await pressClockButton(page, 'Check in', { date: NIGHT_DATE, time: '17:50' });

  await page.clock.fastForward('06:20:00');

  await expect(getPayClock(page)).toContainText('earned so far · 6 h 10 min');
});

test('a meal in progress reaches a second device', async ({ page, account, openDevice }) => {
  await account.seedShoot({ date: NIGHT_DATE, callTime: '18:00' });
  await pressClockButton(page, 'Start meal', { date: NIGHT_DATE, time: '23:45' });

  const secondPage = await openDevice({ account });
  await restartApp(secondPage, { date: NEXT_DATE, time: '00:05' });

  await expect(getPayClock(secondPage)).toContainText('Meal so far: 20 min');
});
