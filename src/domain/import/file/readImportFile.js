import { buildTable } from './buildTable';
import { readBackup } from './readBackup';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import { ImportError } from '../ImportError';
import { BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES, MAX_UNPACKED_MEGABYTES } from '../importLimits';

const TEXT_CHUNK_BYTES = 262_144;
const JSON_PREFIX_BYTES = 64;
const ZIP_SIGNATURE = 'PK\x03\x04';
// An XLS or password-protected workbook, a PDF, a JPEG and a PNG.
const UNSUPPORTED_SIGNATURES = ['\xd0\xcf\x11\xe0', '%PDF', '\xff\xd8\xff', '\x89PNG'];

function hasSignature(bytes, signature) {
  return String.fromCharCode(...bytes.subarray(0, signature.length)) === signature;
}

async function decodeText(bytes, yieldToEventLoop) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  try {
    for (let offset = 0; offset < bytes.length; offset += TEXT_CHUNK_BYTES) {
      text += decoder.decode(bytes.subarray(offset, offset + TEXT_CHUNK_BYTES), { stream: true });
      await yieldToEventLoop(offset / bytes.length);
    }
    text += decoder.decode();
  } catch {
    throw new ImportError('not_utf8');
  }
  // UTF-16 without a byte-order mark is valid UTF-8 with a NUL in every other byte.
  if (text.includes('\0')) {
    throw new ImportError('not_utf8');
  }
  return text;
}

async function buildTables(sheets, yieldToEventLoop) {
  const tables = [];
  for (const sheet of sheets) {
    await yieldToEventLoop();
    tables.push(buildTable(sheet));
  }
  if (tables.every(({ rows }) => rows.length === 0)) {
    throw new ImportError('empty_file');
  }
  return tables.filter(({ rows }) => rows.length > 0);
}

/** Throws above `maxMegabytes`, by default the limit of the largest kind of file. */
export function assertFileSize(sizeBytes, maxMegabytes = MAX_UNPACKED_MEGABYTES) {
  if (sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new ImportError('file_too_large');
  }
}

/**
 * Reads a CSV, TSV, XLSX or JSON file by its content, or rejects with an ImportError.
 * @param {Uint8Array} bytes
 * @param {(readFraction?: number) => ?Promise} [yieldToEventLoop] Awaited between small steps.
 * @returns {Promise<{ tables: object[], backup: ?object }>} A spreadsheet has a Table for each sheet
 *   with rows. A JSON export has none, and its records in `backup`.
 */
export async function readImportFile(bytes, yieldToEventLoop = () => {}) {
  if (/^\s*\{/.test(new TextDecoder().decode(bytes.subarray(0, JSON_PREFIX_BYTES)))) {
    assertFileSize(bytes.length);
    return { tables: [], backup: readBackup(await decodeText(bytes, yieldToEventLoop)) };
  }
  assertFileSize(bytes.length, MAX_FILE_MEGABYTES);
  if (UNSUPPORTED_SIGNATURES.some((signature) => hasSignature(bytes, signature))) {
    throw new ImportError('unsupported_file');
  }
  const sheets = hasSignature(bytes, ZIP_SIGNATURE)
    ? await readWorkbook(bytes, yieldToEventLoop)
    : [{ name: '', rows: readCsv(await decodeText(bytes, yieldToEventLoop)) }];
  return { tables: await buildTables(sheets, yieldToEventLoop), backup: null };
}
