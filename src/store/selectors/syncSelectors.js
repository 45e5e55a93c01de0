import { selectProfile, selectProfilePhotoId } from './accountSelectors';
import { createSelector } from './createSelector';
import { selectLocalFiles } from './deviceSelectors';

/** Whether the first pull, the profile and the rates are stored. Signed-in screens assume so. */
export function selectIsReady(state) {
  return state.cursor.hasCompletedPull && Boolean(selectProfile(state) && state.rates);
}

/** Whether pages of a pull are outstanding, so that a day may still lack its payment. */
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
