import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  ACCOUNT_CACHE_DIRECTORY_NAMES,
  DOWNLOAD_DIRECTORY_NAME,
  EXPORT_DIRECTORY_NAME,
} from './cacheDirectories';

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

async function openFile(path, mimeType) {
  const file = getFile(path);
  if (Platform.OS === 'android') {
    // Another app can read a private file only through a content URI with a read grant.
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } else {
    await shareAsync(file.uri, { mimeType });
  }
}

async function uploadFile({ path, url, headers, fields, mimeType, onProgress, signal }) {
  const { status, body } = await getFile(path).upload(url, {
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
  return { status, body };
}

async function downloadFile({ url, headers, path }) {
  // Android streams into the target, so an interrupted download would leave a partial file there.
  const temporaryPath = `${DOWNLOAD_DIRECTORY_NAME}/${randomUUID()}`;
  try {
    const temporaryFile = prepareDestination(new File(Paths.cache, temporaryPath));
    const file = await File.downloadFileAsync(url, temporaryFile, { headers });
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

/**
 * Streams a file for the share sheet to the cache and returns its URI. `writeContent` receives the
 * function that appends a Uint8Array. If it rejects, the partial file is deleted.
 */
async function writeExportFile(name, writeContent) {
  // The receiving app may read the file after the share sheet closes, so the next export deletes it.
  deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
  const file = prepareDestination(new File(Paths.cache, EXPORT_DIRECTORY_NAME, name));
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
  // The rest of the cache holds fonts and other files that the running app still reads.
  async deleteCachedCopies() {
    for (const name of ACCOUNT_CACHE_DIRECTORY_NAMES) {
      deleteIfExists(new Directory(Paths.cache, name));
    }
  },
  openFile,
  uploadFile,
  downloadFile,
  writeExportFile,
};
