import { readFileSync } from 'node:fs';

import {
  expect,
  expectDecodedImage,
  fillField,
  getHeading,
  goOffline,
  goOnline,
  pickFile,
  pressButton,
  test,
} from './support';

test('the profile photo appears on a second device', async ({ page, account, openDevice }) => {
  const secondPage = await openDevice({ account });
  await secondPage.goto('/');
  await page.goto('/profile');

  await pressButton(page, 'Change photo');
  await pickFile(page, 'Choose from library');

  await expectDecodedImage(secondPage, 'Profile photo');
});

test('a tax rate changed offline waits in Backup until the device reconnects', async ({
  page,
  account,
}) => {
  await page.goto('/profile');
  await pressButton(page, /^Tax rate/);
  await goOffline(page);
  await fillField(page, 'Percent withheld', '22.5');
  await pressButton(page, 'Save');
  await pressButton(page, /^Backup/);
  await expect(getHeading(page, 'Waiting for signal')).toBeVisible();

  await goOnline(page);

  await expect(getHeading(page, 'Everything is backed up')).toBeVisible();
  expect(await account.fetchRecords('profiles')).toMatchObject([{ taxRatePct: 22.5 }]);
});

test('"Export all my data" holds every record on the server', async ({ page, account }) => {
  await account.seedDemoRecords();
  await page.goto('/profile');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^Export all my data/),
  ]);

  const exportedData = JSON.parse(readFileSync(await download.path(), 'utf8'));
  for (const [collection, records] of Object.entries(await account.pullRecords())) {
    // Field times only serve the merge between devices, so the export omits them.
    const expectedRecords = records.map(({ changedAtByField: _fieldTimes, ...record }) => record);
    expect(exportedData[collection]).toEqual(expect.arrayContaining(expectedRecords));
  }
});
