import { execFileSync } from 'node:child_process';

import { expect, pressButton, selectRadio, test } from './support';
import { getPythonPath } from '../dev/backend/serverPaths';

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
