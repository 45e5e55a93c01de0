import { isTotalCell } from './cells';
import { createRowReader } from './createRowReader';
import { isDateCell } from './dateCells';
import { combineEarningsRows, readEarningsRow } from './earningsRows';
import { combineJobRows, describeJobTable, readJobRow } from './jobRows';
import { combineResidualRows, readResidualRow } from './residualRows';
import { normalizeText } from '../../text';
import { ImportError } from '../ImportError';
import { createLimitCounter, MAX_ROW_COUNT } from '../importLimits';

const ROW_READERS = {
  jobs: { describeTable: describeJobTable, readRow: readJobRow, combineRows: combineJobRows },
  residuals: { readRow: readResidualRow, combineRows: combineResidualRows },
  earnings: { readRow: readEarningsRow, combineRows: combineEarningsRows },
};

/** An unquoted comma moves every later cell into the wrong column: "$1,204.00" is "$1" and "204.00". */
function hasStrayComma({ cells, headers, columns }) {
  const isSplitAmount = (index) =>
    /^\$?[1-9]$/.test(cells[index]) && /^\d{3}(?:\.\d\d)?$/.test(cells[index + 1]);
  return cells.length > headers.length || [columns.gross, columns.rate].some(isSplitAmount);
}

function isTotalsRow(row) {
  return row.cells.some(isTotalCell) && !isDateCell(row.getText('date'));
}

/** Resolves with a table's `{ dayDrafts, incomeDrafts }`, and passes its problems to `options`. */
async function readTable(table, options) {
  const { addError, addWarning, addDays } = options;
  const { describeTable, readRow, combineRows } = ROW_READERS[table.format];
  const rowOptions = { ...options, ...describeTable?.(table, options) };
  const results = await options.mapInChunks(table.rows, (tableRow) => {
    const row = createRowReader(tableRow, table, options);
    let result;
    try {
      if (isTotalsRow(row)) {
        return [];
      }
      if (hasStrayComma(row)) {
        throw new ImportError('too_many_cells');
      }
      result = readRow(row, rowOptions);
    } catch (error) {
      if (!(error instanceof ImportError)) {
        throw error;
      }
      addError({ rowNumber: row.rowNumber, code: error.code, ...error.details });
      return [];
    }
    row.warnings.forEach(addWarning);
    addDays(result.dates?.length ?? 0);
    return result;
  });
  return combineRows(results.flat(), options);
}

function getDraftKey({ title, date, fields }) {
  return [
    normalizeText(title),
    date,
    fields.kind,
    fields.rateCents ?? fields.payStubGrossCents,
  ].join('/');
}

/**
 * Reads every row of `tables`. An error or a warning is `{ rowNumber, code, value }`. With several
 * tables, each draft, error and warning also has `sheetName`. `repeatedDrafts` are those that an
 * earlier sheet has, as a tab of all years repeats each year's.
 * @returns {Promise<{ dayDrafts, incomeDrafts, repeatedDrafts, rowErrors, rowWarnings }>}
 */
export async function readDrafts(tables, options) {
  const lists = {
    dayDrafts: [],
    incomeDrafts: [],
    repeatedDrafts: [],
    rowErrors: [],
    rowWarnings: [],
  };
  const addDays = createLimitCounter(MAX_ROW_COUNT, 'too_many_rows');
  const firstTablesByKey = new Map();
  for (const table of tables) {
    const sheetName = tables.length > 1 ? table.name : undefined;
    const addItem = (listName, item) => lists[listName].push({ ...item, sheetName });
    const draftLists = await readTable(table, {
      ...options,
      sheetName,
      addDays,
      addError: (error) => addItem('rowErrors', error),
      addWarning: (warning) => addItem('rowWarnings', warning),
    });
    for (const [listName, drafts] of Object.entries(draftLists)) {
      for (const draft of drafts) {
        const key = getDraftKey(draft);
        const firstTable = firstTablesByKey.get(key) ?? table;
        firstTablesByKey.set(key, firstTable);
        addItem(firstTable === table ? listName : 'repeatedDrafts', draft);
      }
    }
  }
  return lists;
}
