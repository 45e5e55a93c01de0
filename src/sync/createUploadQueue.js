import { attemptUpload } from './attemptUpload';
import { getRetryDelayMs } from './backoff';
import { selectWaitingFileIds } from '../store/selectors';

export const UPLOAD_CANCELED_CODE = 'canceled';

const MAX_CONCURRENT_UPLOADS = 2;

/** Returns a function that runs operations in order, at most `maxCount` at a time. */
function createConcurrencyLimiter(maxCount) {
  const pendingResolvers = [];
  let operationCount = 0;

  return async function runLimited(operation) {
    operationCount += 1;
    if (operationCount > maxCount) {
      await new Promise((resolve) => pendingResolvers.push(resolve));
    }
    try {
      return await operation();
    } finally {
      operationCount -= 1;
      pendingResolvers.shift()?.();
    }
  };
}

/** Creates the task that uploads waiting files. A new file starts as soon as a slot is free. */
export function createUploadQueue(context) {
  const { store, actions, getIsOnline } = context;
  const runLimited = createConcurrencyLimiter(MAX_CONCURRENT_UPLOADS);
  const attemptsByFileId = new Map();
  const abortControllersByFileId = new Map();
  let retryTimer = null;
  let retryCount = 0;
  let isDisposed = false;
  const unsubscribeFromStore = store.subscribe(abortObsoleteUploads);

  function isWaiting(fileId) {
    return !isDisposed && selectWaitingFileIds(store.getState()).includes(fileId);
  }

  /** Aborts the upload of each file that was canceled, deleted or replaced. */
  function abortObsoleteUploads() {
    for (const [fileId, abortController] of abortControllersByFileId) {
      if (!isWaiting(fileId)) {
        abortController.abort();
      }
    }
  }

  function retryUploads() {
    retryCount += 1;
    requestRun();
  }

  function scheduleRetry(error) {
    clearTimeout(retryTimer);
    if (!isDisposed && getIsOnline()) {
      retryTimer = setTimeout(retryUploads, getRetryDelayMs(error, retryCount));
    }
  }

  async function uploadIfWaiting(fileId) {
    if (!isWaiting(fileId)) {
      return;
    }
    const abortController = new AbortController();
    abortControllersByFileId.set(fileId, abortController);
    try {
      await attemptUpload(context, fileId, abortController);
      retryCount = 0;
    } catch (error) {
      scheduleRetry(error);
    }
    abortControllersByFileId.delete(fileId);
  }

  function queueAttempt(fileId) {
    if (!attemptsByFileId.has(fileId)) {
      const attempt = runLimited(() => uploadIfWaiting(fileId)).finally(() =>
        attemptsByFileId.delete(fileId),
      );
      attemptsByFileId.set(fileId, attempt);
    }
    return attemptsByFileId.get(fileId);
  }

  /** Resolves once each waiting file has had one attempt. Never rejects. */
  function runNow() {
    return Promise.all(selectWaitingFileIds(store.getState()).map(queueAttempt));
  }

  function requestRun() {
    if (getIsOnline()) {
      runNow();
    }
  }

  /** Stops a file's upload until `retryUpload`. The file stays on the device. */
  function cancelUpload(fileId) {
    return actions.updatePendingFile(fileId, {
      uploadState: 'failed',
      errorCode: UPLOAD_CANCELED_CODE,
    });
  }

  function disposeTask() {
    isDisposed = true;
    clearTimeout(retryTimer);
    unsubscribeFromStore();
    abortObsoleteUploads();
  }

  return { runNow, requestRun, cancelUpload, disposeTask };
}
