import { appendItem } from './deviceStore';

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
    async writeExportFile(name, writeContent) {
      const chunks = [];
      await writeContent((bytes) => chunks.push(bytes));
      const uri = `file:///exports/${name}`;
      exportFiles.set(uri, { name, content: new Blob(chunks) });
      return uri;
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
    async openFile(path, mimeType) {
      await readBlob(path);
      appendItem(deviceStore, 'openedFiles', { path, mimeType });
    },
    async uploadFile({ path, url, headers, fields, mimeType, onProgress, signal }) {
      const blob = await readBlob(path);
      const formData = new FormData();
      Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
      formData.append('file', blob.slice(0, blob.size, mimeType), path.split('/').pop());
      return postFile({ url, headers, formData, onProgress, signal });
    },
    async downloadFile({ url, headers, path }) {
      const response = await fetch(url, { headers });
      const blob = await response.blob();
      if (response.status === HTTP_OK) {
        await blobStore.set(path, blob);
      }
      return { status: response.status };
    },
  };
}
