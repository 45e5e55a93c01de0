import { buildMetadataKey } from './storageKeys';
import { parseJson } from '../api/parseJson';

const FIRST_FORMAT_VERSION = 1;

// Each `async (storage, userId)` function raises the format version by one. It must be idempotent,
// because an interrupted migration runs again.
const MIGRATIONS = [];

/** Runs the migrations that follow the user's stored format version. */
export async function migrateStorage(storage, userId, migrations = MIGRATIONS) {
  const key = buildMetadataKey(userId, 'formatVersion');
  const [[, text]] = await storage.multiGet([key]);
  let formatVersion = parseJson(text) ?? FIRST_FORMAT_VERSION;
  for (const migrate of migrations.slice(formatVersion - FIRST_FORMAT_VERSION)) {
    await migrate(storage, userId);
    formatVersion += 1;
    await storage.setMany([[key, JSON.stringify(formatVersion)]]);
  }
}
