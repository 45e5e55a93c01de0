import isEqual from 'lodash.isequal';

import { mergeRecord } from './mergeRecord';
import { COLLECTIONS } from '../store/collections';
import { getFieldTimes } from '../store/fieldTimes';
import { getNextUpdatedAt, listChangedFields } from '../store/recordEdits';
import { getEditHistory } from '../store/state';

function hasSameContent(record, serverRecord) {
  return (
    listChangedFields(serverRecord, record).length === 0 &&
    isEqual(getFieldTimes(record), getFieldTimes(serverRecord))
  );
}

/** Returns the entry that replaces `entry`, which is undefined for a record new to this device. */
function mergeEntry(collection, entry, serverRecord) {
  const syncedEntry = { collection, record: serverRecord, syncStatus: 'synced' };
  if (!entry || entry.syncStatus === 'synced' || hasSameContent(entry.record, serverRecord)) {
    return syncedEntry;
  }
  const updatedAt = getNextUpdatedAt(serverRecord, Date.parse(entry.record.updatedAt));
  const record = mergeRecord(entry, serverRecord, updatedAt);
  if (hasSameContent(record, serverRecord)) {
    return syncedEntry;
  }
  const { baseUpdatedAt, edits } = getEditHistory(entry);
  return {
    ...entry,
    record,
    // A rejected entry becomes pending only if `serverRecord` differs from its base version.
    syncStatus: serverRecord.updatedAt === baseUpdatedAt ? entry.syncStatus : 'pending',
    baseUpdatedAt: serverRecord.updatedAt,
    edits,
  };
}

/** Replays the unsent edits on a RecordBatch from the server, and commits it with `metadata`. */
export function mergeServerRecords(store, recordBatch, metadata) {
  return store.commit(() => ({
    metadata,
    entries: COLLECTIONS.flatMap((collection) =>
      (recordBatch[collection] ?? []).flatMap((serverRecord) => {
        const entry = store.getEntry(collection, serverRecord.id);
        const mergedEntry = mergeEntry(collection, entry, serverRecord);
        return isEqual(mergedEntry, entry) ? [] : mergedEntry;
      }),
    ),
  }));
}
