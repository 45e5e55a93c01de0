import {
  expect,
  fillField,
  getButton,
  getHeading,
  getRelativeDate,
  getVisibleText,
  goOffline,
  goOnline,
  pickFile,
  pressButton,
  readDeviceState,
  selectRadio,
  startTapCounter,
  test,
} from './support';
import { getWeekStart } from '../src/domain/dates';
import { buildPaymentFor, buildStandInWeek } from '../tests/domain/payments/support';
import { buildRecords } from '../tests/support/factories';

// Five overdue days worth $2,481.25.
const WEEK = buildStandInWeek(getWeekStart(getRelativeDate(-35)));
const WEEK_PATH = `/paycheck/${WEEK[0].shoot.id}`;

function seedWeek(account, paymentFields) {
  const payments = paymentFields
    ? [buildPaymentFor(WEEK, { receivedDate: getRelativeDate(-7), ...paymentFields })]
    : [];
  return account.pushRecords({ ...buildRecords(WEEK), paychecks: [], payments });
}

test('five days are recorded from Payments in 4 taps and 2 fields, even past an older check', async ({
  page,
  account,
}) => {
  await seedWeek(account);
  await account.seedShoot({ date: getRelativeDate(-90), paycheck: {} });
  await page.goto('/payments');
  const readTapCount = await startTapCounter(page);

  await pressButton(page, 'Record a check');
  await pressButton(page, /Change$/);
  await pressButton(page.getByRole('dialog'), /Night Desk/);
  await fillField(page, 'Gross on the stub', '2,346.25');
  await fillField(page, 'Amount received', '1,801.40');
  await pressButton(page, 'Save check');

  await expect(getVisibleText(page, 'This check looks short by')).toBeVisible();
  expect(await readTapCount()).toBe(4);
  await expect
    .poll(() => account.fetchRecords('payments'))
    .toMatchObject([
      {
        shootIds: WEEK.map(({ shoot }) => shoot.id),
        payStubGrossCents: 234625,
        receivedCents: 180140,
        receivedDate: getRelativeDate(0),
      },
    ]);
});

test('one day is recorded from its check in 2 taps and no field', async ({ page, account }) => {
  const { shoot } = await account.seedShoot({ date: getRelativeDate(-3), paycheck: {} });
  await page.goto(`/paycheck/${shoot.id}`);
  const readTapCount = await startTapCounter(page);

  await pressButton(page, 'Record this check');
  await pressButton(page, 'Save check');

  await expect(getVisibleText(page, /^Paid \w+ \d+$/)).toBeVisible();
  expect(await readTapCount()).toBe(2);
});

test('the verdict and its cause show while the stub is typed', async ({ page, account }) => {
  await seedWeek(account);
  await page.goto('/payment/new');

  await fillField(page, 'Gross on the stub', '2346.25');

  await expect(getVisibleText(page, '$135.00 short')).toBeVisible();
  await expect(getVisibleText(page, /^That equals one day’s double time\./)).toBeVisible();
});

test('a remainder is owed until a second check settles it', async ({ page, account }) => {
  await seedWeek(account, { payStubGrossCents: 234625 });
  await page.goto('/payments');
  await expect(page.getByRole('img', { name: /\$135\.00 short/ })).toBeVisible();

  await pressButton(page, 'Record a check');
  await fillField(page, 'Gross on the stub', '135');
  await pressButton(page, 'Save check');
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'No checks to wait for.')).toBeVisible();
});

test('the email states the deadline and late fee that the screen shows', async ({
  page,
  account,
}) => {
  await seedWeek(account);
  await page.goto(WEEK_PATH);
  const caption = await getVisibleText(page, /^Due in the mail/).textContent();
  const [deadline, arithmetic] = caption.replace('Due in the mail ', '').split('\n');

  await pressButton(page, 'Email payroll');

  await expect(getHeading(page, 'Log this email?')).toBeVisible();
  const [{ body }] = (await readDeviceState(page)).openedLinks;
  expect(body).toContain(`is ${deadline}`);
  expect(body).toContain(arithmetic);
});

test('a residual is recorded without a shoot', async ({ page, account }) => {
  await page.goto('/payments');

  await pressButton(page, 'Record a check');
  await selectRadio(page, 'Residual');
  await fillField(page, 'Amount received', '32.38');
  await fillField(page, 'Production (optional)', 'Harbor Lights');
  await pressButton(page, 'Save check');
  await pressButton(page, 'Back');

  await expect(getButton(page, /Harbor Lights.*Residual.*\$32\.38.*Paid/)).toBeVisible();
  expect(await account.fetchRecords('shoots')).toEqual([]);
});

test('a stub photo added in the form belongs to the saved check', async ({ page, account }) => {
  await seedWeek(account);
  await page.goto('/payment/new');

  await pressButton(page, /Stub photo and more/);
  await pressButton(page, 'Add a stub photo');
  await pickFile(page, 'Take a photo');
  await pressButton(page, 'Save check');

  await expect(getHeading(page, 'Check')).toBeVisible();
  await expect(getButton(page, /Pay stub, /)).toBeVisible();
});

test('a check recorded on two devices is questioned until one copy is deleted', async ({
  page,
  account,
  openDevice,
}) => {
  await seedWeek(account);
  const pages = [page, await openDevice({ account })];
  for (const devicePage of pages) {
    await devicePage.goto('/payment/new');
    await fillField(devicePage, 'Gross on the stub', '2481.25');
    await goOffline(devicePage);
    await pressButton(devicePage, 'Save check');
    await expect(getHeading(devicePage, 'Check')).toBeVisible();
  }

  await Promise.all(pages.map(goOnline));
  await pressButton(page, 'Compare');
  await pressButton(page, 'Delete this one, the first check');
  await pressButton(page, 'Delete');

  await expect.poll(() => account.fetchRecords('payments')).toHaveLength(1);
});

test('a check leads to its production and on to booking more days', async ({ page, account }) => {
  await seedWeek(account);
  await page.goto(WEEK_PATH);

  await pressButton(page, /Weeks, contacts and files/);
  await pressButton(page, 'Book more days');

  await expect(page.getByRole('textbox', { name: /^Production/ })).toHaveValue('Night Desk');
});
