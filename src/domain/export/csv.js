import Papa from 'papaparse';

import { formatPlainMoney } from '../money';

// Excel reads a file without a byte-order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const ESCAPE_PREFIX = "'";
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
// Text that a spreadsheet would rewrite as a date, a time or another number: "9-1-1", "007", or a
// check number of 12 or more digits.
const CONVERTIBLE_PATTERN = /^(\d+([-/:]\d+)+|0\d+|\d{12,})$/;
// Spreadsheets in some regions also split unquoted cells at these characters.
const OTHER_DELIMITER_PATTERN = /[;\t]/;

function requiresEscape(text) {
  return FORMULA_PATTERN.test(text) || CONVERTIBLE_PATTERN.test(text);
}

/**
 * Prefixes nullable `text` with an apostrophe if a spreadsheet would evaluate or convert it. Papa's
 * `escapeFormulae` is not used, because it would also escape amounts such as "-25.00".
 */
export function escapeCsvText(text) {
  const cell = text ?? '';
  return requiresEscape(cell) ? ESCAPE_PREFIX + cell : cell;
}

/** Reverses `escapeCsvText`. */
export function unescapeCsvText(cell) {
  const text = cell.slice(ESCAPE_PREFIX.length);
  return cell.startsWith(ESCAPE_PREFIX) && requiresEscape(text) ? text : cell;
}

/** Returns an empty cell for null. */
export function formatCsvMoney(cents) {
  return cents === null ? '' : formatPlainMoney(cents);
}

/**
 * Returns CSV text with a header row.
 * @param {string[]} columns The keys of `labels` and of each record, in order. A missing or null
 *   value is an empty cell.
 */
export function buildCsv(columns, labels, records) {
  const table = [labels, ...records].map((cells) => columns.map((column) => cells[column]));
  return (
    BYTE_ORDER_MARK + Papa.unparse(table, { quotes: (cell) => OTHER_DELIMITER_PATTERN.test(cell) })
  );
}
