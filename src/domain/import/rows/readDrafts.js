import { createRowReader } from './createRowReader';
import { isDateCell } from './dateCells';
import { combineEarningsRows, readEarningsRow } from './earningsRows';
import { readJobRow } from './jobRows';
import { combineResidualRows, readResidualRow } from './residualRows';
import { ImportError } from '../ImportError';

const ROW_READERS = {
  jobs: { readRow: readJobRow, combineRows: (dayDrafts) => ({ dayDrafts }) },
  residuals: { readRow: readResidualRow, combineRows: combineResidualRows },
  earnings: { readRow: readEarningsRow, combineRows: combineEarningsRows },
};
// "Total", "March total" and "Total for 2026", but not the film "Total Recall".
const TOTAL_PATTERN =
  /^(?:\S+ )?(?:(?:sub-?)?totals?|sum|ytd)(?: (?:for|gross|net|pay|paid|earned|earnings|income|ytd|q?\d+))*:?$/i;

function isTotalsRow(row) {
  return row.cells.some((cell) => TOTAL_PATTERN.test(cell)) && !isDateCell(row.getText('date'));
}

function readRowResult(row, readRow, options) {
  if (isTotalsRow(row)) {
    return {};
  }
  try {
    // An unquoted comma moves every later cell into the wrong column.
    if (row.cells.length > row.headers.length) {
      throw new ImportError('too_many_cells');
    }
    return { draft: readRow(row, options), warnings: row.warnings };
  } catch (error) {
    if (!(error instanceof ImportError)) {
      throw error;
    }
    return { error: { rowNumber: row.rowNumber, code: error.code, ...error.details } };
  }
}

/**
 * Reads every row of a Table. An error or a warning is `{ rowNumber, code, value }`.
 * @param {object} options The config, with `clock` and `mapInChunks`.
 * @returns {Promise<{ dayDrafts, incomeDrafts, rowErrors, rowWarnings }>}
 */
export async function readDrafts({ format, headers, rows }, options) {
  const { readRow, combineRows } = ROW_READERS[format];
  const { columns, isDayFirst, mapInChunks } = options;
  const results = await mapInChunks(rows, (row) =>
    readRowResult(createRowReader(row, { headers, columns, isDayFirst }), readRow, options),
  );
  const {
    dayDrafts = [],
    incomeDrafts = [],
    rowErrors = [],
    rowWarnings = [],
  } = combineRows(results.flatMap(({ draft }) => draft ?? []));
  return {
    dayDrafts,
    incomeDrafts,
    rowErrors: [...results.flatMap(({ error }) => error ?? []), ...rowErrors],
    rowWarnings: [...results.flatMap(({ warnings }) => warnings ?? []), ...rowWarnings],
  };
}
