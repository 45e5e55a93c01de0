import { mergeServerRecords } from './mergeServerRecords';
import { pushRecords } from './pushRecords';
import { zPullPage } from '../api/schemas';
import { SCHEMA_VERSION } from '../domain/limits';
import { splitIntoStorageBatches } from '../store/storageValues';

async function pullRecords({ store, api }) {
  let page;
  do {
    const { revision, syncEpoch, hasCompletedPull, isRestoring } = store.getState().cursor;
    page = await api.sendRequest({
      url: '/sync',
      params: { schemaVersion: SCHEMA_VERSION, since: revision, syncEpoch },
      responseSchema: zPullPage,
    });
    const cursor = {
      revision: page.cursor,
      syncEpoch: page.syncEpoch,
      hasCompletedPull: hasCompletedPull || !page.hasMore,
      isPullIncomplete: page.hasMore,
      ...(isRestoring && page.hasMore && { isRestoring }),
    };
    await mergeServerRecords(store, page.records, { cursor });
    store.setState({ pullProgress: page.hasMore ? page.cursor / page.revision : 1 });
  } while (page.hasMore);
}

/**
 * Marks every entry that has `syncStatus` as pending. An interrupted call can be repeated, so it
 * commits in batches that need no journal.
 */
export async function requeueEntries(store, syncStatus) {
  const hasStatus = (entry) => entry.syncStatus === syncStatus;
  for (const batch of splitIntoStorageBatches(store.listEntries().filter(hasStatus))) {
    await store.commit(() => ({
      entries: batch
        .map(({ collection, record }) => store.getEntry(collection, record.id))
        .filter(hasStatus)
        .map((entry) => ({ ...entry, syncStatus: 'pending' })),
    }));
  }
}

async function exchangeRecords({ store, api }) {
  if (store.getState().cursor.isRestoring) {
    await pullRecords({ store, api });
  }
  await pushRecords({ store, api });
  await pullRecords({ store, api });
}

/** Pushes the pending records, then pulls the server's changes. */
export async function syncRecords({ store, api, onServerRestored }) {
  try {
    await exchangeRecords({ store, api });
  } catch (error) {
    if (error.code !== 'sync_epoch_changed') {
      throw error;
    }
    // The database was restored from a backup and may lack records that it once confirmed.
    // While `isRestoring`, a sync pulls first, so that only the records that differ are pushed.
    await requeueEntries(store, 'synced');
    await onServerRestored();
    await store.commit(({ cursor }) => ({
      metadata: { cursor: { ...cursor, revision: 0, syncEpoch: null, isRestoring: true } },
    }));
    await exchangeRecords({ store, api });
  }
}
