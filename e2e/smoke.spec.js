import { expect, getButton, goOffline, goOnline, openDeveloperPanel, test } from './support';

test('a stored session opens the tabs after an offline restart', async ({ page, account }) => {
  await account.seedShoot();
  await page.goto('/shoots');
  const shootsTab = page.getByRole('tab', { name: 'Shoots', selected: true });
  await expect(shootsTab).toBeVisible();

  await goOffline(page);
  await page.reload();

  await expect(shootsTab).toBeVisible();
});

test('a device that started offline syncs after reconnecting', async ({ page, account }) => {
  await account.seedShoot({ production: { title: 'Harbor Lights' } });
  await goOffline(page);
  await page.goto('/shoots');

  await goOnline(page);

  await expect(getButton(page, /Harbor Lights/)).toBeVisible();
});

test('the keyboard shortcut opens the developer panel', async ({ page }) => {
  await page.goto('/');
  await expect(page).toHaveURL('/sign-in');

  await openDeveloperPanel(page);

  await expect(page.getByRole('dialog', { name: 'Developer panel' })).toBeVisible();
});
