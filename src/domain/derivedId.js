import { v5 as createNameBasedUuid } from 'uuid';

// Changing it would give a record a second id on devices that run another version.
const ID_NAMESPACE = 'c7a1d1f2-5b0e-4c53-9a86-3e2f6d0b8a41';

/** Returns the same UUID on every device for the same JSON-serializable `parts`. */
export function deriveId(...parts) {
  return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}
