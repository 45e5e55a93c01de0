import { parseRoleCell } from './cells';
import { createRowReader } from './createRowReader';
import { isDateCell } from './dateCells';
import { combineEarningsRows, readEarningsRow } from './earningsRows';
import { listExtraColumns } from './jobPay';
import { combineJobRows, readJobRow } from './jobRows';
import { combineResidualRows, readResidualRow } from './residualRows';
import { normalizeText } from '../../text';
import { ImportError } from '../ImportError';
import { createLimitCounter, MAX_ROW_COUNT } from '../importLimits';

const ROW_READERS = {
  jobs: { readRow: readJobRow, combineRows: combineJobRows },
  residuals: { readRow: readResidualRow, combineRows: combineResidualRows },
  earnings: { readRow: readEarningsRow, combineRows: combineEarningsRows },
};
// "Total", "March total" and "Total for 2026", but not the film "Total Recall".
const TOTAL_PATTERN =
  /^(?:\S+ )?(?:(?:sub-?)?totals?|sum|ytd)(?: (?:for|gross|net|pay|paid|earned|earnings|income|ytd|q?\d+))*:?$/i;

/** An unquoted comma moves every later cell into the wrong column: "$1,204.00" is "$1" and "204.00". */
function hasStrayComma({ cells, headers, columns }) {
  const isSplitAmount = (index) =>
    /^\$?[1-9]$/.test(cells[index]) && /^\d{3}(?:\.\d\d)?$/.test(cells[index + 1]);
  return cells.length > headers.length || [columns.gross, columns.rate].some(isSplitAmount);
}

function isTotalsRow(row) {
  return row.cells.some((cell) => TOTAL_PATTERN.test(cell)) && !isDateCell(row.getText('date'));
}

function readRowResult(row, readRow, options) {
  if (isTotalsRow(row)) {
    return {};
  }
  try {
    if (hasStrayComma(row)) {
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

async function readTable(table, options) {
  const { readRow, combineRows } = ROW_READERS[table.format];
  const results = await options.mapInChunks(table.rows, (row) => {
    const reader = createRowReader(row, table, options);
    const result = readRowResult(reader, readRow, options);
    options.addDays(result.draft?.dates?.length ?? 0);
    return result;
  });
  const combined = combineRows(
    results.flatMap(({ draft }) => draft ?? []),
    options,
  );
  return {
    ...combined,
    rowErrors: [...results.flatMap(({ error }) => error ?? []), ...(combined.rowErrors ?? [])],
    rowWarnings: [
      ...results.flatMap(({ warnings }) => warnings ?? []),
      ...(combined.rowWarnings ?? []),
    ],
  };
}

/** Returns the drafts that an earlier sheet also has, as a tab of all years repeats each year's. */
function findRepeatedDrafts(draftsBySheet) {
  const seenKeys = new Set();
  return draftsBySheet.flatMap((drafts) => {
    const getKey = ({ title, date, fields }) =>
      [normalizeText(title), date, fields.rateCents ?? fields.payStubGrossCents].join('/');
    const repeatedDrafts = drafts.filter((draft) => seenKeys.has(getKey(draft)));
    drafts.forEach((draft) => seenKeys.add(getKey(draft)));
    return repeatedDrafts;
  });
}

/**
 * Reads every row of `tables`. An error or a warning is `{ rowNumber, code, value }`. With several
 * tables, each draft, error and warning also has `sheetName`.
 * @returns {Promise<{ dayDrafts, incomeDrafts, repeatedDrafts, rowErrors, rowWarnings }>}
 */
export async function readDrafts(tables, options) {
  const addDays = createLimitCounter(MAX_ROW_COUNT, 'too_many_rows');
  const sheets = [];
  for (const table of tables) {
    const sheetName = tables.length > 1 ? table.name : undefined;
    const result = await readTable(table, {
      ...options,
      addDays,
      sheetName,
      sheetRoleType: sheetName ? parseRoleCell(table.title) : null,
      extraColumns: table.format === 'jobs' ? listExtraColumns(table) : [],
    });
    sheets.push((name) => (result[name] ?? []).map((item) => ({ ...item, sheetName })));
  }
  const [dayDrafts, incomeDrafts, rowErrors, rowWarnings] = [
    'dayDrafts',
    'incomeDrafts',
    'rowErrors',
    'rowWarnings',
  ].map((name) => sheets.map((listItems) => listItems(name)));
  const repeatedDrafts = new Set([dayDrafts, incomeDrafts].flatMap(findRepeatedDrafts));
  const isFirst = (draft) => !repeatedDrafts.has(draft);
  return {
    dayDrafts: dayDrafts.flat().filter(isFirst),
    incomeDrafts: incomeDrafts.flat().filter(isFirst),
    repeatedDrafts: [...repeatedDrafts],
    rowErrors: rowErrors.flat(),
    rowWarnings: rowWarnings.flat(),
  };
}
