import { COLLECTIONS } from './collections';
import { applyJournal, listJournalKeys, writeValuesAtomically } from './journal';
import { buildChanges, splitChanges } from './recordEdits';
import { INITIAL_CURSOR, LOCAL_FILES, PENDING_FILE } from './state';
import {
  buildDeviceValueKey,
  buildMetadataKey,
  buildRecordKey,
  listUserKeys,
  parseKey,
} from './storageKeys';
import { readValues, removeValues } from './storageValues';
import { parseJson } from '../api/parseJson';
import { fillRatesDefaults, fillRecordDefaults } from '../domain/recordDefaults';

const DELETED_DEVICE_VALUE = JSON.stringify(null);

// Values are validated before they are written, so loading checks only one field of each.
const METADATA_CHECKS = {
  rates: (value) => Array.isArray(value?.rateTable),
  cursor: (value) => Number.isInteger(value?.revision),
  lastSyncedAt: (value) => typeof value === 'string',
};

/** Saves a Changes object of any size, whole or not at all. */
export function saveUserData(storage, userId, { entries = [], deviceValues = [], metadata = {} }) {
  const pairs = [
    ...deviceValues.map(({ name, id, value }) => [buildDeviceValueKey(userId, name, id), value]),
    ...entries.map((entry) => [buildRecordKey(userId, entry.collection, entry.record.id), entry]),
    ...Object.entries(metadata).map(([name, value]) => [buildMetadataKey(userId, name), value]),
  ];
  const textPairs = pairs.map(([key, value]) => [key, JSON.stringify(value)]);
  return writeValuesAtomically(storage, userId, Object.fromEntries(textPairs));
}

/**
 * Fills the missing fields of an entry's record and of its edits' `from` and `to` values. A replay
 * compares those with a current record, and reads every field of a changed field group.
 */
function fillEntryDefaults(entry) {
  const { collection, edits } = entry;
  const record = fillRecordDefaults(collection, entry.record);
  if (!edits) {
    return record === entry.record ? entry : { ...entry, record };
  }

  const fillVersion = (fields) => fillRecordDefaults(collection, { ...record, ...fields });
  // An edit without changes, such as each one of an import, has nothing to fill.
  const filledEdits = edits.map((edit) => {
    if (Object.keys(edit.changes).length === 0) {
      return edit;
    }
    const { from, to } = splitChanges(edit);
    return { ...edit, changes: buildChanges(collection, fillVersion(from), fillVersion(to)) };
  });
  return { ...entry, record, edits: filledEdits };
}

/** Adds one stored value to `changes`. Returns false if `text` is corrupt. */
function loadValue(changes, key, text) {
  const value = parseJson(text);
  if (value?.record?.id && COLLECTIONS.includes(value.collection)) {
    changes.entries.push(fillEntryDefaults(value));
    return true;
  }
  const { kind, name, id } = parseKey(key);
  if (kind === 'device') {
    // Uploads are idempotent, so a file whose state is unreadable is sent again.
    const fallback = name === LOCAL_FILES && text !== DELETED_DEVICE_VALUE ? PENDING_FILE : null;
    changes.deviceValues.push({ name, id, value: value ?? fallback });
    return true;
  }
  if (kind === 'metadata' && METADATA_CHECKS[name]?.(value)) {
    changes.metadata[name] = name === 'rates' ? fillRatesDefaults(value) : value;
    return true;
  }
  return false;
}

/** Resolves with a rewound cursor, so that the next pull restores what `corruptKeys` held. */
async function discardCorruptValues(storage, userId, { cursor = INITIAL_CURSOR, corruptKeys }) {
  const cursorKey = buildMetadataKey(userId, 'cursor');
  // A corrupt cursor counts as a completed pull, so that intact records still open offline.
  const hasCompletedPull = cursor.hasCompletedPull || corruptKeys.includes(cursorKey);
  const rewoundCursor = { ...cursor, revision: 0, hasCompletedPull };
  const otherKeys = corruptKeys.filter((key) => key !== cursorKey);
  try {
    await saveUserData(storage, userId, { metadata: { cursor: rewoundCursor } });
    await removeValues(storage, otherKeys);
  } catch {
    // Ignores write errors, so that the app starts when storage is full. The next launch retries.
  }
  return rewoundCursor;
}

/** Resolves with everything that is stored for one user, as the Changes to an empty state. */
export async function loadUserData(storage, userId) {
  const changes = { entries: [], deviceValues: [], metadata: {} };
  const corruptKeys = [];
  const keys = await listUserKeys(storage, userId);
  const pairs = await readValues(storage, keys);
  for (const [key, text] of applyJournal(pairs, listJournalKeys(keys, userId))) {
    if (!loadValue(changes, key, text)) {
      corruptKeys.push(key);
    }
  }
  if (corruptKeys.length > 0) {
    const { cursor } = changes.metadata;
    changes.metadata.cursor = await discardCorruptValues(storage, userId, { cursor, corruptKeys });
  }
  return changes;
}

export async function deleteUserData(storage, userId) {
  const keys = await listUserKeys(storage, userId);
  const journalKeys = listJournalKeys(keys, userId);
  // Removes the cursor first, so that after an interruption the next pull restores every record.
  // The journal can hold a cursor too.
  await storage.removeMany([buildMetadataKey(userId, 'cursor'), ...journalKeys]);
  await removeValues(storage, keys);
}
