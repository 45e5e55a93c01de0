import { expect, getRelativeDate, pickDateTime, test } from './support';

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function locateVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Logs a $1,000 principal day from 07:00 to 19:30 with one 30-minute meal, and opens its pay. */
async function calculateTwelveHourDay(page) {
  await page.goto('/');
  await clickButton(page, 'Add shoot');
  await page.getByRole('textbox', { name: 'Production' }).fill('Harbor Lights');
  await page.getByRole('radio', { name: 'Principal' }).click();
  await pickDateTime(page, 'Date', getRelativeDate(-1));
  await pickDateTime(page, 'Call', '07:00');
  await pickDateTime(page, 'Wrap', '19:30');
  await clickButton(page, 'Add meal');
  await page.getByRole('textbox', { name: 'Rate' }).fill('1,000');
  await clickButton(page, 'Save shoot');
  await clickButton(page, 'Calculate pay');
}

test('a 12-hour $1,000 day shows $1,750.00 gross and $1,312.50 take-home', async ({
  page,
  account: _account,
}) => {
  await calculateTwelveHourDay(page);

  await expect(page.getByText('Gross for 12.0 hours')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Overtime 4 h × $125.00 × 1.5 $750.00' }),
  ).toBeVisible();
  await expect(locateVisibleText(page, '$1,750.00')).toBeVisible();
  await expect(locateVisibleText(page, '$1,312.50')).toBeVisible();
});

test('a saved paycheck reaches the server and a second device', async ({
  page,
  account,
  openDevice,
}) => {
  await calculateTwelveHourDay(page);

  await clickButton(page, 'Save paycheck');

  await expect
    .poll(() => account.fetchRecords('paychecks'))
    .toMatchObject([
      { grossCents: 175000, takeHomeCents: 131250, expectedDate: getRelativeDate(6) },
    ]);
  const secondPage = await openDevice({ account });
  await secondPage.goto('/payments');
  await expect(
    secondPage.getByRole('button', { name: /Harbor Lights.*\$1,750\.00.*Expected/ }),
  ).toBeVisible();
});

test('an edited line keeps its amount when the shoot is edited', async ({ page, account }) => {
  const { shoot } = await account.seedShoot({ date: getRelativeDate(-1), paycheck: {} });
  await page.goto(`/shoot/${shoot.id}`);
  await clickButton(page, 'View pay');
  await clickButton(page, /^Day rate/);
  await page.getByRole('textbox', { name: 'Amount' }).fill('1,100');
  await clickButton(page, 'Done');
  await clickButton(page, 'Save paycheck');

  await clickButton(page, 'Edit shoot');
  await pickDateTime(page, 'Wrap', '17:30');
  await clickButton(page, 'Save shoot');

  await expect
    .poll(() => account.fetchRecords('paychecks'))
    .toMatchObject([{ payLines: [{ amountCents: 110000 }, { amountCents: 37500 }] }]);
});
