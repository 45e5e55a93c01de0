import { readFile } from 'node:fs/promises';

import {
  createAccount,
  expect,
  getButton,
  getHeading,
  getVisibleText,
  goOffline,
  pressButton,
  test,
} from './support';
import { pickFile } from './support/files';
import { buildJobRows, buildWorkbook, JOBS_CSV, RESIDUALS_CSV } from '../tests/support/importFiles';

function chooseFile(page, name, content) {
  return pickFile(page, 'Choose a file', {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

async function importJobs(page) {
  await page.goto('/import');
  await chooseFile(page, 'jobs.csv', JOBS_CSV);
  await pressButton(page, 'Import 4 days');
  await expect(getHeading(page, '4 days and 2 checks imported')).toBeVisible();
}

test('the empty Home imports a job list offline', async ({ page, account: _account }) => {
  await page.goto('/');
  await expect(getButton(page, 'Import')).toBeVisible();
  await goOffline(page);

  await pressButton(page, 'Import');
  await chooseFile(page, 'jobs.csv', JOBS_CSV);
  await pressButton(page, 'Import 4 days');
  await pressButton(page, 'See your shoots');

  await expect(getButton(page, /Señora Díaz.*\$125\.00/)).toBeVisible();
});

test('a second device finds nothing new in an imported file', async ({
  page,
  account,
  openDevice,
}) => {
  await importJobs(page);
  await expect.poll(() => account.fetchRecords('shoots')).toHaveLength(4);
  const otherPage = await openDevice({ account });
  await otherPage.goto('/import');

  await chooseFile(otherPage, 'jobs copy.csv', JOBS_CSV);

  await expect(getVisibleText(otherPage, 'Nothing new')).toBeVisible();
});

test('an import is undone after a restart', async ({ page, account }) => {
  await importJobs(page);
  await expect.poll(() => account.fetchRecords('payments')).toHaveLength(2);
  await page.reload();

  await pressButton(page, 'Undo import of jobs.csv');
  await pressButton(page, 'Delete what it added');

  await expect.poll(() => account.fetchRecords('payments')).toEqual([]);
  await expect.poll(() => account.fetchRecords('shoots')).toEqual([]);
});

test('Profile imports residuals, and Payments lists them', async ({ page, account: _account }) => {
  await page.goto('/profile');

  await pressButton(page, /^Import your history/);
  await chooseFile(page, 'residuals.csv', RESIDUALS_CSV);
  await pressButton(page, 'Import 3 checks');
  await pressButton(page, 'See your payments');

  await expect(getButton(page, /Late Bus.*\$975\.00/)).toBeVisible();
});

test('a workbook of 2,000 rows shows its progress', async ({ page, account: _account }) => {
  await page.goto('/import');
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await goOffline(page);

  await chooseFile(page, 'jobs.xlsx', buildWorkbook({ Jobs: buildJobRows(2000) }));
  await pressButton(page, 'Import 2,000 days');

  await expect(page.getByRole('progressbar', { name: 'Importing' })).toBeVisible();
  await getHeading(page, '2,000 days and 500 checks imported').waitFor();
});

test('the JSON export restores a shoot into another account', async ({
  page,
  account,
  openDevice,
}) => {
  await account.seedShoot({ production: { title: 'Glass Harbor' }, locationLabel: 'Stage 4' });
  await page.goto('/profile');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, /JSON/)]);
  const otherAccount = await createAccount();
  const otherPage = await openDevice({ account: otherAccount });
  await otherPage.goto('/import');

  await chooseFile(otherPage, 'callwrap.json', await readFile(await download.path()));
  await pressButton(otherPage, 'Import 1 day');

  await expect
    .poll(() => otherAccount.fetchRecords('shoots'))
    .toMatchObject([{ locationLabel: 'Stage 4' }]);
});
