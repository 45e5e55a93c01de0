import {
  expect,
  fillField,
  getButton,
  getRelativeDate,
  getVisibleText,
  pickDateTime,
  pressButton,
  test,
} from './support';

/** Logs a $1,000 principal day from 07:00 to 19:30 with one 30-minute meal, and opens its pay. */
async function calculateTwelveHourDay(page) {
  await page.goto('/');
  await pressButton(page, 'Add shoot');
  await fillField(page, 'Production', 'Harbor Lights');
  await pickDateTime(page, 'Date', getRelativeDate(-1));
  await pickDateTime(page, 'Call', '07:00');
  await pickDateTime(page, 'Wrap', '19:30');
  await pressButton(page, 'Add meal');
  await fillField(page, 'Rate', '1,000');
  await pressButton(page, 'Save shoot');
  await pressButton(page, 'Calculate pay');
}

test('a 12-hour $1,000 day pays 4 hours of overtime for $1,750.00 gross', async ({
  page,
  account: _account,
}) => {
  await calculateTwelveHourDay(page);

  await expect(getVisibleText(page, 'Gross for 12.0 hours')).toBeVisible();
  await expect(getButton(page, 'Overtime 4 h × $125.00 × 1.5 $750.00')).toBeVisible();
  await expect(getVisibleText(page, '$1,750.00')).toBeVisible();
});

test('a $1,750.00 day at a 25% tax rate shows $1,312.50 take-home', async ({
  page,
  account: _account,
}) => {
  await calculateTwelveHourDay(page);

  await expect(getVisibleText(page, 'Deductions, 25%')).toBeVisible();
  await expect(getVisibleText(page, '$1,312.50')).toBeVisible();
});

test('a saved paycheck reaches the server and a second device', async ({
  page,
  account,
  openDevice,
}) => {
  await calculateTwelveHourDay(page);

  await pressButton(page, 'Save paycheck');

  await expect
    .poll(() => account.fetchRecords('paychecks'))
    .toMatchObject([{ lineOverrides: [], expectedDate: null }]);
  const secondPage = await openDevice({ account });
  await secondPage.goto('/payments');
  await expect(getButton(secondPage, /Harbor Lights.*\$1,750\.00.*Expected/)).toBeVisible();
});

test('an edited line keeps its amount when the shoot is edited', async ({ page, account }) => {
  const { shoot } = await account.seedShoot({ date: getRelativeDate(-1), paycheck: {} });
  await page.goto(`/shoot/${shoot.id}`);
  await pressButton(page, 'View pay');
  await pressButton(page, /^Day rate/);
  await fillField(page, 'Amount', '1,100');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save paycheck');

  await pressButton(page, 'Edit shoot');
  await pickDateTime(page, 'Wrap', '17:30');
  await pressButton(page, 'Save shoot');

  await expect(getVisibleText(page, '$1,475.00')).toBeVisible();
});

test('a wardrobe item with a fitting adds a fitting line', async ({ page, account }) => {
  const { shoot } = await account.seedShoot({ date: getRelativeDate(-1), paycheck: {} });
  await page.goto(`/shoot/${shoot.id}`);

  await pressButton(page, 'Add wardrobe item');
  await fillField(page, 'Item', 'Navy peacoat');
  await page.getByRole('switch', { name: /Fitting/ }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'View pay');

  await expect(getButton(page, /^Fitting/)).toContainText('$125.00');
});
