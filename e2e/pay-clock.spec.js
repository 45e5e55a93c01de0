import {
  expect,
  getVisibleText,
  pickDateTime,
  pressButton,
  readDeviceState,
  test,
} from './support';
import { getPayClock, pressClockButton, restartApp } from './support/clock';
import { buildLocalTime, DATE, fetchShoot, NEXT_DATE, PREVIOUS_DATE } from './support/shootDay';
import { buildMealBreak } from '../tests/support/factories';

test.describe('Home', () => {
  const OVERNIGHT = { date: DATE, callTime: '23:00', wrapTime: '05:00', wrapsNextDay: true };

  test('runs yesterday’s open day, with its date, without a check-in', async ({
    page,
    account,
  }) => {
    await account.seedShoot({ date: DATE, callTime: '18:00' });

    await restartApp(page, buildLocalTime('00:30', NEXT_DATE));

    await expect(getPayClock(page)).toContainText(/Thu, Jan 9.*earned so far · 6\sh\s30\smin/);
  });

  test('stops an open day 24 hours after call', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, callTime: '18:00' });

    await restartApp(page, buildLocalTime('18:00', NEXT_DATE));

    await expect(getVisibleText(page, 'Nothing booked')).toBeVisible();
  });

  test('shows a day wrapped at 05:00 with its total and Undo wrap', async ({ page, account }) => {
    await account.seedShoot(OVERNIGHT);

    await restartApp(page, buildLocalTime('05:05', NEXT_DATE));

    await expect(getPayClock(page)).toContainText(/Undo wrap.*\$1,075\.00/);
  });

  test('shows tomorrow’s call beside a day wrapped today', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, wrapTime: '12:00' });
    await account.seedShoot({ date: NEXT_DATE, production: { title: 'Night Desk' } });

    await restartApp(page, buildLocalTime('20:00'));

    await expect(getPayClock(page)).toContainText('Shooting Today');
    await expect(page.getByRole('group', { name: 'Next shoot' })).toContainText('Night Desk');
  });

  test('takes the check-in for a 00:15 call at 23:45', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, callTime: '00:15' });

    await pressClockButton(page, 'Check in', buildLocalTime('23:45', PREVIOUS_DATE));

    await expect(getPayClock(page)).toContainText('Checked in 11:45 PM');
  });

  test('reopens on Undo wrap the meal that Wrap ended', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, mealBreaks: [buildMealBreak('13:00', null)] });
    await pressClockButton(page, 'Wrap', buildLocalTime('13:10'));

    await pressClockButton(page, 'Undo wrap', buildLocalTime('13:12'));

    await expect(getPayClock(page)).toContainText('Meal so far: 12 min');
  });

  test('includes an overridden line in the running total', async ({ page, account }) => {
    const paycheck = { lineOverrides: [{ id: 'base', amountCents: 120000 }] };
    await account.seedShoot({ date: DATE, wrapTime: null, mealBreaks: [], paycheck });

    await restartApp(page, buildLocalTime('09:00'));

    await expect(getPayClock(page)).toContainText('$1,200.00');
  });

  test('lets the actor correct an unknown time zone', async ({ page, account }) => {
    await account.seedShoot({ date: DATE, timeZone: 'Mars/Olympus' });
    await restartApp(page, buildLocalTime('09:00'));

    await pressButton(getPayClock(page), 'Check this day’s times');
    await pressButton(page, 'Use Los Angeles time');
    await pressButton(page, 'Save');

    await expect(getPayClock(page)).toContainText('earned so far · 2 h');
  });
});

test('moving a shoot clears its check-in', async ({ page, account }) => {
  const { shoot } = await account.seedShoot({ date: DATE, checkInAt: '2025-01-09T14:50:00.000Z' });
  await restartApp(page, buildLocalTime('09:00'), `/shoot/${shoot.id}/edit`);

  await pickDateTime(page, 'Date', NEXT_DATE);
  await pressButton(page, 'Save shoot');

  await expect.poll(() => fetchShoot(account)).toMatchObject({ date: NEXT_DATE, checkInAt: null });
});

test('a booking schedules its three reminders', async ({ page, account }) => {
  await account.seedShoot({ date: DATE });

  await restartApp(page, buildLocalTime('12:00', PREVIOUS_DATE));

  await expect
    .poll(() => readDeviceState(page))
    .toMatchObject({
      notifications: [
        {
          title: 'Harbor Lights tomorrow',
          deliveryTimestamp: Date.parse('2025-01-08T19:00-08:00'),
        },
        {
          title: 'Meal penalty in 10 minutes',
          deliveryTimestamp: Date.parse('2025-01-09T12:50-08:00'),
        },
        { title: 'Still on set?', deliveryTimestamp: Date.parse('2025-01-09T21:00-08:00') },
      ],
    });
});
