// Prints what importing a file into a new account would do: npx jiti scripts/previewImport.js FILE
import { readFileSync, statSync } from 'node:fs';

import { getDateInZone } from '../src/domain/dates';
import { assertFileSize, readImportFile } from '../src/domain/import/file/readImportFile';
import { ImportError } from '../src/domain/import/ImportError';
import { getDefaultImportConfig } from '../src/domain/import/planImport';
import { DEFAULT_TAX_RATE_PCT, RECORD_DEFAULTS } from '../src/domain/recordDefaults';
import { buildPreview } from '../src/features/import/buildPreview';
import { describeFileError, describeRowProblem } from '../src/features/import/describeImport';
import { createEmptyState } from '../src/store/state';
import { RATES } from '../tests/support/rates';

const JSON_INDENT = 2;
const ACCOUNT = {
  ...createEmptyState(null),
  rates: RATES,
  profile: { ...RECORD_DEFAULTS.profiles, taxRatePct: DEFAULT_TAX_RATE_PCT },
  timeZone: 'America/Los_Angeles',
  deletedIds: new Set(),
};

function formatRowProblem(problem) {
  return {
    sheet: problem.sheetName,
    row: problem.rowNumber,
    code: problem.code,
    message: describeRowProblem(problem),
  };
}

async function previewImport(filePath) {
  if (!filePath) {
    throw new Error('Usage: npx jiti scripts/previewImport.js FILE');
  }
  assertFileSize(statSync(filePath).size);
  const file = await readImportFile(readFileSync(filePath));
  const now = Date.now();
  const plan = await buildPreview(file, getDefaultImportConfig(file.tables, ACCOUNT), {
    account: ACCOUNT,
    clock: { now, today: getDateInZone(now, ACCOUNT.timeZone) },
  });
  const { dayCount, paymentCount, grossCents, paidCents, startDate, endDate } = plan;
  return {
    dayCount,
    paymentCount,
    grossCents,
    paidCents,
    receivedCents: plan.receivedCents,
    owedCents: plan.owedCents,
    startDate,
    endDate,
    answers: Object.fromEntries(plan.questions.map(({ id, value }) => [id, value])),
    rowErrors: plan.rowErrors.map(formatRowProblem),
    rowWarnings: plan.rowWarnings.map(formatRowProblem),
  };
}

previewImport(process.argv[2]).then(
  (preview) => console.log(JSON.stringify(preview, null, JSON_INDENT)),
  (error) => {
    console.error(
      error instanceof ImportError ? `${error.code}: ${describeFileError(error)}` : error.message,
    );
    process.exitCode = 1;
  },
);
