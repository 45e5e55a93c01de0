import * as fastCheck from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import { planFile } from './support';
import { ImportError } from '../../../src/domain/import/ImportError';
import { SCHEMA_VERSION } from '../../../src/domain/limits';
import { RECORD_DEFAULTS } from '../../../src/domain/recordDefaults';
import { importer } from '../../../src/i18n/en/importer';
import { RECORD_SCHEMAS } from '../../../src/store/collections';
import FORMAT_1_EXPORT from '../../fixtures/format1/export.json';
import { buildWorkbook, JOBS_CSV, RESIDUALS_CSV } from '../../support/importFiles';
import { PROPERTY_OPTIONS } from '../support';

const JOB_ROWS = Papa.parse(JOBS_CSV).data;
const HEADER = ['Date', 'Show', 'Gross'];

function rewriteCells(rewriteCell, options) {
  return Papa.unparse(
    JOB_ROWS.map((cells) => cells.map(rewriteCell)),
    options,
  );
}

/** Returns an archive whose directory declares an entry of `sizeBytes`. */
function buildArchiveOfSize(sizeBytes) {
  const archive = Buffer.from(zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }, { level: 0 }));
  const UNCOMPRESSED_SIZE_OFFSET = 24;
  archive.writeUInt32LE(sizeBytes, archive.indexOf('PK\x01\x02') + UNCOMPRESSED_SIZE_OFFSET);
  return archive;
}

describe('a job list', () => {
  test.each(
    Object.entries({
      'a byte-order mark and CRLF': `\ufeff${JOBS_CSV.replaceAll('\n', '\r\n')}`,
      tabs: rewriteCells((cell) => cell, { delimiter: '\t' }),
      'a space after each comma': rewriteCells((cell) => cell, { delimiter: ', ', quotes: true }),
      'semicolons and decimal commas': rewriteCells((cell) => cell.replace('.', ','), {
        delimiter: ';',
      }),
      'upper case': JOBS_CSV.toUpperCase(),
      'decomposed accents': JOBS_CSV.normalize('NFD'),
      'day-first dates': JOBS_CSV.replace(/(\d+)\/(\d+)\/26/g, '$2.$1.2026'),
      'an XLSX file': buildWorkbook({ Jobs: JOB_ROWS }),
    }),
  )('gives the same days and checks with %s', async (_name, content) => {
    const pickResult = ({ records, grossCents, rowErrors }) => ({
      ids: [...records.shoots, ...records.payments].map(({ id }) => id),
      times: records.shoots.map(({ callTime, wrapTime }) => [callTime, wrapTime]),
      grossCents,
      rowErrors,
    });

    expect(pickResult(await planFile(content))).toEqual(pickResult(await planFile(JOBS_CSV)));
  });
});

describe('readImportFile', () => {
  test.each([
    { code: 'file_too_large', buildFile: () => Buffer.alloc(10 * 1024 * 1024 + 1, 'a') },
    { code: 'unpacked_too_large', buildFile: () => buildArchiveOfSize(100 * 1024 * 1024 + 1) },
    { code: 'too_many_rows', buildFile: () => `${HEADER}\n${'5/4/26,A,1\n'.repeat(20_001)}` },
    {
      code: 'too_many_rows',
      buildFile: () =>
        buildWorkbook({ 2025: Array(10_001).fill([1]), 2026: Array(10_000).fill([1]) }),
    },
    {
      code: 'too_many_rows',
      buildFile: () => `${HEADER},Days\n${'5/4/26,A,900,300\n'.repeat(67)}`,
    },
    { code: 'too_many_columns', buildFile: () => `${HEADER}\n5/4/26,A,1${','.repeat(98)}x` },
    { code: 'not_utf8', buildFile: () => Buffer.from(JOBS_CSV, 'latin1') },
    { code: 'not_utf8', buildFile: () => Buffer.from(String(HEADER), 'utf16le') },
    { code: 'unsupported_file', buildFile: () => '%PDF-1.7' },
    { code: 'unsupported_file', buildFile: () => zipSync({ 'content.xml': strToU8('<a/>') }) },
    { code: 'unmatched_quote', buildFile: () => `${HEADER}\n5/4/26,"Pine Ridge,1\n5/5/26,B,1` },
    { code: 'empty_file', buildFile: () => String(HEADER) },
    { code: 'damaged_backup', buildFile: () => '{"shoots": [' },
    { code: 'newer_backup', buildFile: () => `{"formatVersion": ${SCHEMA_VERSION + 1}}` },
    { code: 'gross_column_missing', buildFile: () => 'Date,Show\n5/4/26,Pine Ridge' },
  ])('rejects case %# with its code', async ({ code, buildFile }) => {
    await expect(planFile(buildFile())).rejects.toMatchObject({ code });
  });

  test('gives valid records or a message for arbitrary and damaged bytes', async () => {
    const { array, constantFrom, nat, noBias, oneof, tuple, uint8Array } = fastCheck;
    const files = [
      JOBS_CSV,
      RESIDUALS_CSV,
      buildWorkbook({ Jobs: JOB_ROWS }),
      JSON.stringify(FORMAT_1_EXPORT),
    ];
    const damagedFile = tuple(
      constantFrom(...files),
      array(noBias(tuple(nat(), nat(127))), { maxLength: 6 }),
    ).map(([file, changes]) => {
      const bytes = Buffer.from(file);
      changes.forEach(([index, byte]) => bytes.writeUInt8(byte, index % bytes.length));
      return bytes;
    });
    const version = { updatedAt: '2027-01-19T20:00:00.000Z', deletedAt: null };

    const property = fastCheck.asyncProperty(
      oneof(uint8Array(), damagedFile, damagedFile),
      async (bytes) => {
        const result = await planFile(bytes).catch((error) => error);

        if (!result.records) {
          expect(result).toBeInstanceOf(ImportError);
          expect(importer.fileErrors).toHaveProperty(result.code);
          return;
        }
        for (const { code } of [...result.rowErrors, ...result.rowWarnings]) {
          expect(importer.rowProblems).toHaveProperty(code);
        }
        for (const [collection, records] of Object.entries(result.records)) {
          records.forEach((record) =>
            RECORD_SCHEMAS[collection].parse({
              ...RECORD_DEFAULTS[collection],
              ...record,
              ...version,
            }),
          );
        }
      },
    );

    await fastCheck.assert(property, { ...PROPERTY_OPTIONS, numRuns: 1000 });
  });
});
