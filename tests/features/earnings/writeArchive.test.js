import { strFromU8, unzipSync } from 'fflate';

import { writeArchive } from '../../../src/features/earnings/accountant/writeArchive';
import { buildYearReport } from '../../../src/features/earnings/accountant/yearReport';
import { buildState, DEFAULT_CLOCK } from '../../support/buildState';
import { createTestServices } from '../../support/createTestServices';
import { buildAttachment, buildDay, buildExpense, buildRecords } from '../../support/factories';
import { readCsv } from '../../support/readCsv';

const HOSTILE_TEXT = '=<b>../"A&B"</b>';
const RECEIPT_PATH = 'receipts/2027-01-12 Classes 260.00.pdf';

const DAY = buildDay({
  production: { title: HOSTILE_TEXT },
  payment: { payerName: HOSTILE_TEXT, checkNumber: HOSTILE_TEXT, note: HOSTILE_TEXT },
});
const EXPENSE = buildExpense({ note: HOSTILE_TEXT, shootId: DAY.shoot.id });
const TRIP = buildExpense({
  category: 'mileage',
  amountCents: null,
  miles: 12,
  note: HOSTILE_TEXT,
});

function buildReceipt() {
  return buildAttachment({ expenseId: EXPENSE.id, name: HOSTILE_TEXT });
}

/** Writes 2027's archive on a disk that logs its operations. Each receipt holds its own id. */
async function exportYear({ receipts = [], missingReceipts = [], ...options } = {}) {
  const records = {
    ...buildRecords([DAY]),
    expenses: [EXPENSE, TRIP],
    attachments: [...receipts, ...missingReceipts],
  };
  const report = buildYearReport(
    buildState(records, { displayName: HOSTILE_TEXT }),
    DEFAULT_CLOCK,
    2027,
  );
  const chunks = [];
  const writtenByteCounts = [];
  await writeArchive(report, {
    includesReceipts: true,
    printer: createTestServices().printer,
    getLocalUri: async (id) => (receipts.some((receipt) => receipt.id === id) ? id : null),
    fileSystem: {
      async readBytes(uri) {
        writtenByteCounts.push(Buffer.concat(chunks).length);
        return Buffer.from(uri);
      },
      writeExportFile: (_name, writeContent) => writeContent((bytes) => chunks.push(bytes)),
    },
    signal: new AbortController().signal,
    onProgress() {},
    ...options,
  });
  const entries = Object.entries(unzipSync(Buffer.concat(chunks)));
  return {
    files: Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes)])),
    writtenByteCounts,
  };
}

function listReceiptPaths(files) {
  return Object.keys(files).filter((path) => path.startsWith('receipts/'));
}

describe('writeArchive', () => {
  test('stores a receipt under its date, category and amount', async () => {
    const receipt = buildReceipt();

    const { files } = await exportYear({ receipts: [receipt] });

    expect(files[RECEIPT_PATH]).toBe(receipt.id);
  });

  test('numbers receipts that would have the same name', async () => {
    const { files } = await exportYear({ receipts: [buildReceipt(), buildReceipt()] });

    expect(listReceiptPaths(files)).toEqual([
      RECEIPT_PATH,
      'receipts/2027-01-12 Classes 260.00 (2).pdf',
    ]);
  });

  test('omits the receipts when includesReceipts is false', async () => {
    const { files } = await exportYear({ receipts: [buildReceipt()], includesReceipts: false });

    expect(listReceiptPaths(files)).toEqual([]);
  });

  test('lists a receipt that is not on the device in the summary', async () => {
    const { files } = await exportYear({ missingReceipts: [buildReceipt()] });

    expect(files['summary-2027.pdf']).toMatch(
      /Receipts not included.*2027-01-12 Classes 260\.00\.pdf/s,
    );
  });

  test('writes each of 500 receipts before it reads the next', async () => {
    const { writtenByteCounts } = await exportYear({
      receipts: Array.from({ length: 500 }, buildReceipt),
    });

    expect(new Set(writtenByteCounts).size).toBe(500);
  });

  test('rejects at the next file after an abort', async () => {
    const controller = new AbortController();

    await expect(
      exportYear({ signal: controller.signal, onProgress: () => controller.abort() }),
    ).rejects.toThrow('aborted at entry 1 of 5');
  });

  test("escapes the actor's name, payer and title in the summary", async () => {
    const { files } = await exportYear();

    expect(files['summary-2027.pdf'].match(/=&lt;b&gt;\.\.\/&quot;A&amp;B&quot;/g)).toHaveLength(3);
  });

  test.each([
    { file: 'checks', columns: ['Payer', 'Production', 'Check number', 'Note'] },
    { file: 'days', columns: ['Payer', 'Production', 'Check number'] },
    { file: 'expenses', columns: ['Note', 'Production'] },
    { file: 'mileage', columns: ['Purpose'] },
  ])("marks the actor's text in the $file CSV as text", async ({ file, columns }) => {
    const { files } = await exportYear();

    expect(readCsv(files[`${file}-2027.csv`])).toMatchObject([
      Object.fromEntries(columns.map((column) => [column, `'${HOSTILE_TEXT}`])),
    ]);
  });
});
