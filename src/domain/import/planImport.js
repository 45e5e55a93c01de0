import { listMissingFields } from './file/columns';
import { ImportError } from './ImportError';
import { deriveId } from '../derivedId';
import { planBackup } from './plan/planBackup';
import { planTable } from './plan/planTable';
import { summarizeRecords } from './plan/summarizeRecords';
import { parseRoleCell } from './rows/cells';
import { detectDateOrder } from './rows/dateCells';
import { getDefaultRoleType } from '../shoots/shootDefaults';

/**
 * @typedef {object} ImportConfig What the actor can change in the preview of a spreadsheet.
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
// The number of `mapInChunks` calls for a spreadsheet, which scales the progress fraction.
const PASS_COUNT = 6;
const MIN_BATCH_SIZE = 100;
// Each batch makes the open screens read every record again, so the batch count is bounded.
const MAX_BATCH_COUNT = 20;

export const DATE_FIELDS = ['date', 'datePaid', 'statusDate'];

/** Returns `columns` with the date order detected in its date columns. */
export function getColumnConfig(table, columns) {
  const dateCells = DATE_FIELDS.flatMap((field) =>
    table.rows.map(({ cells }) => cells[columns[field]] ?? ''),
  );
  return { columns, ...detectDateOrder(dateCells) };
}

/** Returns the default ImportConfig for one of `tables`: by default the first that can be imported. */
export function getDefaultImportConfig(tables, account, selectedIndex) {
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
    ...getColumnConfig(table, table.columns),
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
  config,
  { account, clock, reportProgress = () => {} },
) {
  const [missingField] = backup ? [] : listMissingFields(config.columns);
  if (missingField) {
    throw new ImportError(`${missingField}_column_missing`);
  }
  const options = { ...config, account, clock, mapInChunks: createChunkedMapper(reportProgress) };
  const plan = backup
    ? await planBackup(backup, options)
    : await planTable(tables[config.tableIndex], options);
  return { ...plan, ...(await summarizeRecords(plan.records, options)) };
}

/** Splits a Plan into the batches of the `importBatch` action, in writing order. */
export function splitPlan({ records, profileChanges }) {
  const items = Object.entries(records).flatMap(([collection, collectionRecords]) =>
    collectionRecords.map((record) => ({ collection, record })),
  );
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(items.length / MAX_BATCH_COUNT));
  const batches = Array.from({ length: Math.ceil(items.length / batchSize) }, (_batch, index) => ({
    items: items.slice(index * batchSize, (index + 1) * batchSize),
  }));
  return Object.keys(profileChanges).length > 0
    ? [...batches, { items: [], profileChanges }]
    : batches;
}

/** A rerun of an interrupted import gets the same id, so that one undo reverses both runs. */
export function deriveImportId({ fileName, sizeBytes, config }) {
  return deriveId(fileName, sizeBytes, config?.tableIndex);
}
