// One setMany is atomic, but takes a limited number of keys. A larger write is first packed into a
// few journal keys with one setMany, and counts as saved from then on. Its values are then copied
// to their own keys. A user has at most one journal, because each write completes the previous one.
import { buildJournalKey } from './storageKeys';
import { MAX_BATCH_KEY_COUNT, writeValues } from './storageValues';
import { StorageWriteError } from './StorageWriteError';
import { parseJson } from '../api/parseJson';

// Android cannot read a row above 2 MB, and a character takes up to 3 bytes.
const MAX_CHUNK_CHARACTER_COUNT = 250_000;

export function listJournalKeys(keys, userId) {
  const prefix = buildJournalKey(userId, '');
  return keys.filter((key) => key.startsWith(prefix));
}

/** Returns the journal's texts by key. Each is the JSON of one chunk of `textsByKey`. */
function buildJournalTexts(userId, textsByKey) {
  const chunks = [];
  let remainingCount = 0;
  for (const [key, text] of Object.entries(textsByKey)) {
    const characterCount = key.length + text.length;
    if (characterCount > remainingCount) {
      chunks.push({});
      remainingCount = MAX_CHUNK_CHARACTER_COUNT;
    }
    chunks.at(-1)[key] = text;
    remainingCount -= characterCount;
  }
  return Object.fromEntries(
    chunks.map((chunk, index) => [buildJournalKey(userId, index), JSON.stringify(chunk)]),
  );
}

/**
 * Copies the journal's chunks from `index` on to their keys, and removes them. The last chunk goes
 * first, so that chunk 0 exists for as long as any other does.
 */
async function flushJournal(storage, userId, index = 0) {
  const key = buildJournalKey(userId, index);
  const text = (await storage.getMany([key]))[key];
  if (!text) {
    return;
  }
  await flushJournal(storage, userId, index + 1);
  await writeValues(storage, parseJson(text) ?? {});
  await storage.removeMany([key]).catch((error) => Promise.reject(new StorageWriteError(error)));
}

/** Saves all of one user's `textsByKey`, or saves none and rejects with a StorageWriteError. */
export async function writeValuesAtomically(storage, userId, textsByKey) {
  await flushJournal(storage, userId);
  if (Object.keys(textsByKey).length <= MAX_BATCH_KEY_COUNT) {
    await writeValues(storage, textsByKey);
    return;
  }
  await writeValues(storage, buildJournalTexts(userId, textsByKey));
  // Ignores write errors: loading reads the journal, and the next write flushes it first.
  await flushJournal(storage, userId).catch(() => {});
}

/**
 * Returns one user's stored `[key, text]` pairs as they will be once the journal is flushed. A
 * corrupt chunk stays under its own key.
 */
export function applyJournal(pairs, journalKeys) {
  if (journalKeys.length === 0) {
    return pairs;
  }
  const textsByKey = new Map(pairs);
  for (const journalKey of journalKeys) {
    const chunk = parseJson(textsByKey.get(journalKey));
    if (chunk) {
      textsByKey.delete(journalKey);
      Object.entries(chunk).forEach(([key, text]) => textsByKey.set(key, text));
    }
  }
  return [...textsByKey];
}
