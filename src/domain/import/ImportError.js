/** A file or row that cannot be imported. `code` and `details` select and fill the actor's message. */
export class ImportError extends Error {
  constructor(code, details = {}) {
    super(`Import failed with code=${code}`);
    this.name = 'ImportError';
    this.code = code;
    this.details = details;
  }
}
