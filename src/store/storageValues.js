import { StorageWriteError } from './StorageWriteError';
import { parseJson } from '../api/parseJson';

// getMany and removeMany bind one SQL variable per key, and Android 11 allows at most 999.
const MAX_BATCH_KEY_COUNT = 500;

function splitKeys(keys) {
  return Array.from({ length: Math.ceil(keys.length / MAX_BATCH_KEY_COUNT) }, (_, index) =>
    keys.slice(index * MAX_BATCH_KEY_COUNT, (index + 1) * MAX_BATCH_KEY_COUNT),
  );
}

/** Resolves with a `[key, text]` pair for each of any number of `keys`. */
export async function readValues(storage, keys) {
  const results = await Promise.all(splitKeys(keys).map((batch) => storage.getMany(batch)));
  return results.flatMap((textsByKey) => Object.entries(textsByKey));
}

/** Resolves with the parsed value of `key`, or with null if it is missing or not JSON. */
export async function readJsonValue(storage, key) {
  return parseJson((await storage.getMany([key]))[key]);
}

/** Writes `textsByKey` with one setMany, or rejects with a StorageWriteError. */
export async function writeValues(storage, textsByKey) {
  try {
    await storage.setMany(textsByKey);
  } catch (error) {
    throw new StorageWriteError(error);
  }
}

/** Removes any number of `keys`, in order. */
export async function removeValues(storage, keys) {
  for (const batch of splitKeys(keys)) {
    await storage.removeMany(batch);
  }
}
