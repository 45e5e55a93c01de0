import { COLLECTIONS } from './collections';
import { groupBy } from '../domain/collections';

/**
 * @typedef {object} Entry A record, live or deleted, as it is stored.
 * @property {string} collection
 * @property {object} record
 * @property {'pending' | 'synced' | 'rejected'} syncStatus
 * @property {?string} [baseUpdatedAt] The server version that `edits` start from; null if none.
 * @property {import('./recordEdits').Edit[]} [edits] The edits that the server has not confirmed.
 * @property {{ field: ?string, type: string, message: string }[]} [reasons] Why it was rejected.
 *
 * @typedef {object} Changes
 * @property {Entry[]} [entries]
 * @property {{ name: string, id: string, value: any }[]} [deviceValues] A null value deletes.
 * @property {object} [metadata] Any of `rates`, `cursor` and `lastSyncedAt`.
 */

/** The name of the device values that hold each local file's upload state. */
export const LOCAL_FILES = 'files';

export const PENDING_FILE = { uploadState: 'pending', attemptCount: 0, errorCode: null };

export const INITIAL_CURSOR = {
  revision: 0,
  syncEpoch: null,
  hasCompletedPull: false,
  isPullIncomplete: false,
};

export function createEmptyState(userId) {
  return {
    userId,
    // Live records by id, one object per collection: `state.shoots[id]`.
    ...Object.fromEntries(COLLECTIONS.map((collection) => [collection, {}])),
    // The tombstones of shoots by id. They link a deleted day's follow-ups to its week.
    deletedShoots: {},
    // The number of pending entries, and the rejected ones by collection and id.
    pendingCount: 0,
    rejectedEntries: {},
    // Values that never leave this device: `deviceValues[name][id]`.
    deviceValues: {},
    // Metadata, stored under one key each.
    rates: null,
    cursor: INITIAL_CURSOR,
    lastSyncedAt: null,
    // Held in memory only.
    isSyncing: false,
    pullProgress: 0,
    syncError: null,
    uploadProgress: {},
  };
}

/** Returns `{ baseUpdatedAt, edits }`. Without edits, the base is the record's `updatedAt`. */
export function getEditHistory(entry) {
  return entry?.edits ? entry : { baseUpdatedAt: entry?.record.updatedAt ?? null, edits: [] };
}

/**
 * Returns `table` with the `[key, value]` pairs applied. A null value deletes its key. The table is
 * copied only if it changes, so that an unchanged table causes no render.
 */
export function patchTable(table, pairs) {
  if (pairs.every(([key, value]) => value === (table[key] ?? null))) {
    return table;
  }
  const patchedTable = { ...table };
  for (const [key, value] of pairs) {
    if (value === null) {
      delete patchedTable[key];
    } else {
      patchedTable[key] = value;
    }
  }
  return patchedTable;
}

/** Applies each `{ name, id, value }` of `writes` to `tables[name][id]`. */
function patchTables(tables, writes) {
  const tablePairs = [...groupBy(writes, ({ name }) => name)].map(([name, group]) => {
    const pairs = group.map(({ id, value }) => [id, value]);
    return [name, patchTable(tables[name] ?? {}, pairs)];
  });
  return patchTable(tables, tablePairs);
}

/** Returns `state` with the records, device values and metadata of a Changes object applied. */
export function patchState(state, { entries = [], deviceValues = [], metadata }) {
  const recordWrites = entries.map(({ collection, record }) => ({
    name: collection,
    id: record.id,
    value: record.deletedAt ? null : record,
  }));
  const tombstoneWrites = entries
    .filter(({ collection }) => collection === 'shoots')
    .map(({ record }) => ({
      name: 'deletedShoots',
      id: record.id,
      value: record.deletedAt ? record : null,
    }));
  return {
    ...patchTables(state, [...recordWrites, ...tombstoneWrites]),
    ...metadata,
    deviceValues: patchTables(state.deviceValues, deviceValues),
  };
}
