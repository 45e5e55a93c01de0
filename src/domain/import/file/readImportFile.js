import { buildTable } from './buildTable';
import { readBackup } from './readBackup';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import { ImportError } from '../ImportError';
import { MAX_FILE_BYTES } from '../importLimits';

const ZIP_SIGNATURE = 'PK\x03\x04';
// An XLS or password-protected workbook, a PDF, a JPEG and a PNG.
const UNSUPPORTED_SIGNATURES = ['\xd0\xcf\x11\xe0', '%PDF', '\xff\xd8\xff', '\x89PNG'];

function hasSignature(bytes, signature) {
  return String.fromCharCode(...bytes.subarray(0, signature.length)) === signature;
}

function decodeText(bytes) {
  // UTF-16 without a byte-order mark is valid UTF-8 with a NUL in every other byte.
  if (bytes.includes(0)) {
    throw new ImportError('not_utf8');
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('not_utf8');
  }
}

function buildTables(sheets) {
  const tables = sheets.map(buildTable).filter((table) => table.rows.length > 0);
  if (tables.length === 0) {
    throw new ImportError('empty_file');
  }
  return tables;
}

export function assertFileSize(sizeBytes) {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ImportError('file_too_large');
  }
}

/**
 * Reads a CSV, TSV, XLSX or JSON file by its content, or rejects with an ImportError.
 * @param {Uint8Array} bytes
 * @param {() => ?Promise} [yieldToEventLoop] Awaited between the long steps of reading a workbook.
 * @returns {Promise<{ tables: object[], backup: ?object }>} A spreadsheet has a Table for each sheet
 *   with rows. A JSON export has none, and its records in `backup`.
 */
export async function readImportFile(bytes, yieldToEventLoop = () => {}) {
  assertFileSize(bytes.length);
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    return { tables: buildTables(await readWorkbook(bytes, yieldToEventLoop)), backup: null };
  }
  if (UNSUPPORTED_SIGNATURES.some((signature) => hasSignature(bytes, signature))) {
    throw new ImportError('unsupported_file');
  }
  const text = decodeText(bytes);
  return text.trimStart().startsWith('{')
    ? { tables: [], backup: readBackup(text) }
    : { tables: buildTables([{ name: '', rows: readCsv(text) }]), backup: null };
}
