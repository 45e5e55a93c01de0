import { StorageWriteError } from './StorageWriteError';
import { parseJson } from '../api/parseJson';

// getMany, setMany and removeMany bind one SQL variable per key. Android 7 to 11 allow 999.
export const MAX_BATCH_KEY_COUNT = 900;

export function splitIntoStorageBatches(items) {
  return Array.from({ length: Math.ceil(items.length / MAX_BATCH_KEY_COUNT) }, (_, index) =>
    items.slice(index * MAX_BATCH_KEY_COUNT, (index + 1) * MAX_BATCH_KEY_COUNT),
  );
}

/** Resolves with a `[key, text]` pair for each of any number of `keys`. */
export async function readValues(storage, keys) {
  const results = await Promise.all(
    splitIntoStorageBatches(keys).map((batch) => storage.getMany(batch)),
  );
  return results.flatMap((textsByKey) => Object.entries(textsByKey));
}

/** Resolves with the parsed value of `key`, or with null if it is missing or not JSON. */
export async function readJsonValue(storage, key) {
  return parseJson((await storage.getMany([key]))[key]);
}

/**
 * Writes any number of `textsByKey` in order, or rejects with a StorageWriteError. Only each batch
 * of MAX_BATCH_KEY_COUNT keys is atomic: see `writeValuesAtomically`.
 */
export async function writeValues(storage, textsByKey) {
  try {
    for (const batch of splitIntoStorageBatches(Object.keys(textsByKey))) {
      await storage.setMany(Object.fromEntries(batch.map((key) => [key, textsByKey[key]])));
    }
  } catch (error) {
    throw new StorageWriteError(error);
  }
}

/** Removes any number of `keys`, in order. */
export async function removeValues(storage, keys) {
  for (const batch of splitIntoStorageBatches(keys)) {
    await storage.removeMany(batch);
  }
}
