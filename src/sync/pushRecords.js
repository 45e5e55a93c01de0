import { HttpStatusCode } from 'axios';

import { mergeServerRecords } from './mergeServerRecords';
import { zPushResult } from '../api/schemas';
import { groupBy } from '../domain/collections';
import { selectPendingEntries } from '../store/selectors';

const MAX_BATCH_SIZE = 500;

/** Stores the outcome of a push. A record that was edited in the meantime stays pending. */
function saveOutcomes(store, entries) {
  return store.commit(() => ({
    entries: entries.filter(
      ({ collection, record }) => store.getEntry(collection, record.id).record === record,
    ),
  }));
}

/** Maps the issues of a 422, located at ['body', 'records', collection, index, field], to entries. */
function findRejectedEntries(issues, records) {
  const issuesByRecord = groupBy(
    issues,
    ({ loc: [, , collection, index] }) => records[collection]?.[index],
  );
  issuesByRecord.delete(undefined);
  return [...issuesByRecord].map(([record, recordIssues]) => {
    const [, , collection] = recordIssues[0].loc;
    const reasons = recordIssues.map(({ loc: [, , , , field = null], msg }) => ({
      field,
      message: msg,
    }));
    return { collection, record, syncStatus: 'rejected', reasons };
  });
}

function buildRecordBatch(entries) {
  const records = {};
  for (const { collection, record } of entries) {
    records[collection] ??= [];
    records[collection].push(record);
  }
  return records;
}

async function pushBatch({ store, api }, entries) {
  const records = buildRecordBatch(entries);
  try {
    zPushResult.parse(await api.sendRequest({ method: 'post', url: '/sync', data: { records } }));
  } catch (error) {
    const issues = error.code === 'validation_failed' ? error.body.detail : [];
    const rejectedEntries = findRejectedEntries(issues, records);
    if (rejectedEntries.length > 0) {
      // The server applied nothing: the valid records stay pending for the next batch.
      return saveOutcomes(store, rejectedEntries);
    }
    if (error.status === HttpStatusCode.PayloadTooLarge && entries.length > 1) {
      return pushBatch({ store, api }, entries.slice(0, Math.ceil(entries.length / 2)));
    }
    if (error.status !== HttpStatusCode.Conflict || !error.body?.serverRecords) {
      throw error;
    }
    await mergeServerRecords(store, error.body.serverRecords);
  }
  return saveOutcomes(
    store,
    entries.map((entry) => ({ ...entry, syncStatus: 'synced' })),
  );
}

/** Sends batches until no record is pending. */
export async function pushRecords({ store, api }) {
  const getBatch = () => selectPendingEntries(store.getState()).slice(0, MAX_BATCH_SIZE);
  for (let batch = getBatch(); batch.length > 0; batch = getBatch()) {
    await pushBatch({ store, api }, batch);
  }
}
