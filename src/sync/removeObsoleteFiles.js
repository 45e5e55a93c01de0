import { deleteLocalCopy } from './filePaths';
import { selectLocalFiles, selectProfilePhotoId } from '../store/selectors';

// A deletion can still lose a conflict, so a file stays until the server has accepted the change.
function isObsolete(store, fileId, { isProfilePhoto }) {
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
export async function removeObsoleteFiles({ store, actions, fileApi, fileSystem }) {
  for (const [fileId, localFile] of Object.entries(selectLocalFiles(store.getState()))) {
    if (isObsolete(store, fileId, localFile)) {
      await deleteLocalCopy({ store, fileSystem }, fileId);
      // The server removes replaced profile photos itself.
      if (!localFile.isProfilePhoto) {
        await fileApi.deleteFile(fileId);
      }
      await actions.setDeviceValue('files', fileId, null);
    }
  }
}
