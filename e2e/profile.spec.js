import { readFileSync } from 'node:fs';

import { clickButton } from './flows/auth';
import { expectDecodedImage, pickFile } from './flows/files';
import { expect, goOffline, goOnline, test } from './support';

test('the profile photo appears on a second device', async ({ page, account, openDevice }) => {
  const secondPage = await openDevice({ account });
  await secondPage.goto('/');
  await page.goto('/profile');

  await clickButton(page, 'Change photo');
  await pickFile(page, 'Choose from library');

  await expectDecodedImage(secondPage, 'Profile photo');
});

test('a tax rate changed offline waits in Backup until the device reconnects', async ({
  page,
  account,
}) => {
  await page.goto('/profile');
  await clickButton(page, /^Tax rate/);
  await goOffline(page);
  await page.getByLabel('Percent withheld').fill('22.5');
  await clickButton(page, 'Save');
  await clickButton(page, /^Backup/);
  await expect(page.getByRole('heading', { name: 'Waiting for signal' })).toBeVisible();

  await goOnline(page);

  await expect(page.getByRole('heading', { name: 'Everything is backed up' })).toBeVisible();
  expect(await account.fetchRecords('profiles')).toMatchObject([{ taxRatePct: 22.5 }]);
});

test('"Export all my data" holds every record on the server', async ({ page, account }) => {
  await account.seedDemoRecords();
  await page.goto('/profile');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, /^Export all my data/),
  ]);

  const exportedData = JSON.parse(readFileSync(await download.path(), 'utf8'));
  for (const [collection, records] of Object.entries(await account.pullRecords())) {
    expect(exportedData[collection]).toEqual(expect.arrayContaining(records));
  }
});
