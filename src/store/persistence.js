import { RECORD_SCHEMAS } from './collections';
import { createEmptyState, PENDING_FILE } from './state';
import { readValues, removeValues } from './storageBatches';
import { buildMetadataKey, listUserKeys, parseKey } from './storageKeys';
import { parseJson } from '../api/parseJson';

const DELETED_DEVICE_VALUE = JSON.stringify(null);

// Values are validated before they are written, so loading checks only their outline.
const METADATA_CHECKS = {
  rates: (value) => Array.isArray(value?.rateTable),
  cursor: (value) => Number.isInteger(value?.revision),
  lastSyncedAt: (value) => typeof value === 'string',
};

function loadEntry({ state, entriesByKey, pendingKeys }, key, entry) {
  const { collection, record, syncStatus } = entry;
  entriesByKey.set(key, entry);
  if (record.deletedAt === null) {
    state[collection][record.id] = record;
  }
  if (syncStatus === 'pending') {
    pendingKeys.add(key);
  } else if (syncStatus === 'rejected') {
    state.rejectedEntries[key] = entry;
  }
}

function loadDeviceValue(state, { name, id }, text) {
  // Uploads are idempotent, so a file whose state is unreadable is sent again.
  const fallback = name === 'files' && text !== DELETED_DEVICE_VALUE ? PENDING_FILE : null;
  const value = parseJson(text) ?? fallback;
  if (value !== null) {
    state.deviceValues[name] ??= {};
    state.deviceValues[name][id] = value;
  }
}

/** Loads one stored value into `userData`. Returns false if it must be fetched again. */
function loadValue(userData, key, text) {
  const { state } = userData;
  const value = parseJson(text);
  if (value?.record?.id && value.collection in RECORD_SCHEMAS) {
    loadEntry(userData, key, value);
    return true;
  }
  const { kind, name, id } = parseKey(key);
  if (kind === 'device') {
    loadDeviceValue(state, { name, id }, text);
    return true;
  }
  if (kind === 'metadata' && METADATA_CHECKS[name]?.(value)) {
    state[name] = value;
    return true;
  }
  return false;
}

/** Rewinds the cursor, so that the next pull restores what `corruptKeys` held. */
async function discardCorruptValues(storage, state, corruptKeys) {
  const cursorKey = buildMetadataKey(state.userId, 'cursor');
  // Losing only the cursor must not lock an offline user out of intact records.
  const hasCompletedPull = state.cursor.hasCompletedPull || corruptKeys.includes(cursorKey);
  state.cursor = { ...state.cursor, revision: 0, hasCompletedPull };
  try {
    await storage.setMany({ [cursorKey]: JSON.stringify(state.cursor) });
    await removeValues(
      storage,
      corruptKeys.filter((key) => key !== cursorKey),
    );
  } catch {
    // A full device must still start. The next launch finds the same keys and tries again.
  }
}

/** Reads one user's keys. Returns `{ state, entriesByKey, pendingKeys }`. */
export async function loadUserData(storage, userId) {
  const userData = {
    state: createEmptyState(userId),
    entriesByKey: new Map(),
    pendingKeys: new Set(),
  };
  const corruptKeys = [];
  const pairs = await readValues(storage, await listUserKeys(storage, userId));
  for (const [key, text] of pairs) {
    if (!loadValue(userData, key, text)) {
      corruptKeys.push(key);
    }
  }
  if (corruptKeys.length > 0) {
    await discardCorruptValues(storage, userData.state, corruptKeys);
  }
  return userData;
}

export async function deleteUserData(storage, userId) {
  const keys = await listUserKeys(storage, userId);
  // The cursor goes first: an interrupted deletion must not leave it ahead of missing records.
  await storage.removeMany([buildMetadataKey(userId, 'cursor')]);
  await removeValues(storage, keys);
}
