import { Zip, ZipDeflate } from 'fflate';

import { groupBy } from '../collections';
import { formatPlainMoney } from '../money';

// fflate writes no ZIP64 records, so an archive must stay below 4 GiB.
export const MAX_ZIP_CONTENT_BYTES = 4_000_000_000;

/**
 * Streams an archive to `writeBytes`, holding one entry in memory at a time. Nothing is compressed:
 * photos and PDFs already are.
 * @param {{ path: string, readBytes: () => Promise<Uint8Array> }[]} entries
 * @param {(entryIndex: number) => void} onEntry Called before each entry. Throwing stops the write.
 */
export async function writeZip(entries, writeBytes, onEntry) {
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    writeBytes(chunk);
  });
  for (const [entryIndex, { path, readBytes }] of entries.entries()) {
    onEntry(entryIndex);
    // fflate writes sizes after the data, which Java's ZipInputStream accepts only for deflate.
    const file = new ZipDeflate(path, { level: 0 });
    zip.add(file);
    file.push(await readBytes(), true);
  }
  zip.end();
}

/**
 * Returns `{ expense, attachment, name }` for each receipt of `expenses`. A name has the date,
 * category and amount, a counter if those repeat, and none of the actor's text.
 * @param {(expense: object) => object[]} getReceipts
 * @param {{ categories: object, extensions: object }} names By category and by MIME type.
 */
export function listReceiptFiles(expenses, getReceipts, { categories, extensions }) {
  const receipts = expenses.flatMap((expense) =>
    getReceipts(expense).map((attachment) => ({ expense, attachment })),
  );
  const receiptsByBaseName = groupBy(
    receipts,
    ({ expense }) =>
      `${expense.date} ${categories[expense.category]} ${formatPlainMoney(expense.amountCents)}`,
  );
  return [...receiptsByBaseName].flatMap(([baseName, group]) =>
    group.map((receipt, index) => {
      const counter = index === 0 ? '' : ` (${index + 1})`;
      return {
        ...receipt,
        name: `${baseName}${counter}${extensions[receipt.attachment.mimeType] ?? ''}`,
      };
    }),
  );
}
