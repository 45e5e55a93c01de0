const CACHE_NAME = 'documents';

const blobStore = {
  async get(path) {
    const response = await window.caches.match(`/${path}`, { cacheName: CACHE_NAME });
    return response?.blob();
  },
  async set(path, blob) {
    const cache = await window.caches.open(CACHE_NAME);
    await cache.put(`/${path}`, new Response(blob));
  },
  async delete(path) {
    const cache = await window.caches.open(CACHE_NAME);
    await cache.delete(`/${path}`);
  },
  async keys() {
    const cache = await window.caches.open(CACHE_NAME);
    const requests = await cache.keys();
    return requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
  },
};

const blobUris = {
  create: (blob) => URL.createObjectURL(blob),
  async resolve(uri) {
    const response = await fetch(uri);
    return response.blob();
  },
};

function chooseFiles({ accept, multiple }) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

// XMLHttpRequest, because fetch reports no upload progress.
function postFile({ url, headers, formData, onProgress, signal }) {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`POST ${url} failed with a network error`));
    request.onabort = () => reject(new DOMException(`POST ${url} was aborted`, 'AbortError'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(formData);
  });
}

function saveFile({ name, mimeType, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}

export const browserFileHost = { blobStore, blobUris, chooseFiles, postFile, saveFile };
