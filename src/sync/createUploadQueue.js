import { HttpStatusCode } from 'axios';

import { createRetryingTask } from './createRetryingTask';
import { locateFile } from './filePaths';
import { selectLocalFiles, selectWaitingFileIds } from '../store/selectors';
import { patchTable } from '../store/state';

const MAX_ATTEMPT_COUNT = 3;
const MAX_CONCURRENT_UPLOADS = 2;
const PERMANENT_STATUSES = [HttpStatusCode.PayloadTooLarge, HttpStatusCode.UnsupportedMediaType];

/** Creates the task that uploads waiting files. */
export function createUploadQueue({ store, actions, fileApi, fileSystem, getIsOnline }) {
  const abortController = new AbortController();

  // Progress is not stored, so an upload that a restart interrupts is still pending.
  function setProgress(fileId, progress) {
    store.setState((state) => ({
      uploadProgress: patchTable(state.uploadProgress, [[fileId, progress]]),
    }));
  }

  // A dead connection, a captive portal and a server outage all count as time offline.
  async function shouldCountAttempt(fileId, error) {
    const isFileSpecific =
      PERMANENT_STATUSES.includes(error.status) ||
      (getIsOnline() && (await fileApi.isServerHealthy()));
    return isFileSpecific && selectWaitingFileIds(store.getState()).includes(fileId);
  }

  function recordFailedAttempt(fileId, error) {
    const attemptCount = selectLocalFiles(store.getState())[fileId].attemptCount + 1;
    const hasFailed =
      attemptCount >= MAX_ATTEMPT_COUNT || PERMANENT_STATUSES.includes(error.status);
    return actions.updateLocalFile(fileId, {
      uploadState: hasFailed ? 'failed' : 'pending',
      attemptCount,
      errorCode: error.code ?? null,
    });
  }

  async function uploadFile(fileId) {
    setProgress(fileId, 0);
    try {
      await fileApi.uploadFile(fileId, {
        ...locateFile(store, fileId),
        signal: abortController.signal,
        onProgress(progress) {
          // A native progress event can arrive after the response.
          if (fileId in store.getState().uploadProgress) {
            setProgress(fileId, progress);
          }
        },
      });
      await actions.updateLocalFile(fileId, { uploadState: 'done', errorCode: null });
    } catch (error) {
      if (!abortController.signal.aborted && (await shouldCountAttempt(fileId, error))) {
        await recordFailedAttempt(fileId, error);
      }
      throw error;
    } finally {
      setProgress(fileId, null);
    }
  }

  /** Tries each waiting file once, and rejects at the end if any attempt failed. */
  async function uploadWaitingFiles() {
    const attemptedIds = new Set();
    const errors = [];
    const findNextId = () =>
      selectWaitingFileIds(store.getState()).find((id) => !attemptedIds.has(id));

    async function runWorker() {
      for (let fileId = findNextId(); fileId; fileId = findNextId()) {
        attemptedIds.add(fileId);
        await uploadFile(fileId).catch((error) => errors.push(error));
      }
    }

    await Promise.all(Array.from({ length: MAX_CONCURRENT_UPLOADS }, runWorker));
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  const task = createRetryingTask(uploadWaitingFiles, getIsOnline);

  return {
    ...task,
    stop() {
      task.stop();
      abortController.abort();
    },
  };
}
