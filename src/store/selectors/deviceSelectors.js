import { LOCAL_FILES } from '../state';

const NO_VALUES = {};

/** Returns the values by id that `setDeviceValue(name, id, value)` stored. */
export function selectDeviceValues(state, name) {
  return state.deviceValues[name] ?? NO_VALUES;
}

/** Returns `{ uploadState, attemptCount, errorCode }` by file id, for the files on this device. */
export function selectLocalFiles(state) {
  return selectDeviceValues(state, LOCAL_FILES);
}

/**
 * Returns 'pending', 'uploading' (with `state.uploadProgress[fileId]` from 0 to 1), 'done' or
 * 'failed', or null for a file that this device does not hold.
 */
export function selectUploadState(state, fileId) {
  if (fileId in state.uploadProgress) {
    return 'uploading';
  }
  return selectLocalFiles(state)[fileId]?.uploadState ?? null;
}
