import Papa from 'papaparse';

import { formatPlainMoney } from '../money';

// Excel reads a file without it in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const TEXT_MARK = "'";
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
// Text that a spreadsheet would rewrite as a date, a time or another number: "9-1-1", "007", or a
// check number of 12 or more digits.
const CONVERTIBLE_PATTERN = /^(\d+([-/:]\d+)+|0\d+|\d{12,})$/;
// Spreadsheets in some regions also split unquoted cells at these characters.
const OTHER_DELIMITER_PATTERN = /[;\t]/;

function needsTextMark(text) {
  return FORMULA_PATTERN.test(text) || CONVERTIBLE_PATTERN.test(text);
}

/**
 * Returns the cell for the actor's nullable `text`. Papa's `escapeFormulae` applies to every
 * column, so it would turn "-25.00" into text.
 */
export function escapeCsvText(text) {
  const cell = text ?? '';
  return needsTextMark(cell) ? TEXT_MARK + cell : cell;
}

/** Reverses `escapeCsvText`. */
export function unescapeCsvText(cell) {
  const text = cell.slice(TEXT_MARK.length);
  return cell.startsWith(TEXT_MARK) && needsTextMark(text) ? text : cell;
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
