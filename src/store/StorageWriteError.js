/** The device rejected a write, usually because its storage is full. */
export class StorageWriteError extends Error {
  constructor(cause) {
    super(`Storage write failed: ${cause?.message}`, { cause });
    this.name = 'StorageWriteError';
  }
}
