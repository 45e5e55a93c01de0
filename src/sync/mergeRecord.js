// Merges a device's unsynced entry with the server's version of its record. For example:
//
//   tablet, synced   10:00 rate $1,100   10:20 a meal   { rateCents: 10:00, mealBreaks.1: 10:20 }
//   phone, unsent    10:10 rate $1,300                  { rateCents: 10:10 }
//   result           $1,300 and the meal                { rateCents: 10:10, mealBreaks.1: 10:20 }
//
// If the tablet had also deleted the shoot, the merge would restore it, because the tablet had not
// received the change of 10:10.
import isEqual from 'lodash.isequal';

import {
  getFieldTimes,
  INITIAL_TIME_KEY,
  isChangedLater,
  RESTORE_TIME_KEY,
  setFieldTimes,
} from '../store/fieldTimes';
import {
  copyValues,
  getEnteredValues,
  listChangedKeys,
  listUniqueKeys,
} from '../store/fieldValues';
import {
  getEntryTimes,
  isCreateIfAbsentEdit,
  listEditTimes,
  listRecreationTimes,
  replayEdits,
} from '../store/recordEdits';
import { getEditHistory } from '../store/state';

/**
 * @typedef {object} Version One side of a conflict.
 * @property {object} record Live or deleted.
 * @property {import('../store/fieldTimes').FieldTimes} times
 * @property {object} values The result of `getEnteredValues`.
 *
 * @typedef {object} Conflict
 * @property {string} collection
 * @property {Version} device
 * @property {Version} server
 * @property {?string} baseUpdatedAt The server version that the device last had. Null if the device
 *   created the record and has never synced it.
 * @property {import('../store/recordEdits').Edit[]} edits The device's unsent edits.
 * @property {import('../store/fieldTimes').KeyTime[]} unsentTimes The times that `edits` set.
 */

function buildVersion(collection, record, times) {
  return { record, times, values: getEnteredValues(collection, record) };
}

/** Returns every key that has a value or a time of its own in either version. */
function listConflictKeys({ device, server }) {
  return listUniqueKeys(device.values, device.times, server.values, server.times).filter(
    (key) => key !== INITIAL_TIME_KEY,
  );
}

/** Returns true if the last change of `key` in `version` is one of the device's unsent edits. */
function isUnsentChange({ unsentTimes }, version, key) {
  return unsentTimes.some(
    ([editedKey, editedAt]) => editedKey === key && editedAt === version.times[key],
  );
}

/** Returns true if the field times select the device's value of `key` over the server's. */
function isLaterOnDevice({ device, server, baseUpdatedAt }, key) {
  // The values of a record's first save are decided by replaying that edit.
  if (baseUpdatedAt === null && !(key in device.times)) {
    return false;
  }
  // A recalculation sets no time, so a tie goes to the newer version. That is the device's only if
  // the server was restored from a backup older than `baseUpdatedAt`.
  const isServerRolledBack = baseUpdatedAt !== null && baseUpdatedAt > server.record.updatedAt;
  return isServerRolledBack
    ? !isChangedLater(key, server.times, device.times)
    : isChangedLater(key, device.times, server.times);
}

/** Returns the FieldTimes of the merged `record`, whose `deviceKeys` have the device's values. */
function mergeTimes({ collection, device, server, baseUpdatedAt }, record, deviceKeys) {
  const deviceInitialTime = device.times[INITIAL_TIME_KEY];
  const deviceKeyTimes = deviceKeys
    .filter((key) => key in device.times)
    .map((key) => [key, device.times[key]]);
  if (baseUpdatedAt === null) {
    // Two devices created the record. This one's creation counts as an edit of the other's.
    const createdKeys = listChangedKeys(collection, server.record, record);
    const createdKeyTimes = createdKeys.map((key) => [key, deviceInitialTime]);
    return setFieldTimes(server.times, [...createdKeyTimes, ...deviceKeyTimes]);
  }
  const latestInitialTime = [deviceInitialTime, server.times[INITIAL_TIME_KEY]].sort().at(-1);
  return setFieldTimes({ ...server.times, [INITIAL_TIME_KEY]: latestInitialTime }, deviceKeyTimes);
}

/**
 * Replays the unsent edits on the server's record, then copies each value that is later on the
 * device. The second step recovers synced changes that the server lost in a restore from backup.
 */
