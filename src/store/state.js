import { COLLECTIONS } from './collections';

/**
 * @typedef {object} Entry A record, live or deleted, as it is stored.
 * @property {string} collection
 * @property {object} record
 * @property {'pending' | 'synced' | 'rejected'} syncStatus
 * @property {{ field: string | null, message: string }[]} [reasons] Why the server rejected it.
 */

export const PENDING_FILE = { uploadState: 'pending', attemptCount: 0, errorCode: null };

export function createEmptyState(userId) {
  return {
    userId,
    // Live records by id, one object per collection: `state.shoots[id]`.
    ...Object.fromEntries(COLLECTIONS.map((collection) => [collection, {}])),
    // Pending and rejected entries by storage key, tombstones included.
    unsyncedEntries: {},
    // Values that never leave this device: `deviceValues[name][id]`.
    deviceValues: {},
    // Metadata, stored under one key each.
    rates: null,
    cursor: { revision: 0, syncEpoch: null, hasCompletedPull: false, isPullIncomplete: false },
    lastSyncedAt: null,
    // Held in memory only.
    isSyncing: false,
    pullProgress: 0,
    syncError: null,
    uploadProgress: {},
  };
}

/** Returns a copy of `table` with the `[key, value]` pairs applied. A null value deletes its key. */
export function patchTable(table, pairs) {
  if (pairs.length === 0) {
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
