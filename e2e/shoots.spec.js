import { expect, getButton, getHeading, getRelativeDate, pressButton, test } from './support';

async function openShootFromList(page, account, shootFields) {
  await account.seedShoot({ date: getRelativeDate(3), ...shootFields });
  await page.goto('/shoots');
  await pressButton(page, /Harbor Lights/);
}

test('canceling a shoot scrolls to its notice', async ({ page, account }) => {
  await openShootFromList(page, account);

  await pressButton(page, 'Cancel shoot');
  await pressButton(page, 'No pay');

  await expect(page.getByText('This shoot is canceled')).toBeInViewport();
});

test('a day canceled with half pay is owed half its rate', async ({ page, account }) => {
  await openShootFromList(page, account, { date: getRelativeDate(-1) });

  await pressButton(page, 'Cancel shoot');
  await pressButton(page, /^Half pay/);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(getButton(page, /^Next check/)).toContainText('$500.00');
});

test('a restored shoot is upcoming again', async ({ page, account }) => {
  await openShootFromList(page, account, { isCanceled: true });

  await pressButton(page, 'Restore shoot');
  await pressButton(page, 'Back');

  await expect(getHeading(page, 'Upcoming')).toBeVisible();
});

test('deleting the only shoot returns to the empty list', async ({ page, account }) => {
  await openShootFromList(page, account);

  await pressButton(page, 'Delete shoot');
  await pressButton(page, 'Delete');

  await expect(getHeading(page, 'No shoots yet')).toBeVisible();
});

test('a search finds a day by the date on its row', async ({ page, account }) => {
  await account.seedShoot({ date: '2026-01-05', production: { title: 'Night Desk' } });
  await account.seedShoot({ date: '2026-01-15' });
  await page.goto('/shoots');

  await pressButton(page, 'Search shoots');
  await page.getByRole('searchbox').fill('jan 5');

  await expect(page.getByTestId('listRow')).toHaveText([/Night Desk/]);
});
