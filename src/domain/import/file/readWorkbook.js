import sax from 'sax';

import { parseAddress, unpackWorkbook } from './unpackWorkbook';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../dates';
import { ImportError } from '../ImportError';
import { MAX_COLUMN_COUNT } from '../importLimits';

const XML_CHUNK_LENGTH = 65_536;
// Six digits keep the minute of a time stored as a day fraction, and cannot parse as thousands.
const FRACTION_DIGIT_COUNT = 6;
// Excel stores a time without a date on its day zero, in 1899 or 1904.
const MAX_TIME_ONLY_YEAR = 1904;
const DAY_ZERO = { default: Date.parse('1899-12-30'), from1904: Date.parse('1904-01-01') };
// The codes of the built-in date and time formats, reduced to what classifies them.
const BUILT_IN_FORMATS = {
  ...Object.fromEntries([14, 15, 16, 17, 18, 19, 20, 21, 22, 45, 47].map((id) => [id, 'd'])),
  46: '[h]',
};
const FORMAT_LITERAL_PATTERN = /"[^"]*"|[\\_*].|\[(?!h+\])[^\]]*\]/gi;

/**
 * Calls `handlers[name](attributes)` at the start of each element, and `handlers['/name'](text)` at
 * its end with the text of the values that it contains.
 */
async function parseXml(chunks, handlers, yieldToEventLoop) {
  const parser = sax.parser(true, { position: false });
  const removePrefix = (name) => name.slice(name.indexOf(':') + 1);
  const path = [];
  let text = '';
  parser.onerror = (error) => {
    throw error;
  };
  parser.onopentag = ({ name, attributes }) => {
    path.push(removePrefix(name));
    handlers[path.at(-1)]?.(attributes);
  };
  parser.ontext = parser.oncdata = (value) => {
    // `rPh` holds a pronunciation, which is not part of the text.
    text += (path.at(-1) === 'v' || path.at(-1) === 't') && path.at(-2) !== 'rPh' ? value : '';
  };
  parser.onclosetag = () => {
    const handleEnd = handlers[`/${path.pop()}`];
    if (handleEnd) {
      handleEnd(text.replace(/_x([\dA-F]{4})_/g, (_match, hex) => String.fromCharCode(`0x${hex}`)));
      text = '';
    }
  };
  for (const chunk of chunks) {
    for (let index = 0; index < chunk.length; index += XML_CHUNK_LENGTH) {
      parser.write(chunk.slice(index, index + XML_CHUNK_LENGTH));
      await yieldToEventLoop();
    }
  }
  parser.close();
}

function formatTimestamp(timestamp) {
  const date = new Date(Math.round(timestamp / MS_PER_MINUTE) * MS_PER_MINUTE);
  if (Number.isNaN(date.getTime())) {
    return null;
  }
  const [isoDate, clockTime] = date.toISOString().split(/T|:00\.000Z/);
  if (date.getUTCFullYear() <= MAX_TIME_ONLY_YEAR) {
    return clockTime;
  }
  return clockTime === '00:00' ? isoDate : `${isoDate} ${clockTime}`;
}

function formatNumber(value, formatCode, dayZero) {
  const minutes = Math.round(value * MINUTES_PER_DAY);
  if (formatCode.includes('[')) {
    const minuteText = String(minutes % MINUTES_PER_HOUR).padStart(2, '0');
    return `${String(Math.floor(minutes / MINUTES_PER_HOUR)).padStart(2, '0')}:${minuteText}`;
  }
  if (/[dmyh]/i.test(formatCode)) {
    return formatTimestamp(dayZero + minutes * MS_PER_MINUTE);
  }
  return /\.\d{3}|e/.test(value) ? value.toFixed(FRACTION_DIGIT_COUNT) : String(value);
}

function formatCell({ t: type = 'n', s: styleIndex = 0 }, text, { strings, formatCodes, dayZero }) {
  switch (type) {
    case 'n':
      return formatNumber(Number(text), formatCodes[styleIndex] ?? '', dayZero);
    case 's':
      return strings[text];
    case 'b':
      return String(text === '1');
    case 'd': {
      // A cell holds a wall-clock time, so it is read as UTC whatever the device's zone.
      const dateTime = /^\d\d:/.test(text) ? `1900-01-01T${text}` : text;
      return formatTimestamp(Date.parse(dateTime.replace(/(T[\d:.]+).*/, '$1Z')));
    }
    default:
      return text;
  }
}

