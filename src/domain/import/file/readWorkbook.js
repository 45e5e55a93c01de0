import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { MS_PER_MINUTE } from '../../dates';
import { ImportError } from '../ImportError';
import { MAX_HEADER_ROW_NUMBER, MAX_ROW_COUNT, MAX_UNPACKED_BYTES } from '../importLimits';

// Six digits keep the minute of a time stored as a day fraction, and cannot parse as thousands.
const FRACTION_DIGIT_COUNT = 6;
// Excel stores a time without a date on its day zero, in 1899 or 1904.
const MAX_TIME_ONLY_YEAR = 1904;

function unpackXmlFiles(bytes) {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        throw new ImportError('unpacked_too_large');
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
}

/** Returns the row of the last cell with content, without parsing the sheet. */
function findLastRowNumber(xml) {
  const endIndex = xml.lastIndexOf('</c>');
  const cellXml = xml.slice(xml.lastIndexOf('<c ', endIndex), endIndex);
  return Number(/ r="[A-Z]+(\d+)"/.exec(cellXml)?.[1] ?? 0);
}

function prepareSheet(sheetBytes) {
  const xml = strFromU8(sheetBytes);
  if (findLastRowNumber(xml) > MAX_HEADER_ROW_NUMBER + MAX_ROW_COUNT) {
    throw new ImportError('too_many_rows');
  }
  // The library reads an error such as #REF! as an empty cell. As text, it is reported with its row.
  const xmlWithErrors = xml.replace(/(<c [^>]*t=)"e"/g, '$1"str"');
  return xmlWithErrors === xml ? sheetBytes : strToU8(xmlWithErrors);
}

function formatDateCell(date) {
  const roundedDate = new Date(Math.round(date.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE);
  const [isoDate, isoTime] = roundedDate.toISOString().split('T');
  const clockTime = isoTime.slice(0, 'HH:mm'.length);
  if (roundedDate.getUTCFullYear() <= MAX_TIME_ONLY_YEAR) {
    return clockTime;
  }
  return clockTime === '00:00' ? isoDate : `${isoDate} ${clockTime}`;
}

function formatCell(value) {
  if (value instanceof Date) {
    return formatDateCell(value);
  }
  const text = String(value ?? '');
  const hasLongFraction = typeof value === 'number' && /\.\d{3}|e/.test(text);
  return hasLongFraction ? value.toFixed(FRACTION_DIGIT_COUNT) : text;
}

/** Resolves with `{ name, rows }` for each sheet of an XLSX file, every cell as text. */
export async function readWorkbook(bytes, yieldToEventLoop) {
  try {
    const files = unpackXmlFiles(bytes);
    await yieldToEventLoop();
    for (const path of Object.keys(files).filter((name) => name.includes('worksheets/'))) {
      files[path] = prepareSheet(files[path]);
    }
    // The library inflates a large entry in a Worker, which Hermes lacks. Uncompressed entries
    // avoid the Worker.
    const storedArchive = zipSync(files, { level: 0 });
    await yieldToEventLoop();
    const sheets = await readXlsxFile(storedArchive);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells) => cells.map(formatCell)),
    }));
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('unsupported_file');
  }
}
