import isEqual from 'lodash.isequal';

import { findLocalCopy, getUserDirectory } from './filePaths';
import { DEFAULT_TAX_RATE_PCT, RECORD_DEFAULTS } from '../domain/recordDefaults';
import { INITIAL_TIME_KEY, setFieldTimes } from '../store/fieldTimes';
import { copyValues, getEnteredValues, listUniqueKeys } from '../store/fieldValues';
import { buildChanges, getEntryTimes, getNextUpdatedAt } from '../store/recordEdits';
import { selectLocalFiles } from '../store/selectors';
import { getEditHistory, LOCAL_FILES, PENDING_FILE } from '../store/state';

// Both accounts can hold the same profile or production. A default value counts as not entered.
const DEFAULTS_BY_COLLECTION = {
  profiles: { ...RECORD_DEFAULTS.profiles, taxRatePct: DEFAULT_TAX_RATE_PCT },
  productions: RECORD_DEFAULTS.productions,
};

/** Copies the files that `target` lacks, and resolves with the device values that queue them. */
async function copyFiles({ source, target, fileSystem }) {
  const [sourceDirectory, targetDirectory] = [source, target].map((store) =>
    getUserDirectory(store.getState().userId),
  );
  const deviceValues = [];
  for (const [id, localFile] of Object.entries(selectLocalFiles(source.getState()))) {
    const localCopy = await findLocalCopy({ store: source, fileSystem }, id);
    if (localCopy && !(id in selectLocalFiles(target.getState()))) {
      const path = localCopy.path.replace(sourceDirectory, targetDirectory);
      await fileSystem.importFile(localCopy.uri, path);
      deviceValues.push({ name: LOCAL_FILES, id, value: { ...localFile, ...PENDING_FILE } });
    }
  }
  return deviceValues;
}

/** Lists the other device values that `targetState` lacks, such as the ids of calendar events. */
function listMissingDeviceValues(sourceState, targetState) {
  return Object.entries(sourceState.deviceValues)
    .filter(([name]) => name !== LOCAL_FILES)
    .flatMap(([name, values]) => Object.entries(values).map(([id, value]) => ({ name, id, value })))
    .filter(({ name, id }) => targetState.deviceValues[name]?.[id] === undefined);
}

/** Returns `[key, instant]` for each value that was entered later in `entry` than in `targetEntry`. */
function listLaterTimes(entry, targetEntry) {
  const { collection } = entry;
  const [times, targetTimes] = [entry, targetEntry].map(getEntryTimes);
  const [values, targetValues, defaults] = [
    entry.record,
    targetEntry.record,
    DEFAULTS_BY_COLLECTION[collection],
  ].map((record) => getEnteredValues(collection, record));

  function isLater(key) {
    const isEntered = key in times || !isEqual(values[key], defaults[key]);
    if (key in targetTimes) {
      return isEntered && (times[key] ?? times[INITIAL_TIME_KEY]) > targetTimes[key];
    }
    // A profile's value without a time was set by the server, not by the actor.
    const isTargetUnset = collection === 'profiles' || isEqual(targetValues[key], defaults[key]);
    return (
      isEntered &&
      (isTargetUnset || key in times || times[INITIAL_TIME_KEY] > targetTimes[INITIAL_TIME_KEY])
    );
  }

  return listUniqueKeys(values, targetValues)
    .filter((key) => !isEqual(values[key], targetValues[key]) && isLater(key))
    .map((key) => [key, times[key] ?? times[INITIAL_TIME_KEY]]);
}

/** Returns `targetEntry` with an edit that sets the later values of `entry`, or null without any. */
function mergeEnteredValues(entry, targetEntry, now) {
  const { collection, record: targetRecord } = targetEntry;
  const laterTimes = listLaterTimes(entry, targetEntry);
  if (laterTimes.length === 0) {
    return null;
  }
  const keys = new Set(laterTimes.map(([key]) => key));
  const record = {
    ...copyValues(collection, { target: targetRecord, source: entry.record, keys }),
    updatedAt: getNextUpdatedAt(targetRecord, now),
    changedAtByField: setFieldTimes(getEntryTimes(targetEntry), laterTimes),
  };
  const { baseUpdatedAt, edits } = getEditHistory(targetEntry);
  const edit = {
    editedAt: record.updatedAt,
    changes: buildChanges(collection, targetRecord, record),
  };
  return { collection, record, syncStatus: 'pending', baseUpdatedAt, edits: [...edits, edit] };
}

/**
 * Returns the entry that queues `entry` in the store `target`, or null. If the server holds another
 * version, the push conflicts and the sync merges the two, so only a synced entry may be replaced.
 */
function buildTargetEntry(entry, target, now) {
  const { collection, record } = entry;
  const id = collection === 'profiles' ? target.getState().userId : record.id;
  const targetEntry = target.getEntry(collection, id);
  if (targetEntry && collection in DEFAULTS_BY_COLLECTION) {
    return mergeEnteredValues(entry, targetEntry, now);
  }
  if (isEqual(record, targetEntry?.record)) {
    return null;
  }
  if (targetEntry && targetEntry.syncStatus !== 'synced') {
    throw new Error(`The record with id=${id} in collection=${collection} is unsynced`);
  }
  return { ...entry, syncStatus: 'pending' };
}

/**
 * Copies the records, files and settings of the store `source` into the store `target`, and queues
 * them for the server. It does not change `source`, and a repeated call adds nothing.
 */
export async function copyAccountData({ source, target, fileSystem, now }) {
  const fileValues = await copyFiles({ source, target, fileSystem });
  await target.commit((targetState) => ({
    deviceValues: [...fileValues, ...listMissingDeviceValues(source.getState(), targetState)],
    entries: source.listEntries().flatMap((entry) => buildTargetEntry(entry, target, now) ?? []),
  }));
}
