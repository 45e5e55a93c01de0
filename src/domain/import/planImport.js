import { listMissingFields } from './file/columns';
import { ImportError } from './ImportError';
import { deriveId } from '../derivedId';
import { planBackup } from './plan/planBackup';
import { planTables } from './plan/planTables';
import { parseRoleCell } from './rows/cells';
import { detectDateOrder } from './rows/dateCells';
import { getDefaultRoleType } from '../shoots/shootDefaults';

/**
 * @typedef {object} ImportConfig What the actor can change in the preview of a spreadsheet.
 * @property {{ isIncluded: boolean, columns: Object<string, ?number> }[]} sheets One for each Table.
 * @property {boolean} isDayFirst
 * @property {boolean} hasNumericDates Whether `isDayFirst` matters.
 * @property {string} roleType Applies to rows without a role.
 * @property {boolean} restoresDeleted Applies to the Plan's `deletedCount`.
 * @property {Object<string, boolean>} answers By the id of one of the Plan's `questions`.
 * @property {string[]} updatedIds The ids of the Plan's `differences` that take the file's amounts.
 *
 * @typedef {object} Plan What an import would do. A row is named by `sheetName` and `rowNumber`.
 * @property {Object<string, object[]>} records The new records by collection, in writing order.
 *   Payments precede their shoots, so that an interrupted import shows no paid day as overdue.
 * @property {{ collection: string, id: string, changes: object }[]} updates To stored records.
 * @property {object} profileChanges
 * @property {{ id: string, name: string, value: boolean, details: object }[]} questions What the
 *   file leaves open, each with the answer that the Plan uses and the first row that raised it.
 * @property {object[]} differences Stored days and checks whose amounts differ from the file's.
 * @property {{ title: ?string, date: string }[]} duplicates
 * @property {{ code: string, value?: string }[]} rowErrors Rows that are left out.
 * @property {{ code: string, value?: string }[]} rowWarnings Imported rows.
 * @property {number} [paidOnWorkDateCount]
 * @property {number} [newlyPaidCount] Days that the account has, and that the import marks as paid.
 * @property {number} [paidHoldCount] Those of them that were holds, and become confirmed.
 * @property {number} [deletedCount] Days and checks that were imported before and deleted since.
 * @property {number} [defaultRoleCount]
 * @property {number} [skippedFileCount]
 */

const CHUNK_SIZE = 100;
// Each `mapInChunks` call covers this fraction of the progress that remains.
const PASS_FRACTION = 0.25;
const MIN_BATCH_SIZE = 100;
// Each batch makes the open screens read every record again, so the batch count is bounded.
const MAX_BATCH_COUNT = 20;
// These sheets can have a date, a title and an amount too, but their rows are not days of work.
const OTHER_SHEET_PATTERN =
  /expens|mileage|budget|deduct|receipt|audition|contact|template|summary|checks|payments|deposits|residual/i;

export const DATE_FIELDS = ['date', 'endDate', 'datePaid', 'statusDate'];

function listIncludedTables(tables, sheets) {
  return tables.flatMap((table, index) =>
    sheets[index].isIncluded ? { ...table, columns: sheets[index].columns } : [],
  );
}

/** Returns `sheets` with the date order that the dates of the included ones show. */
export function getSheetConfig(tables, sheets) {
  const dateCells = listIncludedTables(tables, sheets).flatMap(({ rows, columns }) =>
    [...DATE_FIELDS, 'isPaid'].flatMap((field) =>
      rows.map(({ cells }) => cells[columns[field]] ?? ''),
    ),
  );
  return { sheets, ...detectDateOrder(dateCells) };
}

/** Returns the ImportConfig that includes each visible sheet of work, or else the first sheet. */
export function getDefaultImportConfig(tables, account) {
  if (tables.length === 0) {
    return null;
  }
  const completeTables = tables.filter(({ columns }) => listMissingFields(columns).length === 0);
  const workTables = completeTables.filter(
    ({ name, isHidden, format }) =>
      !isHidden && (format !== 'jobs' || !OTHER_SHEET_PATTERN.test(name)),
  );
  const includedTables = workTables.length > 0 ? workTables : [completeTables[0] ?? tables[0]];
  const sheets = tables.map((table) => ({
    isIncluded: includedTables.includes(table),
    columns: table.columns,
  }));
  const history = {
    shoots: Object.values(account.shoots),
    productionShoots: [],
    profile: account.profile,
  };
  // A role in the name of one sheet among several is read with that sheet's rows.
  const titleRole = includedTables.length === 1 ? parseRoleCell(includedTables[0].title) : null;
  return {
    ...getSheetConfig(tables, sheets),
    roleType: titleRole ?? getDefaultRoleType(history),
    restoresDeleted: false,
    answers: {},
    updatedIds: [],
  };
}

/** Returns an async `map` that awaits `reportProgress(fraction)` before each chunk of items. */
export function createChunkedMapper(reportProgress) {
  let passCount = 0;
  return async function mapInChunks(items, mapItem) {
    const results = [];
    for (let index = 0; index < items.length; index += CHUNK_SIZE) {
      await reportProgress(1 - (1 - PASS_FRACTION) ** (passCount + index / items.length));
      results.push(...items.slice(index, index + CHUNK_SIZE).map(mapItem));
    }
    passCount += Math.sign(items.length);
    return results;
  };
}

/**
 * Resolves with the Plan for a result of `readImportFile`.
 * @param {object} options.account The store's state, with `profile`, `timeZone`, `daysById` and the
 *   Set of `deletedIds`.
 * @param {{ today: string, now: number }} options.clock
 * @param {Function} options.mapInChunks
 */
export async function planImport({ tables, backup }, config, options) {
  const emptyPlan = { updates: [], profileChanges: {}, differences: [], questions: [] };
  if (backup) {
    return { ...emptyPlan, ...(await planBackup(backup, options)) };
  }
  const includedTables = listIncludedTables(tables, config.sheets);
  const [missingField] = includedTables.flatMap(({ columns }) => listMissingFields(columns));
  if (missingField) {
    throw new ImportError(`${missingField}_column_missing`);
  }

  const questions = new Map();
  /** Lists a question once for each `details.key`, and returns its answer or `likelyValue`. */
  function getAnswer(name, likelyValue, { key, ...details } = {}) {
    const id = key === undefined ? name : `${name}/${key}`;
    if (!questions.has(id)) {
      questions.set(id, { id, name, value: config.answers[id] ?? likelyValue, details });
    }
    return questions.get(id).value;
  }

  const plan = await planTables(includedTables, { ...config, ...options, getAnswer });
  return { ...emptyPlan, ...plan, questions: [...questions.values()] };
}

/** Splits a Plan into the batches of the `importBatch` action, in writing order. */
export function splitPlan({ records, updates, profileChanges }) {
  const items = Object.entries(records)
    .flatMap(([collection, newRecords]) => newRecords.map((record) => ({ collection, record })))
    .concat(updates);
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(items.length / MAX_BATCH_COUNT));
  const batches = Array.from({ length: Math.ceil(items.length / batchSize) }, (_batch, index) => ({
    items: items.slice(index * batchSize, (index + 1) * batchSize),
  }));
  return Object.keys(profileChanges).length > 0
    ? [...batches, { items: [], profileChanges }]
    : batches;
}

/**
 * A rerun of an interrupted import gets the same id, so that one undo reverses both runs. A
 * corrected file can have the name and size of the original, so its last update is part of the id.
 */
export function deriveImportId({ fileName, sizeBytes, plan }) {
  return deriveId(fileName, sizeBytes, plan.updates.at(-1));
}
