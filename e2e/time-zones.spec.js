import { expect, pressButton, readDeviceState, test } from './support';
import { getPayClock, restartApp } from './support/clock';
import { buildLocalTime, DATE } from './support/shootDay';

test.describe('a New York job on a device in Los Angeles', () => {
  const JOB = { date: DATE, callTime: '09:00', timeZone: 'America/New_York' };

  test('counts down in New York time', async ({ page, account }) => {
    await account.seedShoot(JOB);

    await restartApp(page, buildLocalTime('05:15'));

    await expect(getPayClock(page)).toContainText(/in 45\smin.*New York time/);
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
