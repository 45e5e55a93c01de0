import { ImportError } from './ImportError';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_MEGABYTES = 10;
/** Applies to an unpacked workbook, and to a JSON export, which takes about 4 kB a day. */
export const MAX_UNPACKED_MEGABYTES = 100;

/** These two count what has content, on all sheets together. */
export const MAX_ROW_COUNT = 20_000;
export const MAX_WORKBOOK_CELL_COUNT = 250_000;
export const MAX_COLUMN_COUNT = 100;

/** The header must be among this many first rows with content. */
export const MAX_HEADER_ROW_NUMBER = 50;

/** Returns a function that adds to a count, and throws the ImportError `code` above `maxCount`. */
export function createLimitCounter(maxCount, code) {
  let count = 0;
  return function addCount(increment) {
    count += increment;
    if (count > maxCount) {
      throw new ImportError(code);
    }
  };
}
