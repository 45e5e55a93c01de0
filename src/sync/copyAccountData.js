import isEqual from 'lodash.isequal';

import { findLocalCopy, getUserDirectory } from './filePaths';
import { DEFAULT_TAX_RATE_PCT, RECORD_DEFAULTS } from '../domain/recordDefaults';
import { buildChanges, getNextUpdatedAt } from '../store/recordEdits';
import { selectLocalFiles, selectProfile } from '../store/selectors';
import { getEditHistory, LOCAL_FILES, PENDING_FILE } from '../store/state';

const PROFILE_DEFAULTS = { ...RECORD_DEFAULTS.profiles, taxRatePct: DEFAULT_TAX_RATE_PCT };
const SETTING_FIELDS = Object.keys(PROFILE_DEFAULTS).filter((name) => name !== 'changedAtByField');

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

/**
 * Queues the records of `source` as a restore does. If the server holds another version of one, the
 * push conflicts and the sync merges the two, so a copy may replace only a synced entry.
 */
function buildRecordEntries(source, target) {
  return source.listEntries().flatMap((entry) => {
    const { collection, record } = entry;
    const targetEntry = target.getEntry(collection, record.id);
    if (collection === 'profiles' || isEqual(record, targetEntry?.record)) {
      return [];
    }
    if (targetEntry && targetEntry.syncStatus !== 'synced') {
      throw new Error(`The record with id=${record.id} in collection=${collection} is unsynced`);
    }
    return { ...entry, syncStatus: 'pending' };
  });
}

function joinLists(laterItems, earlierItems) {
  const getItemKey = (item) => item.id ?? item.roleType;
  const laterKeys = laterItems.map(getItemKey);
  return [...laterItems, ...earlierItems.filter((item) => !laterKeys.includes(getItemKey(item)))];
}

/**
 * Returns `targetProfile` with each setting that was entered later in `sourceProfile`, and with the
 * list items of both. The sync cannot merge these two: their ids differ.
 */
function mergeProfiles(sourceProfile, targetProfile) {
  const profile = { ...targetProfile, changedAtByField: { ...targetProfile.changedAtByField } };
  for (const field of SETTING_FIELDS) {
    // A setting from before format 3 has no time of its own.
    const isDefault = isEqual(sourceProfile[field], PROFILE_DEFAULTS[field]);
    const fallbackTime = isDefault ? '' : sourceProfile.updatedAt;
    const sourceTime = sourceProfile.changedAtByField[field] ?? fallbackTime;
    const isSourceLater = sourceTime > (targetProfile.changedAtByField[field] ?? '');
    const [laterValue, earlierValue] = isSourceLater
      ? [sourceProfile[field], targetProfile[field]]
      : [targetProfile[field], sourceProfile[field]];
    profile[field] = Array.isArray(laterValue) ? joinLists(laterValue, earlierValue) : laterValue;
    if (isSourceLater) {
      profile.changedAtByField[field] = sourceTime;
    }
  }
  return profile;
}

function buildProfileEntries(source, target, now) {
  const sourceProfile = selectProfile(source.getState());
  const entry = target.getEntry('profiles', target.getState().userId);
  const profile = sourceProfile ? mergeProfiles(sourceProfile, entry.record) : entry.record;
  if (isEqual(profile, entry.record)) {
    return [];
  }
  const { baseUpdatedAt, edits } = getEditHistory(entry);
  const updatedAt = getNextUpdatedAt(entry.record, now);
  const edit = { editedAt: updatedAt, changes: buildChanges('profiles', entry.record, profile) };
  const record = { ...profile, updatedAt };
  return [{ ...entry, record, syncStatus: 'pending', baseUpdatedAt, edits: [...edits, edit] }];
}

/**
 * Copies the records, files and settings of the store `source` into the store `target`, and queues
 * them for the server. It does not change `source`, and a repeated call adds nothing.
 */
export async function copyAccountData({ source, target, fileSystem, now }) {
  const fileValues = await copyFiles({ source, target, fileSystem });
  await target.commit((targetState) => ({
    deviceValues: [...fileValues, ...listMissingDeviceValues(source.getState(), targetState)],
    entries: [...buildRecordEntries(source, target), ...buildProfileEntries(source, target, now)],
  }));
}
