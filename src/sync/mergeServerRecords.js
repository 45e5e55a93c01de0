import isEqual from 'lodash.isequal';

import { COLLECTIONS } from '../store/collections';
import { getNextUpdatedAt, listChangedFields, replayEdits } from '../store/recordEdits';
import { getEditHistory } from '../store/state';

function mergeRecord(entry, serverRecord) {
  const { collection, record } = entry;
  const { baseUpdatedAt, edits } = getEditHistory(entry);
  // The server has the version that the edits started from or, after a restore, an older one.
  const isServerBehind =
    baseUpdatedAt !== null &&
    serverRecord.updatedAt <= baseUpdatedAt &&
    serverRecord.updatedAt < record.updatedAt;
  const mergedRecord = isServerBehind
    ? record
    : replayEdits(collection, serverRecord, edits, record);
  // A deleted attachment's file is removed, so no edit can restore it.
  return collection === 'attachments'
    ? { ...mergedRecord, deletedAt: serverRecord.deletedAt ?? record.deletedAt }
    : mergedRecord;
}

/** Returns the entry that replaces `entry`, which is undefined for a record new to this device. */
function mergeEntry(collection, entry, serverRecord) {
  const isUnsynced = entry && entry.syncStatus !== 'synced';
  const record = isUnsynced ? mergeRecord(entry, serverRecord) : serverRecord;
  if (!isUnsynced || listChangedFields(serverRecord, record).length === 0) {
    return { collection, record: serverRecord, syncStatus: 'synced' };
  }
  const { baseUpdatedAt, edits } = getEditHistory(entry);
  const updatedAt = getNextUpdatedAt(serverRecord, Date.parse(entry.record.updatedAt));
  return {
    ...entry,
    record: { ...record, updatedAt },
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
