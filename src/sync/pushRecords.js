import { HttpStatusCode } from 'axios';

import { mergeServerRecords } from './mergeServerRecords';
import { zPushConflict, zPushResult, zValidationErrorBody } from '../api/schemas';
import { groupBy } from '../domain/collections';
import { MAX_PUSH_RECORD_COUNT, SCHEMA_VERSION } from '../domain/limits';
import { getEditHistory } from '../store/state';

// At 200 kbit/s, a batch and a 409 of the same size take half of the request timeout.
const MAX_BATCH_BYTES = 180_000;
// Without `strict`, a 409 body with an invalid record would parse as a PushResult.
const PUSH_RESPONSE_SCHEMA = zPushConflict.or(zPushResult.strict());

function splitIntoBatches(entries) {
  const textEncoder = new TextEncoder();
  const batches = [];
  let remainingBytes = 0;
  for (const entry of entries) {
    const sizeBytes = textEncoder.encode(JSON.stringify(entry.record)).length;
    if (sizeBytes > remainingBytes || batches.at(-1).length === MAX_PUSH_RECORD_COUNT) {
      batches.push([]);
      remainingBytes = MAX_BATCH_BYTES;
    }
    batches.at(-1).push(entry);
    remainingBytes -= sizeBytes;
  }
  return batches;
}

function buildPushRequest(entriesByCollection) {
  const request = { records: {}, baseUpdatedAt: {} };
  for (const [collection, entries] of entriesByCollection) {
    request.records[collection] = entries.map(({ record }) => record);
    request.baseUpdatedAt[collection] = Object.fromEntries(
      entries.map((entry) => [entry.record.id, getEditHistory(entry).baseUpdatedAt]),
    );
  }
  return request;
}

/** Maps the issues of a 422, located at ['body', 'records', collection, index, field], to entries. */
function groupIssuesByEntry(error, entriesByCollection) {
  const issues = zValidationErrorBody.safeParse(error.body).data?.detail ?? [];
  const issuesByEntry = groupBy(
    issues,
    ({ loc: [, , collection, index] }) => entriesByCollection.get(collection)?.[index],
  );
  issuesByEntry.delete(undefined);
  return issuesByEntry;
}

/** Marks entries as rejected, except those that were edited during the request. */
function saveRejections(store, issuesByEntry) {
  return store.commit(() => ({
    entries: [...issuesByEntry]
      .filter(([entry]) => store.getEntry(entry.collection, entry.record.id) === entry)
      .map(([entry, issues]) => ({
        ...entry,
        syncStatus: 'rejected',
        reasons: issues.map(({ loc: [, , , , field = null], msg, type }) => ({
          field,
          type,
          message: msg,
        })),
      })),
  }));
}

/** Drops the edits that the server has stored. Those made since stay pending on the new version. */
function saveConfirmations(store, sentEntries) {
  return store.commit(() => ({
    entries: sentEntries.map((sentEntry) => {
      const { collection, record } = sentEntry;
      const entry = store.getEntry(collection, record.id);
      const edits = getEditHistory(entry).edits.slice(getEditHistory(sentEntry).edits.length);
      return edits.length > 0
        ? { ...entry, baseUpdatedAt: record.updatedAt, edits }
        : { collection, record, syncStatus: 'synced' };
    }),
  }));
}

async function pushBatch({ store, api }, entries) {
  const entriesByCollection = groupBy(entries, (entry) => entry.collection);
  try {
    const { serverRecords = {} } = await api.sendRequest({
      method: 'post',
      url: '/sync',
      params: { schemaVersion: SCHEMA_VERSION, syncEpoch: store.getState().cursor.syncEpoch },
      data: buildPushRequest(entriesByCollection),
      validateStatus: (status) => [HttpStatusCode.Ok, HttpStatusCode.Conflict].includes(status),
      responseSchema: PUSH_RESPONSE_SCHEMA,
    });
    const isStored = ({ collection, record }) =>
      !serverRecords[collection]?.some(({ id }) => id === record.id);
    await saveConfirmations(store, entries.filter(isStored));
    await mergeServerRecords(store, serverRecords);
  } catch (error) {
    const issuesByEntry = groupIssuesByEntry(error, entriesByCollection);
    if (issuesByEntry.size === 0) {
      throw error;
    }
    // The server stored nothing: the valid records stay pending.
    await saveRejections(store, issuesByEntry);
  }
}

/** Sends batches until no record is pending. A merged conflict is pending again. */
export async function pushRecords({ store, api }) {
  while (store.getState().pendingCount > 0) {
    for (const batch of splitIntoBatches(store.listPendingEntries())) {
      await pushBatch({ store, api }, batch);
    }
  }
}
