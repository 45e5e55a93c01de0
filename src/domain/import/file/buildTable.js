import { findHeader, getHeaderKey, matchColumns } from './columns';
import { removeInvisibleCharacters } from '../../text';

/**
 * @typedef {object} Row
 * @property {number} rowNumber
 * @property {string[]} cells
 * @property {Object<number, { index: number, count: number }>} [mergedCells] By column index: the
 *   row's position among the rows that share a merged cell.
 *
 * @typedef {object} Sheet
 * @property {string} name
 * @property {Row[]} rows Those with content.
 * @property {boolean} [isHidden]
 * @property {boolean} [isGrid] True in a workbook, where a comma cannot shift a row's cells.
 *
 * @typedef {object} Table
 * @property {string} name
 * @property {boolean} [isHidden]
 * @property {string} title The name, and any text above the header.
 * @property {'jobs' | 'residuals' | 'earnings'} format
 * @property {string[]} headers Empty strings where the sheet has none.
 * @property {Row[]} rows Those below the header.
 * @property {Object<string, ?number>} columns The column index of each field of the format.
 */

function cleanCell(cell) {
  return cell && removeInvisibleCharacters(cell).normalize('NFC').trim();
}

function isRepeatedHeader(cells, headerKeys) {
  return headerKeys.every((key, index) => key === getHeaderKey(cells[index] ?? ''));
}

/** Returns the Table of a Sheet. */
export function buildTable({ name, isHidden, isGrid, rows: sheetRows }) {
  const cellRows = sheetRows.map(({ cells }) => cells.map(cleanCell));
  const { rowIndex: headerIndex } = findHeader(cellRows);
  const headerCells = cellRows[headerIndex] ?? [];
  const columnCount =
    isGrid || headerIndex < 0
      ? cellRows.reduce((count, cells) => Math.max(count, cells.length), 0)
      : headerCells.length;
  const headers = Array.from({ length: columnCount }, (_cell, index) => headerCells[index] ?? '');
  const headerKeys = headers.map(getHeaderKey);
  const rows = sheetRows
    .map((row, index) => ({ ...row, cells: cellRows[index] }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => headerIndex < 0 || !isRepeatedHeader(cells, headerKeys));
  const title = [name, ...cellRows.slice(0, Math.max(0, headerIndex)).flat()].join(' ');
  return { name, isHidden, title, headers, rows, ...matchColumns(headers, rows) };
}
