import { weakMapMemoize } from 'reselect';

import { buildReportCsvs } from './buildReportCsvs';
import { buildSummaryHtml } from './buildSummaryHtml';
import { writeZip } from '../../../domain/export/archive';
import { i18n } from '../../../i18n';
import { createSerialQueue } from '../../../store/createSerialQueue';

// Writes are serialized: an aborted write deletes its file, and the next one uses the same path.
const getWriteQueue = weakMapMemoize(() => createSerialQueue());

async function resolveReceiptUris(receiptFiles, getLocalUri) {
  const urisByFile = new Map();
  for (const file of receiptFiles) {
    const uri = await getLocalUri(file.attachment.id);
    if (uri !== null) {
      urisByFile.set(file, uri);
    }
  }
  return urisByFile;
}

/**
 * Writes the ZIP of a YearReport and returns its URI. It uses no network.
 * @param {object} options
 * @param {AbortSignal} options.signal Rejects the write before its next file.
 * @param {(progress: { index: number, count: number }) => void} options.onProgress
 */
export async function writeArchive(
  report,
  { includesReceipts, fileSystem, printer, getLocalUri, signal, onProgress },
) {
  const getFileName = (file) => i18n.t(`accountant.files.${file}`, { year: report.year });
  const requestedFiles = includesReceipts ? report.receiptFiles : [];
  const urisByFile = await resolveReceiptUris(requestedFiles, getLocalUri);
  const missingFiles = requestedFiles.filter((file) => !urisByFile.has(file));
  const csvTexts = buildReportCsvs(report, [...urisByFile.keys()]);
  const entries = [
    {
      path: getFileName('summary'),
      readBytes: () => printer.createPdf(buildSummaryHtml(report, missingFiles)),
    },
    ...Object.entries(csvTexts).map(([file, text]) => ({
      path: getFileName(file),
      readBytes: async () => new TextEncoder().encode(text),
    })),
    ...[...urisByFile].map(([{ name }, uri]) => ({
      path: `${getFileName('receipts')}/${name}`,
      readBytes: () => fileSystem.readBytes(uri),
    })),
  ];

  function reportEntry(index) {
    if (signal.aborted) {
      throw new Error(`The archive was aborted at entry ${index} of ${entries.length}`);
    }
    onProgress({ index, count: entries.length });
  }

  const writeContent = (writeBytes) => writeZip(entries, writeBytes, reportEntry);
  const enqueue = getWriteQueue(fileSystem);
  return enqueue(() => fileSystem.writeExportFile(getFileName('archive'), writeContent));
}
