import { buildFilePath, deleteLocalCopy, findLocalCopy, locateFile } from './filePaths';
import { ApiError } from '../api/ApiError';
import { sumBy } from '../domain/collections';
import { MAX_ACCOUNT_BYTES, MAX_FILE_BYTES } from '../domain/limits';
import { selectProfilePhotoId, selectUploadState } from '../store/selectors';

/** Throws for a file whose upload the server would reject. */
function assertUploadable(state, { mimeType, sizeBytes }) {
  if (sizeBytes === 0) {
    throw new ApiError({ code: 'empty_file' });
  }
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ApiError({ code: 'file_too_large' });
  }
  if (mimeType === null) {
    throw new ApiError({ code: 'unsupported_file_type' });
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

  // Detects the MIME type from the content, because a picker infers it from the file name.
  async function inspectPickedFile({ uri }) {
    const content = await fileSystem.inspectFile(uri);
    assertUploadable(store.getState(), content);
    return content;
  }

  // The picker's copy is in a cache that iOS purges, so the file is copied before it is queued.
  async function importFile(pickedFile, path, queueUpload) {
    try {
      await fileSystem.importFile(pickedFile.uri, path);
      const record = await queueUpload();
      onQueued();
      return record;
    } catch (error) {
      await fileSystem.deleteFile(path);
      throw error;
    }
  }

  // Checks type and size, because a captive portal answers a download with a 200 and its own page.
  async function isValidCopy(fileId, uri) {
    const { mimeType, sizeBytes } = await fileSystem.inspectFile(uri);
    const attachment = store.getState().attachments[fileId];
    return mimeType !== null && (!attachment || sizeBytes === attachment.sizeBytes);
  }

  async function getLocalUri(fileId) {
    const localCopy = await findLocalCopy({ store, fileSystem }, fileId);
    if (!localCopy) {
      return null;
    }
    // A copy that is not uploaded yet is the only one, so it is returned without validation.
    const isReplaceable = [null, 'done'].includes(selectUploadState(store.getState(), fileId));
    return !isReplaceable || (await isValidCopy(fileId, localCopy.uri)) ? localCopy.uri : null;
  }

  async function downloadMissingFile(fileId) {
    const localUri = await getLocalUri(fileId);
    if (localUri) {
      return localUri;
    }
    await deleteLocalCopy({ store, fileSystem }, fileId);
    const { path } = locateFile(store, fileId);
    const isProfilePhoto = fileId === selectProfilePhotoId(store.getState());
    try {
      if (!(await fileApi.downloadFile(fileId, path, (uri) => isValidCopy(fileId, uri)))) {
        return null;
      }
      const uri = await fileSystem.getUri(path);
      const { mimeType } = await fileSystem.inspectFile(uri);
      await actions.completeFileTransfer(fileId, { mimeType, isProfilePhoto });
      return uri;
    } catch (error) {
      // Deletes the file, because a download can finish after sign-out removed the user's directory.
      await fileSystem.deleteFile(path);
      throw error;
    }
  }

  return {
    /**
     * Resolves with the new attachment, or rejects with a code of `assertUploadable`. Deleting the
     * attachment's record also removes its file.
     * @param {{ kind: string, shootId?: string, paymentId?: string, expenseId?: string }} fields
     */
    async attachFile(pickedFile, fields) {
      const id = createId();
      const content = await inspectPickedFile(pickedFile);
      return importFile(pickedFile, buildFilePath(userId, id, content.mimeType), () =>
        actions.queueAttachment({ ...fields, ...content, id, name: pickedFile.name }),
      );
    },

    async setProfilePhoto(pickedFile) {
      const id = createId();
      await inspectPickedFile(pickedFile);
      return importFile(pickedFile, buildFilePath(userId, id), () => actions.queueProfilePhoto(id));
    },

    async retryUpload(fileId) {
      await actions.requeueLocalFiles([fileId]);
      onQueued();
    },

    /** Resolves with a renderable URI, or null when this device holds no valid copy. */
    getLocalUri,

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
  };
}
