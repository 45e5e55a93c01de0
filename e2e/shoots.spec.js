import { expect, getButton, getRelativeDate, pressButton, test } from './support';

async function openShootFromList(page, account, shootFields) {
  await account.seedShoot({ date: getRelativeDate(3), ...shootFields });
  await page.goto('/shoots');
  await pressButton(page, /Harbor Lights/);
}

test('canceling a shoot scrolls to its notice', async ({ page, account }) => {
  await openShootFromList(page, account);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Cancel shoot');
  await pressButton(page, 'No pay');

  await expect(page.getByText('This shoot is canceled')).toBeInViewport();
});

test('a day canceled with half pay is owed half its rate', async ({ page, account }) => {
  await openShootFromList(page, account, { date: getRelativeDate(-1) });

  await pressButton(page, 'More actions');
  await pressButton(page, 'Cancel shoot');
  await pressButton(page, /^Half pay/);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(getButton(page, /^Next check/)).toContainText('$500.00');
});
