import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { expect, pressButton, selectRadio, test } from './support';
import { getPythonPath } from '../dev/backend/serverPaths';
import { buildAdjustment } from '../tests/support/factories';

// Python's csv module shares no code with the app's CSV writer.
const CSV_TO_JSON_SCRIPT = `
import csv, json, sys
with open(sys.argv[1], encoding="utf-8-sig", newline="") as csv_file:
    json.dump(list(csv.DictReader(csv_file, strict=True)), sys.stdout)
`;

function parseCsvFile(filePath) {
  return JSON.parse(execFileSync(getPythonPath(), ['-c', CSV_TO_JSON_SCRIPT, filePath]));
}

/** Selects each of `optionNames` in the export sheet, and returns the exported file's path. */
async function exportCsv(page, optionNames = []) {
  await page.goto('/payments');
  await pressButton(page, 'Export earnings');
  for (const name of optionNames) {
    await selectRadio(page, name);
  }
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export CSV'),
  ]);
  return download.path();
}

test('three paid shoots export one row each with date, production, gross and take-home', async ({
  page,
  account,
}) => {
  const shoots = [
    { date: '2025-03-03', production: { title: 'Harbor Lights' }, rateCents: 100000 },
    { date: '2025-04-14', production: { title: 'Love, "Maybe"' }, rateCents: 20000 },
    { date: '2025-05-20', production: { title: 'Café Niño' }, rateCents: 21700 },
  ];
  for (const shoot of shoots) {
    await account.seedShoot({ ...shoot, payment: {} });
  }

  const rows = parseCsvFile(await exportCsv(page));

  expect(
    rows.map((row) => [row.Date, row.Production, row.Gross, row['Take-home (estimated)']]),
  ).toEqual([
    ['2025-03-03', 'Harbor Lights', '1750.00', '1312.50'],
    ['2025-04-14', 'Love, "Maybe"', '350.00', '262.50'],
    ['2025-05-20', 'Café Niño', '379.75', '284.81'],
  ]);
});

test('the file starts with exactly one byte-order mark', async ({ page, account }) => {
  await account.seedShoot({ payment: {} });

  const content = readFileSync(await exportCsv(page), 'utf8');

  expect(content).toMatch(/^\ufeffDate,/);
});

test('formula-like titles stay text while a negative amount stays a number', async ({
  page,
  account,
}) => {
  const adjustments = [buildAdjustment({ amountCents: -2500, isBaseRateAdjustment: false })];
  await account.seedShoot({ date: '2025-03-03', production: { title: '=1+1' }, paycheck: {} });
  await account.seedShoot({ production: { title: '-30-' }, adjustments, paycheck: {} });

  const rows = parseCsvFile(await exportCsv(page));

  expect(rows).toMatchObject([
    { Production: "'=1+1" },
    { Production: "'-30-", Adjustments: '-25.00' },
  ]);
});

for (const { yearBasis, expectedDate } of [
  { yearBasis: 'Date worked', expectedDate: '2025-12-29' },
  { yearBasis: 'Date paid', expectedDate: '2024-12-30' },
]) {
  test(`a tax year by "${yearBasis}" exports only that year's checks`, async ({
    page,
    account,
  }) => {
    await account.seedShoot({ date: '2024-12-30', payment: { receivedDate: '2025-01-06' } });
    await account.seedShoot({ date: '2025-12-29', payment: { receivedDate: '2026-01-05' } });

    const rows = parseCsvFile(await exportCsv(page, ['2025', yearBasis]));

    expect(rows).toMatchObject([{ Date: expectedDate }]);
  });
}
