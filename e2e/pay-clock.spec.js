import { expect, test } from './support';
import { getPayClock, restartApp } from './support/clock';
import { buildLocalTime, DATE, NEXT_DATE } from './support/shootDay';

test.describe('Home', () => {
  test('runs yesterday’s open day, with its date, without a check-in', async ({
    page,
    account,
  }) => {
    await account.seedShoot({ date: DATE, callTime: '18:00' });

    await restartApp(page, buildLocalTime('00:30', NEXT_DATE));

    await expect(getPayClock(page)).toContainText(/Thu,\sJan\s9.*earned so far\s· 6\sh\s30\smin/);
  });
});
