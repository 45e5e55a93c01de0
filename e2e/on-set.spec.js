import {
  expect,
  getButton,
  goOffline,
  pressButton,
  readDeviceState,
  setClock,
  test,
} from './support';
import { getCallTimestamp } from '../src/domain/shoots/shootTimes';

// A fixed night in the past, because a daylight-saving transition would change the pay.
const NIGHT_DATE = '2025-01-12';
const NEXT_DATE = '2025-01-13';

function getPayClock(page) {
  return page.getByRole('group', { name: 'Pay clock' });
}

async function restartApp(page, { date, time }) {
  await setClock(page, date, time);
  await page.goto('/');
}

/** Restarts the app at `localTime`, presses a clock button and waits until the save removes it. */
async function pressClockButton(page, name, localTime) {
  const button = getButton(getPayClock(page), name);
  await restartApp(page, localTime);
  await button.click();
  await expect(button).toBeHidden();
}

test('a shoot dated today shows Shooting Today on Home and exports to the calendar', async ({
  page,
  account,
}) => {
  const { shoot } = await account.seedShoot();
  await page.goto('/');
  await expect(getPayClock(page)).toContainText('Shooting Today');

  await pressButton(getPayClock(page), /^Harbor Lights/);
  await pressButton(page, 'Add to calendar');

  const startDate = new Date(getCallTimestamp(shoot)).toISOString();
  await expect
    .poll(() => readDeviceState(page))
    .toMatchObject({ calendarEvents: [{ title: 'Harbor Lights', startDate }] });
});

test('two shoots on one day each have a pay clock', async ({ page, account }) => {
  await account.seedShoot();
  await account.seedShoot({ callTime: '18:00', production: { title: 'Night Desk' } });

  await page.goto('/');

  await expect(getPayClock(page)).toContainText(['Harbor Lights', 'Night Desk']);
});

test('an offline night shoot survives midnight and restarts, and pays $1,175.00', async ({
  page,
  account,
}) => {
  await account.seedShoot({ date: NIGHT_DATE, callTime: '18:00' });
  await pressClockButton(page, 'Check in', { date: NIGHT_DATE, time: '17:50' });
  await goOffline(page);
  await pressClockButton(page, 'Start meal', { date: NIGHT_DATE, time: '23:45' });

  await pressClockButton(page, 'End meal', { date: NEXT_DATE, time: '00:15' });
  await expect(getPayClock(page)).toContainText('Shooting Today');
  await pressClockButton(page, 'Wrap', { date: NEXT_DATE, time: '03:00' });

  await expect(page.getByText('Meal 11:45 PM – 12:15 AM')).toBeVisible();
  await expect(page.getByText('Gross for 8.5 hours$1,175.00')).toBeVisible();
});

test('the pay clock keeps running while midnight passes', async ({ page, account }) => {
  await account.seedShoot({ date: NIGHT_DATE, callTime: '18:00' });
  await pressClockButton(page, 'Check in', { date: NIGHT_DATE, time: '17:50' });

  await page.clock.fastForward('06:20:00');

  await expect(getPayClock(page)).toContainText('earned so far · 6 h 10 min');
  await expect(getPayClock(page)).toContainText('Shooting Today');
});

test('a meal in progress reaches a second device', async ({ page, account, openDevice }) => {
  await account.seedShoot({ date: NIGHT_DATE, callTime: '18:00' });
  await pressClockButton(page, 'Start meal', { date: NIGHT_DATE, time: '23:45' });

  const secondPage = await openDevice({ account });
  await restartApp(secondPage, { date: NEXT_DATE, time: '00:05' });

  await expect(getPayClock(secondPage)).toContainText('Meal so far: 20 min');
});
