import { v5 as createNameBasedUuid } from 'uuid';

// Must never change: two app versions would derive different ids for the same record.
const ID_NAMESPACE = 'c7a1d1f2-5b0e-4c53-9a86-3e2f6d0b8a41';

/** Returns the same UUID on every device for the same JSON-serializable `parts`. */
export function deriveId(...parts) {
  return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}
