import {
  buildJobRows,
  buildWorkbook,
  JOBS_CSV,
  RESIDUALS_CSV,
} from '../../tests/support/importFiles';
import { expect, getButton, getHeading, pressButton } from '../support';
import { pickFile } from '../support/files';

const AMBIGUOUS_CSV = `Date,Show,Rate,Hours,Days,OT,Per diem,Amount paid,Status,Balance
5/4/26,Pine Ridge,187/10,13,,,,,Paid,150
5/5/26,Pine Ridge,187/10,,,2,,,Unpaid,
5/12/26,The Residuals,231,,,,,,Unpaid,
6/1/26,Late Bus,22,11,,,,,Unpaid,
6/15/26,Glass Harbor,400,,3,,60,500,Paid,`;

async function openFile(page, name, content) {
  await page.goto('/import');
  await pickFile(page, 'Choose a file', {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

async function openPreview({ page }) {
  await openFile(page, 'Background jobs.csv', JOBS_CSV);
  await expect(getButton(page, 'Import 4 days')).toBeVisible();
}

async function importJobs({ page }) {
  await openPreview({ page });
  await pressButton(page, 'Import 4 days');
  await expect(getHeading(page, '4 days and 2 checks imported')).toBeVisible();
}

async function openPreviewSheet(page, buttonName) {
  await openPreview({ page });
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
}

const SCREENS = {
  async import({ page }) {
    await page.goto('/import');
    await expect(getHeading(page, 'Bring your history')).toBeVisible();
  },
  'import-preview': openPreview,
  'import-problems-sheet': ({ page }) => openPreviewSheet(page, /^1 row needs a look/),
  'import-column-sheet': ({ page }) => openPreviewSheet(page, /^Gross/),
  async 'import-workbook'({ page }) {
    const [header, ...rows] = buildJobRows(137).map((cells) => cells.slice(0, -1));
    const sheets = {
      2025: [header, ...rows.slice(0, 60)],
      2026: [header, ...rows.slice(60)],
      Mileage: [
        ['Date', 'From', 'Miles'],
        ['5/4/26', 'Home', 31],
      ],
    };
    await openFile(page, 'Background jobs.xlsx', buildWorkbook(sheets));
    await expect(getButton(page, 'Import 137 days')).toBeVisible();
  },
  async 'import-unmatched'({ page }) {
    await openFile(page, 'Work.csv', 'Date,What,Money\n5/4/26,Pine Ridge,230');
    await expect(getHeading(page, 'Columns')).toBeVisible();
  },
  async 'import-residuals'({ page }) {
    await openFile(page, 'Residuals.csv', RESIDUALS_CSV);
    await expect(getButton(page, 'Import 3 checks')).toBeVisible();
  },
  async 'import-error'({ page }) {
    await openFile(page, 'Jobs.csv', Buffer.from(JOBS_CSV, 'latin1'));
    await expect(getHeading(page, 'This file can’t be imported')).toBeVisible();
  },
  async 'import-questions'({ page }) {
    await openFile(page, 'My jobs.csv', AMBIGUOUS_CSV);
    await expect(getHeading(page, /^\d+ questions$/)).toBeVisible();
  },
  async 'import-differences'({ page }) {
    await importJobs({ page });
    const content = JOBS_CSV.replace('$212.50,$180.00', '$262.50,$220.00')
      .replace('175/12', '190/12')
      .replace('Señora Díaz', 'Señora Díaz S2');
    await openFile(page, 'Background jobs.csv', content);
    await pressButton(page, 'Update all');
    await expect(getButton(page, 'Import 2 corrections')).toBeVisible();
  },
  'import-done': importJobs,
  async 'import-history'({ page }) {
    await importJobs({ page });
    await page.reload();
    await expect(getHeading(page, 'Earlier imports')).toBeVisible();
  },
  async 'import-nothing-new'({ page }) {
    await importJobs({ page });
    await openFile(page, 'Background jobs.csv', JOBS_CSV);
    await expect(getButton(page, /^4 rows are already here/)).toBeVisible();
  },
};

export const importScreens = Object.entries(SCREENS).map(([name, open]) => ({
  name,
  accounts: ['new'],
  open,
}));
