import { selectProfile, selectProfilePhotoId } from './accountSelectors';
import { createSelector } from './createSelector';
import { selectLocalFiles } from './deviceSelectors';
import { UPGRADE_REQUIRED_CODE } from '../../api/ApiError';

/** Returns true once the first pull, the profile and the rates are stored. Screens require it. */
export function selectIsReady(state) {
  return state.cursor.hasCompletedPull && Boolean(selectProfile(state) && state.rates);
}

/** Returns true while a pull has more pages, so a stored shoot's payment may not have arrived. */
export function selectIsPullIncomplete(state) {
  return state.cursor.isPullIncomplete;
}

export const selectRejectedEntries = createSelector(
  [(state) => state.rejectedEntries],
  Object.values,
);

function createFileIdSelector(uploadState) {
  return createSelector(
    [selectLocalFiles, (state) => state.attachments, selectProfilePhotoId],
    (files, attachments, photoId) =>
      Object.keys(files).filter(
        (id) => files[id].uploadState === uploadState && (id in attachments || id === photoId),
      ),
  );
}

/** Returns the ids of the files that wait for their upload or are being uploaded. */
export const selectWaitingFileIds = createFileIdSelector('pending');
export const selectFailedFileIds = createFileIdSelector('failed');

function isAwaitingRetry(state, fileId) {
  return selectLocalFiles(state)[fileId].errorCode !== null && !(fileId in state.uploadProgress);
}

/**
 * Returns the combined backup state of the records and files.
 * @returns {'outdated' | 'storage_full' | 'incomplete' | 'complete' | 'unreachable' | 'delayed'
 *   | 'running'}
 */
export function selectBackupState(state) {
  const { syncError, pendingCount } = state;
  const waitingFileIds = selectWaitingFileIds(state);
  if (syncError?.code === UPGRADE_REQUIRED_CODE) {
    return 'outdated';
  }
  if (syncError?.name === 'StorageWriteError') {
    return 'storage_full';
  }
  if (selectRejectedEntries(state).length + selectFailedFileIds(state).length > 0) {
    return 'incomplete';
  }
  if (pendingCount + waitingFileIds.length === 0) {
    return 'complete';
  }
  if (syncError) {
    return 'unreachable';
  }
  const isIdle = pendingCount === 0 && waitingFileIds.every((id) => isAwaitingRetry(state, id));
  return isIdle ? 'delayed' : 'running';
}
