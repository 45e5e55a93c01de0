import {
  expect,
  getButton,
  getRelativeDate,
  goOffline,
  pressButton,
  selectRadio,
  test,
} from './support';
import { addDays, getWeekStart } from '../src/domain/dates';
import { buildPayment } from '../tests/support/factories';

// The Sunday that starts the last full week from Sunday to Saturday.
const SUNDAY = addDays(getWeekStart(getRelativeDate(1)), -8);
const MARQUEE = { title: 'Canyon County', payrollCompany: 'Marquee Payroll' };
const BACKLOT = { title: 'Night Desk', payrollCompany: 'Backlot Pay Services' };

function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

test.beforeEach(async ({ account }) => {
  await account.seedShoot({ date: addDays(SUNDAY, 2), production: MARQUEE, paycheck: {} });
});

test('an actor copies last week’s figures offline', async ({ page, account }) => {
  await account.seedShoot({ date: addDays(SUNDAY, 4), production: BACKLOT, paycheck: {} });
  const residual = { kind: 'residual', receivedDate: addDays(SUNDAY, 3), payStubGrossCents: 4317 };
  await account.pushRecords({ payments: [buildPayment({ ...residual, receivedCents: 3500 })] });
  await page.goto('/earnings');
  await pressButton(page, /^Week by week/);
  await goOffline(page);
  await page
    .context()
    .grantPermissions(['clipboard-read', 'clipboard-write'], { origin: process.env.E2E_APP_URL });

  await pressButton(page, /^\$3,500\.00 Gross/);
  await expect.poll(() => readClipboard(page)).toBe('3500.00');
  await pressButton(page, 'Residuals received $43.17');
  await expect.poll(() => readClipboard(page)).toBe('43.17');
  await pressButton(page, /^Marquee Payroll/);
  await pressButton(page, 'Marquee Payroll Employer');
  await expect.poll(() => readClipboard(page)).toBe('Marquee Payroll');
});

test('a week with an estimate leads to its day', async ({ page, account }) => {
  const { shoot } = await account.seedShoot({ date: addDays(SUNDAY, -3), production: BACKLOT });
  await page.goto('/earnings/weeks');

  await pressButton(page, /needs times.*Estimate/);
  await pressButton(page, /This day is an estimate/);

  await expect(page).toHaveURL(`/shoot/${shoot.id}`);
});

test('weeks from Monday move a Sunday to the week before, and the choice is backed up', async ({
  page,
  account,
}) => {
  await account.seedShoot({ date: SUNDAY, production: BACKLOT, paycheck: {} });
  await page.goto('/earnings/weeks');
  await expect(getButton(page, /^\$3,500\.00 Gross/)).toBeVisible();

  await selectRadio(page, 'Monday to Sunday');

  await expect(getButton(page, /^\$1,750\.00 Gross/)).toBeVisible();
  await expect
    .poll(() => account.fetchRecords('profiles'))
    .toMatchObject([{ claimWeekStart: 'monday' }]);
});

test('When worked counts the unpaid day that When paid leaves out', async ({ page }) => {
  await page.goto('/earnings');
  await expect(getButton(page, 'Record a check')).toBeVisible();

  await selectRadio(page, 'When worked');
  await pressButton(page, /^Marquee Payroll.*\$1,750\.00/);

  await expect(getButton(page, /Canyon County.*12\.0\shours/)).toBeVisible();
});
