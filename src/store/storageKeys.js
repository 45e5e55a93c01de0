const SEPARATOR = '/';

/** Identifies an entry in memory, within one user's store. */
export function buildEntryKey(collection, id) {
  return `${collection}${SEPARATOR}${id}`;
}

export function buildRecordKey(userId, collection, id) {
  return [userId, 'record', collection, id].join(SEPARATOR);
}

export function buildDeviceValueKey(userId, name, id) {
  return [userId, 'device', name, id].join(SEPARATOR);
}

export function buildMetadataKey(userId, name) {
  return [userId, 'metadata', name].join(SEPARATOR);
}

export function buildJournalKey(userId, chunkIndex) {
  return [userId, 'journal', chunkIndex].join(SEPARATOR);
}

export function parseKey(key) {
  const [userId, kind, name, ...idParts] = key.split(SEPARATOR);
  return { userId, kind, name, id: idParts.join(SEPARATOR) };
}

export async function listUserKeys(storage, userId) {
  const prefix = `${userId}${SEPARATOR}`;
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** Lists the users who have any key in `storage`. */
export async function listUserIds(storage) {
  const userKeys = (await storage.getAllKeys()).filter((key) => parseKey(key).name);
  return [...new Set(userKeys.map((key) => parseKey(key).userId))];
}
