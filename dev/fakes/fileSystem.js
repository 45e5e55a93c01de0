import { appendItem } from './deviceStore';
import { detectMimeType, FILE_HEADER_BYTES } from '../../src/domain/files';

const HTTP_OK = 200;

/**
 * A document directory of blobs, with real HTTP transfers.
 * @param {object} dependencies
 * @param {Map<string, Blob>} dependencies.blobStore Blobs by path. Its methods may be async.
 * @param {{create: Function, resolve: Function}} dependencies.blobUris Blob to URI and back.
 * @param {Map<string, { name: string, content: Blob }>} dependencies.exportFiles By URI.
 * @param {Function} dependencies.postFile Sends one multipart request.
 */
export function createFakeFileSystem({ deviceStore, blobStore, blobUris, exportFiles, postFile }) {
  async function readBlob(path) {
    const blob = await blobStore.get(path);
    if (!blob) {
      throw new Error(`No file exists at path ${path}`);
    }
    return blob;
  }

  function storeExportFile(name, content) {
    const uri = `file:///exports/${name}`;
    exportFiles.set(uri, { name, content });
    return uri;
  }

  return {
    async importFile(sourceUri, path) {
      await blobStore.set(path, await blobUris.resolve(sourceUri));
    },
    async getUri(path) {
      const blob = await blobStore.get(path);
      return blob ? blobUris.create(blob) : null;
    },
    async readBytes(uri) {
      const blob = await blobUris.resolve(uri);
      return new Uint8Array(await blob.arrayBuffer());
    },
    async inspectFile(uri) {
      const blob = await blobUris.resolve(uri);
      const header = new Uint8Array(await blob.slice(0, FILE_HEADER_BYTES).arrayBuffer());
      return { mimeType: detectMimeType(header), sizeBytes: blob.size };
    },
    async writeExportFile(name, writeContent) {
      const chunks = [];
      await writeContent((bytes) => chunks.push(bytes));
      return storeExportFile(name, new Blob(chunks));
    },
    async copyExportFile(sourceUri, name) {
      return storeExportFile(name, await blobUris.resolve(sourceUri));
    },
    async openExportFile(uri, mimeType) {
      appendItem(deviceStore, 'openedFiles', { name: exportFiles.get(uri).name, mimeType });
    },
    async deleteFile(path) {
      await blobStore.delete(path);
    },
    async deleteDirectory(path) {
      const storedPaths = [...(await blobStore.keys())];
      const childPaths = storedPaths.filter((storedPath) => storedPath.startsWith(`${path}/`));
      await Promise.all(childPaths.map((childPath) => blobStore.delete(childPath)));
    },
    // The fake pickers and the fake share sheet keep no copies.
    async deleteCachedCopies() {},
    async uploadFile({ path, url, headers, fields, mimeType, onProgress, signal }) {
      const blob = await readBlob(path);
      const formData = new FormData();
      Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
      formData.append('file', blob.slice(0, blob.size, mimeType), path.split('/').pop());
      return postFile({ url, headers, formData, onProgress, signal });
    },
    async downloadFile({ url, headers, path, isValidFile }) {
      const response = await fetch(url, { headers });
      const blob = await response.blob();
      if (response.status === HTTP_OK) {
        if (!(await isValidFile(blobUris.create(blob)))) {
          throw new Error(`The response from url=${url} has an unexpected size or type`);
        }
        await blobStore.set(path, blob);
      }
      return { status: response.status };
    },
  };
}
