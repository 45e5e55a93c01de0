import { convertEntries } from './convertEntries';
import { parseJson } from '../../api/parseJson';
import { groupBy } from '../../domain/collections';
import { convertRates } from '../../domain/upgrade/convertRecords';
import { ALERT_LOG_KEY } from '../alertLog';
import { buildMetadataKey, buildRecordKey, parseKey } from '../storageKeys';
import { readValues, removeValues, writeValues } from '../storageValues';

// Outside every account's prefix, so that a sign-out cannot bring format 1 data back.
const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = '2';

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

function convertMetadata(userId, texts) {
  const cursorKey = buildMetadataKey(userId, 'cursor');
  const ratesKey = buildMetadataKey(userId, 'rates');
  const cursor = parseJson(texts[cursorKey]);
  const rates = parseJson(texts[ratesKey]);
  return {
    ...(cursor && { [cursorKey]: JSON.stringify({ ...cursor, revision: 0 }) }),
    ...(rates?.rateTable && { [ratesKey]: JSON.stringify(convertRates(rates)) }),
  };
}

/** Device values stay as they are. So does an unreadable value, which the store then discards. */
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
  return { ...convertedTexts, ...convertMetadata(userId, texts) };
}

async function listLegacyKeys(legacyStorage) {
  return (await legacyStorage.getAllKeys()).filter((key) => isDeviceKey(key) || parseKey(key).name);
}

async function copyValues({ legacyStorage, storage }, keys) {
  const accountKeys = keys.filter((key) => !isAlertKey(key) && !isDeviceKey(key));
  for (const [userId, userKeys] of groupBy(accountKeys, (key) => key.split('/')[0])) {
    const texts = Object.fromEntries(await readValues(legacyStorage, userKeys));
    await writeValues(storage, convertUserValues(userId, texts));
  }
  const alertLog = buildAlertLog(await readValues(legacyStorage, keys.filter(isAlertKey)));
  const deviceTexts = Object.fromEntries(await readValues(legacyStorage, keys.filter(isDeviceKey)));
  await writeValues(storage, { ...deviceTexts, [ALERT_LOG_KEY]: JSON.stringify(alertLog) });
}

/**
 * Moves the format 1 data of every account, signed in or not, from `legacyStorage` to `storage`.
 * No store may open until it resolves. The old data is deleted last, so after an interruption or a
 * rejection the next call completes the move.
 */
export async function upgradeStorage({ legacyStorage, storage, deleteLegacyDatabases }) {
  const versionTexts = await storage.getMany([FORMAT_VERSION_KEY]);
  const wasUpgraded = versionTexts[FORMAT_VERSION_KEY] === FORMAT_VERSION;
  const uncopiedKeys = wasUpgraded ? [] : await listLegacyKeys(legacyStorage);
  if (uncopiedKeys.length > 0) {
    await copyValues({ legacyStorage, storage }, uncopiedKeys);
    await writeValues(storage, { [FORMAT_VERSION_KEY]: FORMAT_VERSION });
  }
  try {
    // The launch that copies the values has the databases open.
    if (wasUpgraded) {
      deleteLegacyDatabases();
    }
    await removeValues(legacyStorage, await listLegacyKeys(legacyStorage));
  } catch {
    // The converted data is complete, so the app can start. The next launch deletes the rest.
  }
}
