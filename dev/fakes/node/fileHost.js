import { File } from 'node:buffer';

const SIGNATURES = {
  'image/jpeg': Uint8Array.of(0xff, 0xd8, 0xff, 0xe0),
  'application/pdf': '%PDF-1.4',
};

function createBlobUris() {
  const blobsByUri = new Map();
  return {
    create(blob) {
      const uri = `file:///fake/${blobsByUri.size}`;
      blobsByUri.set(uri, blob);
      return uri;
    },
    resolve(uri) {
      if (!blobsByUri.has(uri)) {
        throw new Error(`No file exists at URI ${uri}; create one with device.createPickedFile`);
      }
      return blobsByUri.get(uri);
    },
  };
}

async function postFile({ url, headers, formData, onProgress, signal }) {
  const response = await fetch(url, { method: 'POST', headers, body: formData, signal });
  onProgress?.(1);
  return { status: response.status, body: await response.text() };
}

/** Without `content`, the file holds the signature of `mimeType` and its own name. */
export function createFile({ name = 'photo.jpg', mimeType = 'image/jpeg', content } = {}) {
  const parts = content === undefined ? [SIGNATURES[mimeType] ?? '', name] : [content];
  return new File(parts, name, { type: mimeType });
}

/** Keeps files in memory. A picker takes all of `selectedFiles`, so an empty list cancels it. */
export function createMemoryFileHost() {
  const selectedFiles = [];
  const savedFiles = [];
  return {
    selectedFiles,
    savedFiles,
    blobStore: new Map(),
    blobUris: createBlobUris(),
    chooseFiles: async () => selectedFiles.splice(0),
    postFile,
    saveFile(file) {
      savedFiles.push(file);
    },
  };
}
