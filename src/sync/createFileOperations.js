import { buildFilePath, FILE_EXTENSIONS, locateFile } from './filePaths';
import { ApiError } from '../api/ApiError';
import { sumBy } from '../domain/collections';
import { MAX_ACCOUNT_BYTES, MAX_FILE_BYTES, MAX_TEXT_LENGTH } from '../domain/limits';
import { selectProfilePhotoId } from '../store/selectors';
import { PENDING_FILE } from '../store/state';

/** Throws the error that the server would answer the upload with. */
function assertUploadable(state, { mimeType, sizeBytes }) {
  if (!(mimeType in FILE_EXTENSIONS)) {
    throw new ApiError({ code: 'unsupported_file_type' });
  }
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ApiError({ code: 'file_too_large' });
  }
  const usedBytes = sumBy(Object.values(state.attachments), (attachment) => attachment.sizeBytes);
  if (usedBytes + sizeBytes > MAX_ACCOUNT_BYTES) {
    throw new ApiError({ code: 'storage_quota_exceeded' });
  }
}

/** Creates the file operations of `useSync()`. A `pickedFile` is a result of `filePicker`. */
export function createFileOperations({ store, actions, fileApi, fileSystem, createId, onQueued }) {
  const { userId } = store.getState();
  const downloadsByFileId = new Map();

  // The picker's copy is in a cache that iOS purges, so the file is copied before it is queued.
  async function importFile(pickedFile, path, queueUpload) {
    assertUploadable(store.getState(), pickedFile);
    await fileSystem.importFile(pickedFile.uri, path);
    try {
      const record = await queueUpload();
      onQueued();
      return record;
    } catch (error) {
      await fileSystem.deleteFile(path);
      throw error;
    }
  }

  async function downloadMissingFile(fileId) {
    const { path } = locateFile(store, fileId);
    const isProfilePhoto = fileId === selectProfilePhotoId(store.getState());
    if (!(await fileSystem.getUri(path))) {
      try {
        if (await fileApi.downloadFile(fileId, path)) {
          await actions.updateLocalFile(fileId, { uploadState: 'done', isProfilePhoto });
        }
      } catch (error) {
        // A download that ends after sign-out must leave no file.
        await fileSystem.deleteFile(path);
        throw error;
      }
    }
    return fileSystem.getUri(path);
  }

  return {
    /**
     * Resolves with the new attachment. Rejects with code `unsupported_file_type`, `file_too_large`
     * or `storage_quota_exceeded`. Deleting the attachment's record also removes its file.
     * @param {{ kind: string, shootId?: string, paymentId?: string, expenseId?: string }} fields
     */
    attachFile(pickedFile, fields) {
      const id = createId();
      const { mimeType, sizeBytes } = pickedFile;
      const name = pickedFile.name.slice(0, MAX_TEXT_LENGTH);
      return importFile(pickedFile, buildFilePath(userId, id, mimeType), () =>
        actions.queueAttachment({ ...fields, id, name, mimeType, sizeBytes }),
      );
    },

    setProfilePhoto(pickedFile) {
      const id = createId();
      return importFile(pickedFile, buildFilePath(userId, id), () => actions.queueProfilePhoto(id));
    },

    async retryUpload(fileId) {
      await actions.updateLocalFile(fileId, PENDING_FILE);
      onQueued();
    },

    /** Resolves with a renderable URI, or null when this device does not hold the file. */
    getLocalUri: (fileId) => fileSystem.getUri(locateFile(store, fileId).path),

    /**
     * Resolves with the local URI, after a download if needed, or with null while the file is still
     * on the device that attached it.
     */
    downloadFile(fileId) {
      if (!downloadsByFileId.has(fileId)) {
        const download = downloadMissingFile(fileId).finally(() =>
          downloadsByFileId.delete(fileId),
        );
        downloadsByFileId.set(fileId, download);
      }
      return downloadsByFileId.get(fileId);
    },

    /** Opens a local file in the system viewer. */
    openFile(fileId) {
      const { path, mimeType } = locateFile(store, fileId);
      return fileSystem.openFile(path, mimeType);
    },
  };
}
