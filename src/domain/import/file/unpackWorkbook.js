import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { ImportError } from '../ImportError';
import {
  BYTES_PER_MEGABYTE,
  createLimitCounter,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  MAX_UNPACKED_MEGABYTES,
  MAX_WORKBOOK_CELL_COUNT,
} from '../importLimits';

// DEFLATE expands at most 1,032 times, so one chunk unpacks to at most 4 MB.
const CHUNK_BYTES = 4096;
const LETTER_COUNT = 26;
const LETTER_RADIX = 36;
const PART_PATTERN = /(?:workbook\.xml(?:\.rels)?|styles\.xml|strings\.xml|worksheets\/[^/]+)$/i;
// Formatting alone can fill a million rows. Removing them costs far less than parsing them.
const EMPTY_CELL_PATTERN = /<c r=[^>]*\/>/g;
const EMPTY_ROW_PATTERN = /<row r=[^>]*(?:\/>|><\/row>)/g;
const WIDE_CELL_PATTERN = /<(?:\w+:)?c r="([A-Z]{2,}\d+)"[^>]*[^/]>/g;

/** Returns the zero-based column and the row number of an address such as "B12". */
export function parseAddress(address) {
  const [, letters, digits] = /^([A-Z]+)(\d+)$/.exec(address);
  let columnNumber = 0;
  for (const letter of letters) {
    const letterNumber = parseInt(letter, LETTER_RADIX) - (LETTER_RADIX - LETTER_COUNT) + 1;
    columnNumber = columnNumber * LETTER_COUNT + letterNumber;
  }
  return { columnIndex: columnNumber - 1, rowNumber: Number(digits) };
}

const createByteCounter = () =>
  createLimitCounter(MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE, 'unpacked_too_large');

/** Returns a function that removes the empty cells from a chunk of a sheet and counts the rest. */
function createSheetFilter() {
  const addRows = createLimitCounter(MAX_ROW_COUNT, 'too_many_rows');
  const addCells = createLimitCounter(MAX_WORKBOOK_CELL_COUNT, 'too_many_workbook_cells');
  return function filterChunk(text) {
    const xml = text.replace(EMPTY_CELL_PATTERN, '').replace(EMPTY_ROW_PATTERN, '');
    addRows(xml.match(/c>\s*<\/(?:\w+:)?row>/g)?.length ?? 0);
    addCells(xml.match(/[/:]c>/g)?.length ?? 0);
    for (const [, address] of xml.matchAll(WIDE_CELL_PATTERN)) {
      if (parseAddress(address).columnIndex >= MAX_COLUMN_COUNT) {
        throw new ImportError('cell_too_far', { address });
      }
    }
    return xml;
  };
}

/**
 * Resolves with a Map from the path of each needed part of an XLSX file to its XML, in chunks. It
 * applies the limits before anything is parsed, so that a refusal is quick.
 */
export async function unpackWorkbook(bytes, yieldToEventLoop) {
  const addDeclaredBytes = createByteCounter();
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      addDeclaredBytes(PART_PATTERN.test(name) ? originalSize : 0);
      return false;
    },
  });

  const addBytes = createByteCounter();
  const filterChunk = createSheetFilter();
  const parts = new Map();
  const archive = new Unzip((file) => {
    if (!PART_PATTERN.test(file.name)) {
      return;
    }
    const decoder = new TextDecoder();
    const chunks = [];
    file.ondata = (error, data, isFinal) => {
      if (error) {
        throw error;
      }
      addBytes(data.length);
      const text = decoder.decode(data, { stream: !isFinal });
      chunks.push(file.name.includes('worksheets/') ? filterChunk(text) : text);
      if (isFinal) {
        parts.set(file.name, chunks);
      }
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const endOffset = offset + CHUNK_BYTES;
    archive.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    await yieldToEventLoop(offset / bytes.length);
  }
  return parts;
}
