import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';

import { detectMimeType, FILE_HEADER_BYTES } from '../domain/files';

const EXPORT_DIRECTORY_NAME = 'exports';
const DOWNLOAD_DIRECTORY_NAME = 'downloads';

// The cache subdirectories that contain account data. The last two belong to Expo's pickers.
const ACCOUNT_CACHE_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  DOWNLOAD_DIRECTORY_NAME,
  'ImagePicker',
  'DocumentPicker',
];

const HTTP_OK = 200;
const FLAG_GRANT_READ_URI_PERMISSION = 1;

// `File.downloadFileAsync` reports an HTTP error status only in its error message.
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

const getFile = (path) => new File(Paths.document, path);

function prepareDestination(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

/** Resolves with `{ mimeType, sizeBytes }`. `mimeType` is null unless the server accepts it. */
async function inspectFile(uri) {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { mimeType: detectMimeType(handle.readBytes(FILE_HEADER_BYTES)), sizeBytes: file.size };
  } finally {
    handle.close();
  }
}

/** Resolves with the response's `{ status, body, headers }`, for an error status too. */
function uploadFile({ path, url, headers, fields, mimeType, onProgress, signal }) {
  return getFile(path).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: fields,
    mimeType,
    headers,
    signal,
    // A background session on iOS waits for an unreachable server instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
}

/** Stores the response at `path` only if `isValidFile(uri)` resolves with true for it. */
async function downloadFile({ url, headers, path, isValidFile }) {
  // Android streams into the target, so an interrupted download would leave a partial file there.
  const temporaryPath = `${DOWNLOAD_DIRECTORY_NAME}/${randomUUID()}`;
  try {
    const temporaryFile = prepareDestination(new File(Paths.cache, temporaryPath));
    const file = await File.downloadFileAsync(url, temporaryFile, { headers });
    if (!(await isValidFile(file.uri))) {
      throw new Error(`The response from url=${url} has an unexpected size or type`);
    }
    await file.move(prepareDestination(getFile(path)), { overwrite: true });
    return { status: HTTP_OK };
  } catch (error) {
    deleteIfExists(new File(Paths.cache, temporaryPath));
    const statusMatch = DOWNLOAD_STATUS_PATTERN.exec(error.message);
    if (!statusMatch) {
      throw error;
    }
    return { status: Number(statusMatch[1]) };
  }
}

function prepareExportFile(name) {
  // The receiving app may read the file after the share sheet closes, so the next export deletes it.
  deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
  return prepareDestination(new File(Paths.cache, EXPORT_DIRECTORY_NAME, name));
}

/** Copies a file to the cache under `name`, for another app, and returns the copy's URI. */
async function copyExportFile(sourceUri, name) {
  const file = prepareExportFile(name);
  await new File(sourceUri).copy(file);
  return file.uri;
}

/** Opens a result of `copyExportFile` in an installed viewer. Android only. */
async function openExportFile(uri, mimeType) {
  // Another app can read a private file only through a content URI with a read grant.
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

/**
 * Streams a file for the share sheet to the cache and returns its URI. `writeContent` receives the
 * function that appends a Uint8Array. If it rejects, the partial file is deleted.
 */
async function writeExportFile(name, writeContent) {
  const file = prepareExportFile(name);
  // iOS opens a handle only on an existing file.
  file.create();
  const handle = file.open();
  try {
    await writeContent((bytes) => handle.writeBytes(bytes));
  } catch (error) {
    deleteIfExists(file);
    throw error;
  } finally {
    handle.close();
  }
  return file.uri;
}

/** Every `path` is relative to the document directory, which iOS moves between app updates. */
export const fileSystem = {
  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(getFile(path)), { overwrite: true });
  },
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  readBytes: (uri) => new File(uri).bytes(),
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),
  // Keeps the other cache directories, which contain fonts that the running app still reads.
  async deleteCachedCopies() {
    for (const name of ACCOUNT_CACHE_DIRECTORY_NAMES) {
      deleteIfExists(new Directory(Paths.cache, name));
    }
  },
  inspectFile,
  uploadFile,
  downloadFile,
  writeExportFile,
  copyExportFile,
  openExportFile,
};
