// Responses for `fileSystem.uploadFile` and for the request of the fake `fileSystem.downloadFile`.

export async function acceptUpload({ fields, mimeType }) {
  const storedFile = { remoteUrl: `/files/${fields.id}`, mimeType, sizeBytes: 1 };
  return { status: 200, body: JSON.stringify(storedFile) };
}

/** Sends 40%, then waits until the request is aborted. */
export function stallUpload({ onProgress, signal }) {
  onProgress(0.4);
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The upload was aborted')));
  });
}

/** Answers every download with `content`, and returns the mock of `fetch`. */
export function serveDownload(content, status = 200) {
  const response = { status, blob: async () => new Blob([content]) };
  return jest.spyOn(globalThis, 'fetch').mockClear().mockResolvedValue(response);
}
