/** The device rejected a write, usually because its storage is full. */
export class StorageWriteError extends Error {
  constructor(cause) {
    super(`setMany failed: ${cause?.message}`, { cause });
    this.name = 'StorageWriteError';
  }
}
