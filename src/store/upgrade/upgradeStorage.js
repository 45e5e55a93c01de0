import { convertEntries } from './convertEntries';
import { parseJson } from '../../api/parseJson';
import { groupBy } from '../../domain/collections';
import { SCHEMA_VERSION } from '../../domain/limits';
import { ALERT_LOG_KEY } from '../alertLog';
import { buildMetadataKey, buildRecordKey, parseKey } from '../storageKeys';
import { readJsonValue, readValues, removeValues, writeValues } from '../storageValues';

// Has no user prefix, so it outlives sign-out and format 1 data is never copied twice.
const FORMAT_VERSION_KEY = 'formatVersion';

/** The secure storage marker and the notification flag belong to no account. */
function isDeviceKey(key) {
  return key.startsWith('device:');
}

function isAlertKey(key) {
  return parseKey(key).name === 'overdueAlerts';
}

/** Moves the alerts of every account into the one log, so that none is delivered again. */
function buildAlertLog(pairs) {
  const alerts = pairs.map(([key, text]) => ({ shootId: parseKey(key).id, ...parseJson(text) }));
  return Object.fromEntries(
    alerts
      .filter(({ alertScheduledAt }) => alertScheduledAt)
      .map(({ shootId, notificationId, alertScheduledAt, overdueDate }) => [
        shootId,
        { notificationId, scheduledAt: Date.parse(alertScheduledAt), overdueDate },
      ]),
  );
}

/** Returns the stored cursor at revision 0, so that the device pulls every converted record. */
function rewindCursor(userId, texts) {
  const cursorKey = buildMetadataKey(userId, 'cursor');
  const cursor = parseJson(texts[cursorKey]);
  return cursor && { [cursorKey]: JSON.stringify({ ...cursor, revision: 0 }) };
}

/** Converts the records and the cursor. Other values, corrupt ones included, are copied as is. */
function convertUserValues(userId, texts) {
  const convertedTexts = {};
  const entries = [];
  for (const [key, text] of Object.entries(texts)) {
    const value = parseJson(text);
    if (value?.record?.id) {
      entries.push(value);
    } else if (text !== null) {
      convertedTexts[key] = text;
    }
  }
  for (const entry of convertEntries(entries)) {
    const key = buildRecordKey(userId, entry.collection, entry.record.id);
    convertedTexts[key] = JSON.stringify(entry);
  }
  return { ...convertedTexts, ...rewindCursor(userId, texts) };
}

async function listLegacyKeys(legacyStorage) {
  return (await legacyStorage.getAllKeys()).filter((key) => isDeviceKey(key) || parseKey(key).name);
}

async function copyLegacyValues({ legacyStorage, storage }, keys) {
  const accountKeys = keys.filter((key) => !isAlertKey(key) && !isDeviceKey(key));
  for (const [userId, userKeys] of groupBy(accountKeys, (key) => parseKey(key).userId)) {
    const texts = Object.fromEntries(await readValues(legacyStorage, userKeys));
    await writeValues(storage, convertUserValues(userId, texts));
  }
  const alertLog = buildAlertLog(await readValues(legacyStorage, keys.filter(isAlertKey)));
  const deviceTexts = Object.fromEntries(await readValues(legacyStorage, keys.filter(isDeviceKey)));
  await writeValues(storage, { ...deviceTexts, [ALERT_LOG_KEY]: JSON.stringify(alertLog) });
}

/**
 * Moves the format 1 data of every account, signed in or not, from `legacyStorage` to `storage`,
 * and stores `formatVersion`. No store may open until it resolves. The old data is deleted last, so
 * after an interruption or a rejection the next call completes the move.
 */
export async function upgradeStorage({ legacyStorage, storage, deleteLegacyDatabases }) {
  const storedVersion = await readJsonValue(storage, FORMAT_VERSION_KEY);
  const wasUpgraded = storedVersion !== null;
  const writeVersion = () => writeValues(storage, { [FORMAT_VERSION_KEY]: String(SCHEMA_VERSION) });
  const uncopiedKeys = wasUpgraded ? [] : await listLegacyKeys(legacyStorage);
  if (uncopiedKeys.length > 0) {
    await copyLegacyValues({ legacyStorage, storage }, uncopiedKeys);
    await writeVersion();
  } else if (!wasUpgraded || storedVersion < SCHEMA_VERSION) {
    // Loading fills the newer fields, so the app also starts when storage is full.
    await writeVersion().catch(() => {});
  }
  try {
    // Only on a later launch: the one that copies the values still has the databases open.
    if (wasUpgraded) {
      deleteLegacyDatabases();
    }
    await removeValues(legacyStorage, await listLegacyKeys(legacyStorage));
  } catch {
    // The converted data is complete, so the app can start. The next launch deletes the rest.
  }
}
