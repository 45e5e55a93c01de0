// System viewers choose by extension. The keys are the types that the server accepts.
export const FILE_EXTENSIONS = {
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'image/heic': '.heic',
  'image/heif': '.heic',
  'image/webp': '.webp',
  'application/pdf': '.pdf',
};

export function getUserDirectory(userId) {
  return `accounts/${userId}`;
}

/** Returns a path relative to the document directory, which iOS moves between app updates. */
export function buildFilePath(userId, fileId, mimeType) {
  return `${getUserDirectory(userId)}/${fileId}${FILE_EXTENSIONS[mimeType] ?? ''}`;
}

/** Returns `{ path, mimeType }` of an attachment, live or deleted, or of a profile photo. */
export function locateFile(store, fileId) {
  // No record holds the type of a profile photo: the server and the image view detect it.
  const mimeType =
    store.getEntry('attachments', fileId)?.record.mimeType ?? 'application/octet-stream';
  return { path: buildFilePath(store.getState().userId, fileId, mimeType), mimeType };
}