function mergeValues(conflict) {
  const { collection, device, server, edits } = conflict;
  const replayedRecord = replayEdits(collection, server.record, edits);
  const replayedValues = getEnteredValues(collection, replayedRecord);
  const isRejectedByReplay = (key) =>
    isUnsentChange(conflict, device, key) && !isEqual(replayedValues[key], device.values[key]);
  const deviceKeys = listConflictKeys(conflict).filter(
    (key) => isLaterOnDevice(conflict, key) && !isRejectedByReplay(key),
  );
  const record = copyValues(collection, {
    target: replayedRecord,
    source: device.record,
    keys: new Set(deviceKeys),
  });
  return { ...record, changedAtByField: mergeTimes(conflict, record, deviceKeys) };
}

/**
 * Returns true if the live version's last change of `key` cannot have reached the deleting device:
 * it is still unsent, or another device made it after this device's base version.
 */
function isConcurrentChange(conflict, liveVersion, key) {
  const isUnsent = isUnsentChange(conflict, liveVersion, key);
  if (liveVersion === conflict.device) {
    return isUnsent;
  }
  return !isUnsent && liveVersion.times[key] > (conflict.baseUpdatedAt ?? '');
}

/** Returns true if the Version `live` has a change that `deleted` did not include when deleted. */
function hasMissedChange(conflict, { live, deleted }) {
  function isMissed(key) {
    const isIdentical =
      live.times[key] === deleted.times[key] && isEqual(live.values[key], deleted.values[key]);
    if (isIdentical) {
      return false;
    }
    const isOverwritten = isChangedLater(key, deleted.times, live.times);
    return !isOverwritten || isConcurrentChange(conflict, live, key);
  }

  const isSavedAfterDeletion = live.times[INITIAL_TIME_KEY] > deleted.record.deletedAt;
  return isSavedAfterDeletion || listConflictKeys(conflict).some(isMissed);
}

/** Returns the merged `deletedAt`: null if the deletion missed a change, even an earlier one. */
function resolveDeletedAt(conflict) {
  const { collection, device, server } = conflict;
  const [deleted, live] = server.record.deletedAt ? [server, device] : [device, server];
  const isContested = deleted.record.deletedAt !== null && live.record.deletedAt === null;
  // A deleted attachment's file is removed, so no edit can restore it.
  const isRestored =
    isContested && collection !== 'attachments' && hasMissedChange(conflict, { live, deleted });
  return isRestored ? null : deleted.record.deletedAt;
}

/** Returns true if the device created a record with the id of an older one that the server deleted. */
function isRecreation({ collection, device, server, baseUpdatedAt, edits }) {
  const isCreatedOnDevice = baseUpdatedAt === null || edits.some(isCreateIfAbsentEdit);
  // The tombstone can be of this very creation, if the response to its push was lost.
  const createdAt = device.times[RESTORE_TIME_KEY] ?? device.times[INITIAL_TIME_KEY];
  const serverCreationTimes = [server.times[INITIAL_TIME_KEY], server.times[RESTORE_TIME_KEY]];
  return (
    collection !== 'attachments' &&
    server.record.deletedAt !== null &&
    device.record.deletedAt === null &&
    isCreatedOnDevice &&
    !serverCreationTimes.includes(createdAt)
  );
}

/** Replaces the tombstone whole, so that a corrected import keeps nothing of an undone one. */
function recreateRecord({ collection, device, server }, createdAt) {
  const recreation = { tombstone: server.record, record: device.record, createdAt };
  const keyTimes = listRecreationTimes(collection, recreation);
  return { ...device.record, changedAtByField: setFieldTimes(server.times, keyTimes) };
}

/** Returns the merge of `entry` and `serverRecord` as a new version with `updatedAt`. */
export function mergeRecord(entry, serverRecord, updatedAt) {
  const { collection } = entry;
  const { baseUpdatedAt, edits } = getEditHistory(entry);
  const conflict = {
    collection,
    baseUpdatedAt,
    edits,
    unsentTimes: listEditTimes(collection, edits),
    device: buildVersion(collection, entry.record, getEntryTimes(entry)),
    server: buildVersion(collection, serverRecord, getFieldTimes(serverRecord)),
  };
  return isRecreation(conflict)
    ? { ...recreateRecord(conflict, updatedAt), updatedAt }
    : { ...mergeValues(conflict), updatedAt, deletedAt: resolveDeletedAt(conflict) };
}
