import { groupBy } from '../../domain/collections';
import { convertRecords } from '../../domain/upgrade/convertRecords';
import { buildChanges, getNextUpdatedAt } from '../recordEdits';
import { buildEntryKey } from '../storageKeys';

// The format 1 records of a day share its id, and each one's conversion reads the others.
const DAY_COLLECTIONS = ['shoots', 'paychecks', 'paycheckPayments'];

const getConvertedKey = ({ collection, record }) =>
  buildEntryKey(collection === 'paycheckPayments' ? 'payments' : collection, record.id);
const isSynced = ({ syncStatus }) => syncStatus === 'synced';

/** Returns `{ collection, record }` in the current format for each of `entries`. */
function listConvertedRecords(entries) {
  const collections = [...groupBy(entries, (entry) => entry.collection)].map(
    ([collection, group]) => [collection, group.map((entry) => entry.record)],
  );
  return Object.entries(convertRecords(Object.fromEntries(collections))).flatMap(
    ([collection, records]) => records.map((record) => ({ collection, record })),
  );
}

/** Converts each partly synced day without its unsynced records. Returns the results by key. */
function convertSyncedParts(entries) {
  const dayEntries = entries.filter(({ collection }) => DAY_COLLECTIONS.includes(collection));
  const syncedEntries = [...groupBy(dayEntries, ({ record }) => record.id).values()]
    .filter((group) => !group.every(isSynced))
    .flatMap((group) => group.filter(isSynced));
  return new Map(
    listConvertedRecords(syncedEntries).map((item) => [getConvertedKey(item), item.record]),
  );
}

/**
 * Builds the entry of a synced record. If unsynced records of its day made `record` differ from
 * `syncedRecord`, the server's conversion, the difference becomes a pending edit. That edit is only
 * 1 ms newer than the record, so it loses conflicts with other devices.
 */
function buildEntry({ collection, record }, syncedRecord) {
  const changes = syncedRecord ? buildChanges(collection, syncedRecord, record) : {};
  if (Object.keys(changes).length === 0 || record.deletedAt !== null) {
    return { collection, record, syncStatus: 'synced' };
  }
  const updatedAt = getNextUpdatedAt(record, 0);
  return {
    collection,
    record: { ...record, updatedAt },
    syncStatus: 'pending',
    baseUpdatedAt: record.updatedAt,
    edits: [{ editedAt: updatedAt, changes }],
  };
}

/** Converts one account's stored format 1 entries. A rejected entry becomes pending. */
export function convertEntries(entries) {
  const unsyncedKeys = new Set(entries.filter((entry) => !isSynced(entry)).map(getConvertedKey));
  const syncedRecords = convertSyncedParts(entries);
  return listConvertedRecords(entries).map((item) =>
    unsyncedKeys.has(getConvertedKey(item))
      ? { ...item, syncStatus: 'pending' }
      : buildEntry(item, syncedRecords.get(getConvertedKey(item))),
  );
}
