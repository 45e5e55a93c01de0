import {
  expect,
  fillField,
  getButton,
  getRelativeDate,
  getVisibleText,
  goOffline,
  PHOTO,
  pickFile,
  pressButton,
  selectRadio,
  startTapCounter,
  test,
} from './support';
import { downloadArchive } from './support/archive';
import { getYear } from '../src/domain/dates';
import { buildAttachment, buildExpense } from '../tests/support/factories';
import { readCsv } from '../tests/support/readCsv';

const MAX_TAP_COUNT = 4;
const TODAY = getRelativeDate(0);
const YEAR = getYear(TODAY);
const RECEIPT_NAME = `${TODAY} Classes 260.00.png`;

/** Opens `path`, and returns the number of taps that the page receives during `runSteps`. */
async function countTaps(page, path, runSteps) {
  await page.goto(path);
  const readTapCount = await startTapCounter(page);
  await runSteps();
  return readTapCount();
}

/** Types into the field that has the focus, so that a missing autofocus fails the test. */
async function enterExpense(page) {
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
  await page.keyboard.type('260');
  await selectRadio(page, 'Classes');
}

async function seedReceipt(account, fields) {
  const receipt = buildAttachment({
    kind: 'receipt',
    name: PHOTO.name,
    mimeType: PHOTO.mimeType,
    sizeBytes: PHOTO.buffer.length,
    ...fields,
  });
  await account.pushRecords({ attachments: [receipt] });
  await account.uploadFile(receipt.id, PHOTO.buffer);
}

test('an expense takes at most 4 taps and one field from Home', async ({ page, account }) => {
  const tapCount = await countTaps(page, '/', async () => {
    await pressButton(page, 'Expenses');
    await pressButton(page, 'Add an expense');
    await enterExpense(page);
    await pressButton(page, 'Save expense');
  });

  await expect(getButton(page, /^Classes.*\$260\.00/)).toBeVisible();
  await expect
    .poll(() => account.fetchRecords('expenses'))
    .toMatchObject([{ date: TODAY, category: 'classes', amountCents: 26000 }]);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('an expense saved in the current year leaves an earlier year’s list', async ({
  page,
  account,
}) => {
  await account.pushRecords({
    expenses: [buildExpense({ date: `${YEAR - 1}-06-01`, amountCents: 900 })],
  });
  await page.goto('/');
  await pressButton(page, 'Expenses');
  await pressButton(page, 'Add an expense');
  await enterExpense(page);
  await pressButton(page, 'Save expense');
  await selectRadio(page, String(YEAR - 1));

  await pressButton(page, 'Add an expense');
  await enterExpense(page);
  await pressButton(page, 'Save expense');

  await expect(getVisibleText(page, '$520.00').first()).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page).toHaveURL('/');
});

test("an expense added from a shoot takes that shoot's date in at most 4 taps", async ({
  page,
  account,
}) => {
  const { shoot } = await account.seedShoot({ date: getRelativeDate(-3), paycheck: {} });

  const tapCount = await countTaps(page, '/shoots', async () => {
    await pressButton(page, /Harbor Lights/);
    await pressButton(page, 'Add an expense');
    await enterExpense(page);
    await pressButton(page, 'Save expense');
  });

  await expect
    .poll(() => account.fetchRecords('expenses'))
    .toMatchObject([{ date: shoot.date, shootId: shoot.id }]);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('an existing receipt becomes an expense in at most 4 taps', async ({ page, account }) => {
  await seedReceipt(account);

  const tapCount = await countTaps(page, '/files', async () => {
    await pressButton(page, /Voucher\.png/);
    await pressButton(page, /^Add as an expense/);
    await enterExpense(page);
    await pressButton(page, 'Save expense');
  });

  await expect(getButton(page, 'Expense Classes $260.00')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test("an agent's commission on a recorded check lowers what was kept, not the gross", async ({
  page,
  account,
}) => {
  await account.seedShoot({ date: getRelativeDate(-3), paycheck: {} });
  await page.goto('/profile');
  await pressButton(page, /^Commissions/);
  await fillField(page, 'Agent’s percentage', '10%');
  await pressButton(page, 'Save');
  await page.getByRole('tab', { name: 'Payments' }).click();
  await pressButton(page, /Harbor Lights/);
  await pressButton(page, 'Record this check');
  await fillField(page, 'Gross on the stub', '1750');
  await fillField(page, 'Amount received', '1400');
  await pressButton(page, 'Save check');

  await pressButton(page, /^Agent, 10%/);
  await pressButton(page, 'Save expense');
  await expect.poll(() => account.fetchRecords('expenses')).toHaveLength(1);
  await expect(page).not.toHaveURL(/\/expense\//);
  await page.goto('/earnings');

  await expect(page.locator('body')).toContainText(
    /1\sday\$1,750\.00.*Deducted\$350\.00Expenses\$175\.00You kept\$1,225\.00/,
  );
});

test.describe("the accountant's ZIP, made offline", () => {
  test.beforeEach(async ({ page, account }) => {
    await account.seedShoot({ payment: { payStubGrossCents: 175000 } });
    await page.goto('/');
    await pressButton(page, 'Expenses');
    await goOffline(page);
    await pressButton(page, 'Add an expense');
    await enterExpense(page);
    await pressButton(page, 'Add receipt');
    await pickFile(page, 'Choose from library');
    await pressButton(page, 'Save expense');
    await pressButton(page, 'Back');
    await pressButton(page, 'Earnings');
    await pressButton(page, 'Send to my accountant');
  });

  test('lists the summary, four CSVs and the receipt', async ({ page }) => {
    const files = await downloadArchive(page);

    expect(Object.keys(files)).toEqual([
      `summary-${YEAR}.pdf`,
      `checks-${YEAR}.csv`,
      `days-${YEAR}.csv`,
      `expenses-${YEAR}.csv`,
      `mileage-${YEAR}.csv`,
      `receipts/${RECEIPT_NAME}`,
    ]);
  });

  test('names the receipt in the row of its expense', async ({ page }) => {
    const files = await downloadArchive(page);

    expect(readCsv(String(files[`expenses-${YEAR}.csv`]))).toMatchObject([
      { Amount: '260.00', Receipts: RECEIPT_NAME },
    ]);
  });
});

test('a receipt from another device is listed, and is in the ZIP once downloaded', async ({
  page,
  account,
}) => {
  const expense = buildExpense({ date: TODAY });
  await account.pushRecords({ expenses: [expense] });
  await seedReceipt(account, { expenseId: expense.id });
  await page.goto('/earnings');
  await pressButton(page, 'Send to my accountant');
  await expect(getVisibleText(page, RECEIPT_NAME)).toBeVisible();

  await pressButton(page, 'Download');
  const files = await downloadArchive(page);

  expect(files[`receipts/${RECEIPT_NAME}`]).toEqual(PHOTO.buffer);
});
