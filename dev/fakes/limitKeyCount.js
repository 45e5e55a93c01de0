// SQLite's limit on the variables of one statement, on Android 7 to 11.
const MAX_KEY_COUNT = 999;

function checkKeyCount(keys) {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`too many SQL variables: received ${keys.length} keys, limit ${MAX_KEY_COUNT}`);
  }
}

/** Wraps `storage` so that it rejects a call with more keys than Android 7 to 11 accept. */
export function limitKeyCount(storage) {
  return {
    ...storage,
    async getMany(keys) {
      checkKeyCount(keys);
      return storage.getMany(keys);
    },
    async setMany(textsByKey) {
      checkKeyCount(Object.keys(textsByKey));
      return storage.setMany(textsByKey);
    },
    async removeMany(keys) {
      checkKeyCount(keys);
      return storage.removeMany(keys);
    },
  };
}
