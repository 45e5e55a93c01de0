import { findHeader, getHeaderKey, matchColumns } from './columns';
import { removeInvisibleCharacters } from '../../text';
import { ImportError } from '../ImportError';
import { MAX_ROW_COUNT } from '../importLimits';

/**
 * @typedef {object} Table One sheet.
 * @property {string} name
 * @property {string} title The name, and any text above the header.
 * @property {'jobs' | 'residuals' | 'earnings'} format
 * @property {string[]} headers Empty strings where the sheet has none.
 * @property {{ rowNumber: number, cells: string[] }[]} rows Those with content, below the header.
 * @property {Object<string, ?number>} columns The column index of each field of the format.
 */

function hasContent(cells) {
  return cells.some((cell) => cell.trim() !== '');
}

function cleanCell(cell) {
  return removeInvisibleCharacters(cell).normalize('NFC').trim();
}

function isRepeatedHeader(cells, headerKeys) {
  return headerKeys.every((key, index) => key === getHeaderKey(cells[index] ?? ''));
}

/** Returns the Table of a sheet's `rows` of text cells. */
export function buildTable({ name, rows: sheetRows }) {
  const { rowIndex: headerIndex } = findHeader(sheetRows);
  const rows = [];
  sheetRows.forEach((cells, index) => {
    if (index > headerIndex && hasContent(cells)) {
      rows.push({ rowNumber: index + 1, cells });
    }
  });
  if (rows.length > MAX_ROW_COUNT) {
    throw new ImportError('too_many_rows');
  }

  const columnCount = Math.max(0, ...rows.map(({ cells }) => cells.length));
  const headers = sheetRows[headerIndex]?.map(cleanCell) ?? Array(columnCount).fill('');
  const headerKeys = headers.map(getHeaderKey);
  const dataRows = rows
    .filter(({ cells }) => headerIndex < 0 || !isRepeatedHeader(cells, headerKeys))
    .map(({ rowNumber, cells }) => ({ rowNumber, cells: cells.map(cleanCell) }));
  const title = [name, ...sheetRows.slice(0, Math.max(0, headerIndex)).flat()].join(' ');
  return { name, title, headers, rows: dataRows, ...matchColumns(headers, dataRows) };
}
