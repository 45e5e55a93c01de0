import {
  expect,
  fillField,
  getButton,
  pickDateTime,
  pressButton,
  readDeviceState,
  selectRadio,
  test,
} from './support';
import { getPayClock, pressClockButton, restartApp } from './support/clock';
import { buildLocalTime, DATE, fetchShoot, getPayTotal, PREVIOUS_DATE } from './support/shootDay';

test.describe('the night the clocks go back', () => {
  const NIGHT = { date: '2026-10-31', callTime: '19:30' };

  test('counts a meal tapped in the second 01:00 hour', async ({ page, account }) => {
    await account.seedShoot(NIGHT);
    const secondHour = { date: '2026-11-01', isSecondOccurrence: true };

    await pressClockButton(page, 'Start meal', { ...secondHour, time: '01:10' });
    await pressClockButton(page, 'End meal', { ...secondHour, time: '01:40' });
    await pressClockButton(page, 'Wrap', buildLocalTime('06:00', '2026-11-01'));

    await expect(getPayTotal(page, 'Gross for 11.0 hours')).toBeVisible();
    await expect(getButton(page, /^2 meal penalties.*\$60\.00/)).toBeVisible();
  });

  test('asks which 01:30 a typed wrap means', async ({ page, account }) => {
    const { shoot } = await account.seedShoot({ ...NIGHT, wrapTime: '03:00', wrapsNextDay: true });
    await page.goto(`/shoot/${shoot.id}/pay`);
    await pressButton(page, 'Edit times');

    await pickDateTime(page, 'Wrap', '01:30');
    await selectRadio(page, 'After the change');
    await pressButton(page, 'Save');

    await expect(getPayTotal(page, 'Gross for 7.0 hours')).toBeVisible();
  });
});

test.describe('a New York job on a device in Los Angeles', () => {
  const JOB = { date: DATE, callTime: '09:00', timeZone: 'America/New_York' };

  test('takes its zone from the pin', async ({ page, account }) => {
    const { shoot } = await account.seedShoot({ date: DATE });
    await restartApp(page, buildLocalTime('12:00', PREVIOUS_DATE), `/shoot/${shoot.id}/edit`);

    await pressButton(page, /^Location/);
    await fillField(page, 'Coordinates', '40.7128, -74.006');
    await pressButton(page, 'Done');
    await pressButton(page, 'Save shoot');

    await expect.poll(() => fetchShoot(account)).toMatchObject({ timeZone: 'America/New_York' });
  });

  test('counts down in New York time', async ({ page, account }) => {
    await account.seedShoot(JOB);

    await restartApp(page, buildLocalTime('05:15'));

    await expect(getPayClock(page)).toContainText(/New York time.*[^h]45\sminuntil call/);
  });

  test('lands in the calendar in New York time', async ({ page, account }) => {
    const { shoot } = await account.seedShoot(JOB);
    await restartApp(page, buildLocalTime('05:15'), `/shoot/${shoot.id}`);

    await pressButton(page, 'Add to calendar');

    await expect
      .poll(() => readDeviceState(page))
      .toMatchObject({ calendarEvents: [{ startDate: '2025-01-09T14:00:00.000Z' }] });
  });
});
