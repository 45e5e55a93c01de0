import { FILE_EXTENSIONS } from '../domain/files';

export function getUserDirectory(userId) {
  return `accounts/${userId}`;
}

/** Returns a path relative to the document directory, which iOS moves between app updates. */
export function buildFilePath(userId, fileId, mimeType) {
  return `${getUserDirectory(userId)}/${fileId}${FILE_EXTENSIONS[mimeType] ?? ''}`;
}

/** Returns `{ path, mimeType }` for a new copy of an attachment or of a profile photo. */
export function locateFile(store, fileId) {
  // No record holds the type of a profile photo: the server and the image view detect it.
  const mimeType =
    store.getEntry('attachments', fileId)?.record.mimeType ?? 'application/octet-stream';
  return { path: buildFilePath(store.getState().userId, fileId, mimeType), mimeType };
}

/**
 * Resolves with `{ path, uri }` of this device's copy, or with null. A copy keeps its extension
 * when a device corrects the attachment's type, so the other extensions are tried too.
 */
export async function findLocalCopy({ store, fileSystem }, fileId) {
  const mimeTypes = new Set([locateFile(store, fileId).mimeType, ...Object.keys(FILE_EXTENSIONS)]);
  for (const mimeType of mimeTypes) {
    const path = buildFilePath(store.getState().userId, fileId, mimeType);
    const uri = await fileSystem.getUri(path);
    if (uri) {
      return { path, uri };
    }
  }
  return null;
}

export async function deleteLocalCopy({ store, fileSystem }, fileId) {
  const localCopy = await findLocalCopy({ store, fileSystem }, fileId);
  if (localCopy) {
    await fileSystem.deleteFile(localCopy.path);
  }
}
