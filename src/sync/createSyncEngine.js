import isEqual from 'lodash.isequal';

import { createFileOperations } from './createFileOperations';
import { createLiveConnection } from './createLiveConnection';
import { createRetryingTask } from './createRetryingTask';
import { createUploadQueue } from './createUploadQueue';
import { deleteLocalCopy } from './filePaths';
import { requeueEntries, syncRecords } from './syncRecords';
import { createFileApi } from '../api/createFileApi';
import { zRates } from '../api/schemas';
import { selectFailedFileIds, selectLocalFiles, selectProfilePhotoId } from '../store/selectors';
import { LOCAL_FILES } from '../store/state';

// A deletion can still lose a conflict, so a file stays until the server has accepted the change.
function isObsoleteFile(store, fileId, { isProfilePhoto }) {
  const state = store.getState();
  if (isProfilePhoto) {
    const isProfileSynced = store.getEntry('profiles', state.userId)?.syncStatus === 'synced';
    return isProfileSynced && selectProfilePhotoId(state) !== fileId;
  }
  return (
    !state.attachments[fileId] && store.getEntry('attachments', fileId)?.syncStatus === 'synced'
  );
}

/** Removes the files of deleted attachments and replaced profile photos. */
async function removeObsoleteFiles({ store, actions, fileApi, fileSystem }) {
  for (const [fileId, localFile] of Object.entries(selectLocalFiles(store.getState()))) {
    if (isObsoleteFile(store, fileId, localFile)) {
      await deleteLocalCopy({ store, fileSystem }, fileId);
      // The server removes replaced profile photos itself.
      if (!localFile.isProfilePhoto) {
        await fileApi.deleteFile(fileId);
      }
      await actions.setDeviceValue(LOCAL_FILES, fileId, null);
    }
  }
}

/** Decides when one user's records, files, rates and account are exchanged with the server. */
export function createSyncEngine({ store, actions, api, services, refreshAccount, getNow }) {
  const { apiUrl, createId, createWebSocket, fileSystem } = services;
  const fileApi = createFileApi({ api, apiUrl, fileSystem });
  const fileContext = { store, actions, fileApi, fileSystem };
  let isOnline = false;
  let areRatesStale = true;
  let shouldResendRejected = false;

  const getIsOnline = () => isOnline;
  const syncTask = createRetryingTask(runSync, getIsOnline);
  const accountTask = createRetryingTask(refreshAccount, getIsOnline);
  const uploadQueue = createUploadQueue({ ...fileContext, getIsOnline });
  const fileOperations = createFileOperations({
    ...fileContext,
    createId,
    onQueued: uploadQueue.requestRun,
  });
  const cleanupTask = createRetryingTask(() => removeObsoleteFiles(fileContext), getIsOnline);
  const tasks = [syncTask, accountTask, uploadQueue, cleanupTask];
  const liveConnection = createLiveConnection({
    api,
    apiUrl,
    createWebSocket,
    onMessage: handleLiveMessage,
  });
  const unsubscribeFromStore = store.subscribe(handleStoreChange);

  async function refreshRates() {
    const rates = await api.sendRequest({ url: '/rates', responseSchema: zRates });
    await store.commit((state) => (isEqual(rates, state.rates) ? {} : { metadata: { rates } }));
    areRatesStale = false;
  }

  async function reuploadFiles() {
    const fileIds = Object.keys(selectLocalFiles(store.getState()));
    const localUris = await Promise.all(fileIds.map(fileOperations.getLocalUri));
    await actions.requeueLocalFiles(fileIds.filter((_fileId, index) => localUris[index] !== null));
    uploadQueue.requestRun();
  }

  async function runSync() {
    store.setState({ isSyncing: true });
    try {
      if (shouldResendRejected) {
        shouldResendRejected = false;
        await requeueEntries(store, 'rejected');
      }
      await syncRecords({ store, api, onServerRestored: reuploadFiles });
      await store.commit(() => ({ metadata: { lastSyncedAt: new Date(getNow()).toISOString() } }));
      if (areRatesStale) {
        await refreshRates();
      }
      store.setState({ isSyncing: false, syncError: null });
      cleanupTask.requestRun();
    } catch (error) {
      store.setState({ isSyncing: false, syncError: error });
      throw error;
    }
  }

  function handleLiveMessage({ type, revision }) {
    if (type === 'ready' || type === 'account_changed') {
      accountTask.requestRun();
    }
    const isBehind = type === 'revision_changed' && revision !== store.getState().cursor.revision;
    if (type === 'ready' || isBehind) {
      syncTask.requestRun();
    }
  }

  function handleStoreChange(state, previousState) {
    if (state.pendingCount > previousState.pendingCount) {
      syncTask.requestRun();
    }
  }

  /** Runs every task and reopens the WebSocket, which can disconnect without an event in background. */
  function refreshAll() {
    areRatesStale = true;
    if (isOnline) {
      liveConnection.connect();
      tasks.forEach((task) => task.requestRun());
    }
  }

  function setOnline(nextIsOnline) {
    isOnline = nextIsOnline;
    if (isOnline) {
      refreshAll();
    } else {
      liveConnection.disconnect();
    }
  }

  function disposeEngine() {
    setOnline(false);
    unsubscribeFromStore();
    tasks.forEach((task) => task.disposeTask());
  }

  /**
   * Syncs at once, rejected records included, even when the device reports no connection. Resolves
   * with whether the records synced; `useSyncStatus().error` holds the cause of a failure. It
   * starts the waiting uploads and does not wait for them.
   */
  function syncNow() {
    shouldResendRejected = true;
    uploadQueue.requestRun();
    return syncTask.runNow();
  }

  /** Sends every record and file, failed ones included, and resolves when all have been tried. */
  async function backUpNow() {
    await actions.requeueLocalFiles(selectFailedFileIds(store.getState()));
    const [hasSynced] = await Promise.all([syncNow(), uploadQueue.runNow()]);
    // An upload can correct its attachment's type.
    if (hasSynced && store.getState().pendingCount > 0) {
      await syncTask.runNow();
    }
  }

  return {
    setOnline,
    refreshAll,
    disposeEngine,
    requestAccountRefresh: accountTask.requestRun,
    operations: { syncNow, backUpNow, cancelUpload: uploadQueue.cancelUpload, ...fileOperations },
  };
}
