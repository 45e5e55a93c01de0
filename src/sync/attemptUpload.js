import { HttpStatusCode } from 'axios';

import { findLocalCopy, locateFile } from './filePaths';
import { ApiError } from '../api/ApiError';
import { selectLocalFiles } from '../store/selectors';
import { patchTable } from '../store/state';

export const FILE_MISSING_CODE = 'file_missing';

const MAX_ATTEMPT_COUNT = 3;
// Measured from the last progress event, so that a slow upload can finish.
const STALL_TIMEOUT_MS = 60_000;
const PERMANENT_STATUSES = [HttpStatusCode.PayloadTooLarge, HttpStatusCode.UnsupportedMediaType];
const TEMPORARY_STATUSES = [
  HttpStatusCode.TooManyRequests,
  HttpStatusCode.ServiceUnavailable,
  HttpStatusCode.InsufficientStorage,
];

// Progress is not stored, so an upload that a restart interrupts is still pending.
function setProgress(store, fileId, progress) {
  store.setState((state) => ({
    uploadProgress: patchTable(state.uploadProgress, [[fileId, progress]]),
  }));
}

async function sendFile({ store, fileApi, fileSystem }, fileId, abortController) {
  const localCopy = await findLocalCopy({ store, fileSystem }, fileId);
  if (!localCopy) {
    throw new ApiError({ code: FILE_MISSING_CODE });
  }
  let stallTimer;
  let hasEnded = false;

  function handleProgress(progress) {
    // A native progress event can arrive after the response.
    if (!hasEnded) {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => abortController.abort(), STALL_TIMEOUT_MS);
      setProgress(store, fileId, progress);
    }
  }

  handleProgress(0);
  try {
    return await fileApi.uploadFile(fileId, {
      path: localCopy.path,
      mimeType: locateFile(store, fileId).mimeType,
      signal: abortController.signal,
      onProgress: handleProgress,
    });
  } finally {
    hasEnded = true;
    clearTimeout(stallTimer);
  }
}

async function recordFailure({ store, actions, fileApi, getIsOnline }, fileId, error) {
  const errorCode = error.code ?? null;
  if (errorCode === FILE_MISSING_CODE || PERMANENT_STATUSES.includes(error.status)) {
    return actions.updatePendingFile(fileId, { uploadState: 'failed', errorCode });
  }
  // Counts the attempt only if the server is reachable, so that an outage never fails the file.
  const shouldCountAttempt =
    !TEMPORARY_STATUSES.includes(error.status) &&
    getIsOnline() &&
    (await fileApi.isServerHealthy());
  if (!shouldCountAttempt) {
    return actions.updatePendingFile(fileId, { errorCode });
  }
  const attemptCount = (selectLocalFiles(store.getState())[fileId]?.attemptCount ?? 0) + 1;
  const uploadState = attemptCount < MAX_ATTEMPT_COUNT ? 'pending' : 'failed';
  return actions.updatePendingFile(fileId, { uploadState, attemptCount, errorCode });
}

/** Sends one file and stores the outcome. Rejects if the server did not confirm it. */
export async function attemptUpload(context, fileId, abortController) {
  try {
    const { mimeType } = await sendFile(context, fileId, abortController);
    await context.actions.completeFileTransfer(fileId, { mimeType });
  } catch (error) {
    setProgress(context.store, fileId, null);
    await recordFailure(context, fileId, error);
    throw error;
  }
  setProgress(context.store, fileId, null);
}
