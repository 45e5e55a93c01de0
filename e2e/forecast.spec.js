import { expect, getRelativeDate, test } from './support';

test('Forecast totals unpaid checks and bookings, without canceled ones', async ({
  page,
  account,
}) => {
  await account.seedShoot({ date: getRelativeDate(-1), paycheck: {} });
  await account.seedShoot({ date: getRelativeDate(14) });
  await account.seedShoot({ date: getRelativeDate(15), isCanceled: true });

  await page.goto('/forecast');

  await expect(page.getByText('$2,750', { exact: true })).toBeVisible();
});

test('pressing a bar lists the payments of its week', async ({ page, account }) => {
  await account.seedShoot({ date: getRelativeDate(-1), paycheck: {} });
  await account.seedShoot({ date: getRelativeDate(14), production: { title: 'Paper Moons' } });
  await page.goto('/forecast');

  await page.getByRole('radio', { name: /\$1,000 booked/ }).click();

  await expect(page.getByRole('button', { name: /Paper Moons.*\$1,000\.00/ })).toBeVisible();
});

test('a goal that is nearly reached shows its message on Home', async ({ page, account }) => {
  await account.seedShoot({ paycheck: {} });
  await page.goto('/');

  await page.getByRole('button', { name: /Set a goal for this month/ }).click();
  await page.getByRole('button', { name: 'Set a goal', exact: true }).click();
  await page.getByLabel('Monthly goal').fill('2,000');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /Almost there\. \$250 to go/ })).toBeVisible();
});

test('Budget subtracts a new category from the money received', async ({ page, account }) => {
  await account.seedShoot({
    paycheck: {},
    payment: { receivedDate: getRelativeDate(0), receivedCents: 131250 },
  });
  await page.goto('/budget');

  await page.getByRole('button', { name: 'Add category' }).click();
  await page.getByLabel('Name').fill('Classes');
  await page.getByLabel('Planned amount').fill('300');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('$1,012.50')).toBeVisible();
});
