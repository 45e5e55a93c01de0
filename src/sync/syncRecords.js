import { mergeServerRecords } from './mergeServerRecords';
import { pushRecords } from './pushRecords';

function updateCursor(store, changes) {
  return store.commit(({ cursor }) => ({ metadata: { cursor: { ...cursor, ...changes } } }));
}

async function pullRecords({ store, api }) {
  let page;
  do {
    const { revision, syncEpoch, hasCompletedPull } = store.getState().cursor;
    page = await api.sendRequest({ url: '/sync', params: { since: revision, syncEpoch } });
    if (page.hasMore) {
      await updateCursor(store, { isPullIncomplete: true });
    }
    await mergeServerRecords(store, page.records);
    // A separate write: the stored cursor must never be ahead of the stored records.
    await updateCursor(store, {
      revision: page.cursor,
      syncEpoch: page.syncEpoch,
      hasCompletedPull: hasCompletedPull || !page.hasMore,
      isPullIncomplete: page.hasMore,
    });
    store.setState({ pullProgress: page.hasMore ? page.cursor / page.revision : 1 });
  } while (page.hasMore);
}

/** Marks every entry that has `syncStatus` as pending. */
export function requeueEntries(store, syncStatus) {
  return store.commit(() => ({
    entries: store
      .listEntries()
      .filter((entry) => entry.syncStatus === syncStatus)
      .map(({ collection, record }) => ({ collection, record, syncStatus: 'pending' })),
  }));
}

/** Pushes the pending records, then pulls the server's changes. */
export async function syncRecords({ store, api, onServerRestored }) {
  await pushRecords({ store, api });
  try {
    await pullRecords({ store, api });
  } catch (error) {
    if (error.code !== 'sync_epoch_changed') {
      throw error;
    }
    // The database was restored from a backup and may lack records that it once confirmed.
    await requeueEntries(store, 'synced');
    await onServerRestored();
    await updateCursor(store, { revision: 0, syncEpoch: null });
    await pushRecords({ store, api });
    await pullRecords({ store, api });
  }
}
