import { limitKeyCount } from '../limitKeyCount';

/** The part of AsyncStorage that the app uses. */
export function createMemoryStorage() {
  const values = new Map();
  return limitKeyCount({
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  });
}
