import { listMissingFields } from './file/columns';
import { ImportError } from './ImportError';
import { planBackup } from './plan/planBackup';
import { planTable } from './plan/planTable';
import { summarizeRecords } from './plan/summarizeRecords';
import { parseRoleCell } from './rows/cells';
import { detectDateOrder } from './rows/dateCells';
import { getDefaultRoleType } from '../shoots/shootDefaults';

/**
 * @typedef {object} Answers What the actor can change in the preview of a spreadsheet.
 * @property {number} tableIndex
 * @property {Object<string, ?number>} columns
 * @property {boolean} isDayFirst
 * @property {boolean} hasNumericDates Whether `isDayFirst` matters.
 * @property {boolean} arePaid Applies when no column is about payment.
 * @property {string} roleType Applies to rows without a role.
 * @property {boolean} restoresDeleted Applies to the Plan's `deletedCount`.
 *
 * @typedef {object} Plan What an import would do.
 * @property {Object<string, object[]>} records The new records by collection, in writing order.
 *   Payments precede their shoots, so that an interrupted import shows no paid day as overdue.
 * @property {object} profileChanges
 * @property {{ rowNumber: ?number, title: ?string, date: string }[]} duplicates
 * @property {{ rowNumber: number, code: string, value?: string }[]} rowErrors Rows that are left out.
 * @property {{ rowNumber: number, code: string, value?: string }[]} rowWarnings Imported rows.
 * @property {number} paidOnWorkDateCount
 * @property {number} newlyPaidCount Days that the account has, and that the import marks as paid.
 * @property {number} deletedCount Days and checks that were imported before and deleted since.
 * @property {number} defaultRoleCount
 * @property {number} skippedFileCount
 */

const CHUNK_SIZE = 100;
// The calls of `mapInChunks` for a spreadsheet. A JSON export makes fewer.
const PASS_COUNT = 6;

export const DATE_FIELDS = ['date', 'datePaid', 'statusDate'];

/** Returns the answers that follow from a choice of `columns`. */
export function getColumnAnswers(table, columns) {
  const dateCells = DATE_FIELDS.flatMap((field) =>
    table.rows.map(({ cells }) => cells[columns[field]] ?? ''),
  );
  return { columns, ...detectDateOrder(dateCells) };
}

/** Returns the default Answers for one of `tables`: by default the first that can be imported. */
export function getDefaultAnswers(tables, account, selectedIndex) {
  if (tables.length === 0) {
    return null;
  }
  const completeIndex = tables.findIndex(({ columns }) => listMissingFields(columns).length === 0);
  const tableIndex = selectedIndex ?? Math.max(0, completeIndex);
  const table = tables[tableIndex];
  const history = {
    shoots: Object.values(account.shoots),
    productionShoots: [],
    profile: account.profile,
  };
  return {
    tableIndex,
    ...getColumnAnswers(table, table.columns),
    arePaid: true,
    restoresDeleted: false,
    roleType: parseRoleCell(table.title) ?? getDefaultRoleType(history),
  };
}

function createChunkedMapper(reportProgress) {
  let passIndex = 0;
  return async function mapInChunks(items, mapItem) {
    const results = [];
    for (let index = 0; index < items.length; index += CHUNK_SIZE) {
      await reportProgress((passIndex + index / items.length) / PASS_COUNT);
      results.push(...items.slice(index, index + CHUNK_SIZE).map(mapItem));
    }
    passIndex += 1;
    return results;
  };
}

/**
 * Resolves with the Plan for a result of `readImportFile`, and its `summarizeRecords` totals. It
 * writes nothing.
 * @param {object} options.account The store's collections and `rates`, with `profile`, `timeZone`
 *   and the Set of `deletedIds`.
 * @param {{ today: string, now: number }} options.clock
 * @param {(fraction: number) => ?Promise} [options.reportProgress] Awaited before each chunk of work.
 */
export async function planImport(
  { tables, backup },
  answers,
  { account, clock, reportProgress = () => {} },
) {
  const [missingField] = backup ? [] : listMissingFields(answers.columns);
  if (missingField) {
    throw new ImportError(`${missingField}_column_missing`);
  }
  const options = { ...answers, account, clock, mapInChunks: createChunkedMapper(reportProgress) };
  const plan = backup
    ? await planBackup(backup, options)
    : await planTable(tables[answers.tableIndex], options);
  return { ...plan, ...(await summarizeRecords(plan.records, options)) };
}