/** Copies a merged cell's text to each of its rows that has content, and notes that they share it. */
function fillMergedRange(range, rows, indexesByRowNumber) {
  const [start, end = start] = range.split(':').map(parseAddress);
  const firstIndex = indexesByRowNumber.get(start.rowNumber);
  const text = rows[firstIndex]?.cells[start.columnIndex];
  let count = 0;
  while (text && rows[firstIndex + count]?.rowNumber <= end.rowNumber) {
    count += 1;
  }
  for (let index = 0; index < count; index += 1) {
    const row = rows[firstIndex + index];
    row.cells[start.columnIndex] = text;
    (row.mergedCells ??= {})[start.columnIndex] = { index, count };
  }
}

async function readRows(parseSheet, workbook) {
  const rows = [];
  const indexesByRowNumber = new Map();
  let rowNumber = 0;
  let columnIndex;
  let cell;
  await parseSheet({
    row(attributes) {
      rowNumber = Number(attributes.r ?? rowNumber + 1);
      columnIndex = -1;
    },
    c(attributes) {
      cell = attributes;
      columnIndex = cell.r ? parseAddress(cell.r).columnIndex : columnIndex + 1;
    },
    '/c'(value) {
      const text = value && (formatCell(cell, value, workbook) ?? value);
      if (text.trim() === '') {
        return;
      }
      if (columnIndex >= MAX_COLUMN_COUNT) {
        throw new ImportError('too_many_columns', { rowNumber });
      }
      if (!indexesByRowNumber.has(rowNumber)) {
        indexesByRowNumber.set(rowNumber, rows.push({ rowNumber, cells: [] }) - 1);
      }
      rows.at(-1).cells[columnIndex] = text;
    },
    mergeCell: ({ ref }) => fillMergedRange(ref, rows, indexesByRowNumber),
  });
  return rows.map((row) => ({ ...row, cells: Array.from(row.cells, (text) => text ?? '') }));
}

async function readSheets(parts, yieldToEventLoop) {
  const paths = [...parts.keys()];
  const findPath = (suffix) => paths.find((path) => path.toLowerCase().endsWith(suffix));
  const parsePart = (path, handlers) => parseXml(parts.get(path), handlers, yieldToEventLoop);
  const parseOptionalPart = (path, handlers) => path && parsePart(path, handlers);
  const workbook = { strings: [], formatCodes: [], dayZero: DAY_ZERO.default };
  const codesById = { ...BUILT_IN_FORMATS };
  const targetsById = new Map();
  const tabs = [];

  await parsePart(findPath('workbook.xml.rels'), {
    Relationship: ({ Id, Target }) => targetsById.set(Id, Target.toLowerCase()),
  });
  await parsePart(findPath('workbook.xml'), {
    workbookPr({ date1904 }) {
      workbook.dayZero = ['1', 'true'].includes(date1904) ? DAY_ZERO.from1904 : workbook.dayZero;
    },
    sheet({ name, state = 'visible', ...attributes }) {
      const id = attributes[Object.keys(attributes).find((key) => key.endsWith(':id'))];
      const target = targetsById.get(id).replace(/^[./]+/, '');
      tabs.push({ name, isHidden: state !== 'visible', target });
    },
  });
  await parseOptionalPart(findPath('styles.xml'), {
    numFmt({ numFmtId, formatCode }) {
      codesById[numFmtId] ??= formatCode.replace(FORMAT_LITERAL_PATTERN, '');
    },
    // Cells refer to the `xf` elements of `cellXfs`, not to the earlier ones of `cellStyleXfs`.
    cellXfs: () => workbook.formatCodes.splice(0),
    xf: ({ numFmtId }) => workbook.formatCodes.push(codesById[numFmtId]),
  });
  await parseOptionalPart(findPath('strings.xml'), {
    '/si': (text) => workbook.strings.push(text),
  });

  const sheets = [];
  for (const { target, ...tab } of tabs.filter((item) => item.target.includes('worksheets/'))) {
    const rows = await readRows((handlers) => parsePart(findPath(target), handlers), workbook);
    sheets.push({ ...tab, rows, isGrid: true });
  }
  return sheets;
}

/** Resolves with a Sheet for each worksheet of an XLSX file. Chart tabs are skipped. */
export async function readWorkbook(bytes, yieldToEventLoop) {
  try {
    return await readSheets(await unpackWorkbook(bytes, yieldToEventLoop), yieldToEventLoop);
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('unsupported_file');
  }
}
