import isEqual from 'lodash.isequal';

import { COLLECTIONS } from '../store/collections';

function shouldReplace(localEntry, serverRecord) {
  if (!localEntry) {
    return true;
  }
  if (localEntry.syncStatus === 'synced') {
    return !isEqual(localEntry.record, serverRecord);
  }
  // The server keeps its version on a tie, so the device must adopt it too.
  return Date.parse(serverRecord.updatedAt) >= Date.parse(localEntry.record.updatedAt);
}

/** Stores a RecordBatch from the server, except where the device holds a newer unsynced edit. */
export function mergeServerRecords(store, recordBatch) {
  return store.commit(() => ({
    entries: COLLECTIONS.flatMap((collection) =>
      (recordBatch[collection] ?? [])
        .filter((record) => shouldReplace(store.getEntry(collection, record.id), record))
        .map((record) => ({ collection, record, syncStatus: 'synced' })),
    ),
  }));
}
