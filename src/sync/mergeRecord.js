// Merges a device's unsynced entry with the server's version of its record. For example:
//
//   tablet, synced   10:00 rate $1,100   10:20 a meal   { rateCents: 10:00, mealBreaks.1: 10:20 }
//   phone, unsent    10:10 rate $1,300                  { rateCents: 10:10 }
//   result           $1,300 and the meal                { rateCents: 10:10, mealBreaks.1: 10:20 }
//
// If the tablet had also deleted the shoot, it would return: the deletion had not seen 10:10.
import isEqual from 'lodash.isequal';

import {
  getFieldTimes,
  INITIAL_KEY,
  isEnteredLater,
  RESTORED_KEY,
  setFieldTimes,
} from '../store/fieldTimes';
import { copyValues, getEnteredValues, listKeys } from '../store/fieldValues';
import {
  getEntryTimes,
  isCreation,
  listChangedKeys,
  listEditTimes,
  replayEdits,
} from '../store/recordEdits';
import { getEditHistory } from '../store/state';

function describeVersion(collection, record, times) {
  return { record, times, values: getEnteredValues(collection, record) };
}

function listAllKeys({ device, server }) {
  return listKeys(device.values, device.times, server.values, server.times).filter(
    (key) => key !== INITIAL_KEY,
  );
}

/** Returns true if one of the device's unsent edits entered `key` at `instant`. */
function isUnsentEntry({ unsentTimes }, key, instant) {
  return unsentTimes.some((pair) => pair[0] === key && pair[1] === instant);
}

/** Returns true if the device's value of `key` is the later one, as it can be after a restore. */
function isLaterOnDevice({ device, server, baseUpdatedAt }, key) {
  if (baseUpdatedAt === null && !(key in device.times)) {
    return false;
  }
  // Equal times can hide a recalculation, which the newer record holds.
  return baseUpdatedAt !== null && baseUpdatedAt > server.record.updatedAt
    ? !isEnteredLater(key, server.times, device.times)
    : isEnteredLater(key, device.times, server.times);
}

/** Replays the unsent edits, and adds each later value that the server lost in a restore. */
function mergeValues(conflict) {
  const { collection, device, server, baseUpdatedAt, edits } = conflict;
  const replayedRecord = replayEdits(collection, server.record, edits);
  const replayedValues = getEnteredValues(collection, replayedRecord);
  const hasLostReplay = (key) =>
    isUnsentEntry(conflict, key, device.times[key]) &&
    !isEqual(replayedValues[key], device.values[key]);
  const keys = listAllKeys(conflict).filter(
    (key) => isLaterOnDevice(conflict, key) && !hasLostReplay(key),
  );
  const record = copyValues(collection, {
    target: replayedRecord,
    source: device.record,
    keys: new Set(keys),
  });

  const deviceInitialTime = device.times[INITIAL_KEY];
  const keyTimes = keys.filter((key) => key in device.times).map((key) => [key, device.times[key]]);
  if (baseUpdatedAt === null) {
    // Both devices created the record, so what this one's creation changed counts as an edit.
    const createdKeys = listChangedKeys(collection, server.record, record);
    const createdTimes = createdKeys.map((key) => [key, deviceInitialTime]);
    return {
      ...record,
      changedAtByField: setFieldTimes(server.times, [...createdTimes, ...keyTimes]),
    };
  }
  const initialTime = [deviceInitialTime, server.times[INITIAL_KEY]].sort().at(-1);
  const times = { ...server.times, [INITIAL_KEY]: initialTime };
  return { ...record, changedAtByField: setFieldTimes(times, keyTimes) };
}

/**
 * Returns true if the `live` version holds something entered that the `deleted` one had not seen.
 * @param {(key: string) => boolean} isConcurrent True if the live value is known to be unseen, even
 *   though the deleted version has a later one.
 */
function hasUnseenEntry(conflict, { live, deleted, isConcurrent }) {
  const isUnseen = (key) =>
    (live.times[key] !== deleted.times[key] || !isEqual(live.values[key], deleted.values[key])) &&
    (!isEnteredLater(key, deleted.times, live.times) || isConcurrent(key));
  return live.times[INITIAL_KEY] > deleted.record.deletedAt || listAllKeys(conflict).some(isUnseen);
}

function isDeviceDeletionDropped(conflict) {
  const { device, server, baseUpdatedAt } = conflict;
  const isConcurrent = (key) =>
    server.times[key] > (baseUpdatedAt ?? '') && !isUnsentEntry(conflict, key, server.times[key]);
  return hasUnseenEntry(conflict, { live: server, deleted: device, isConcurrent });
}

function isServerDeletionDropped(conflict) {
  const { device, server } = conflict;
  const isConcurrent = (key) => isUnsentEntry(conflict, key, device.times[key]);
  return hasUnseenEntry(conflict, { live: device, deleted: server, isConcurrent });
}

/** A deletion removes only what its device had seen, whichever came first. */
function resolveDeletedAt(conflict) {
  const [deviceDeletedAt, serverDeletedAt] = [conflict.device, conflict.server].map(
    ({ record }) => record.deletedAt,
  );
  // A deleted attachment's file is removed, so no edit can restore it.
  if (
    conflict.collection === 'attachments' ||
    Boolean(deviceDeletedAt) === Boolean(serverDeletedAt)
  ) {
    return serverDeletedAt ?? deviceDeletedAt;
  }
  if (serverDeletedAt) {
    return isServerDeletionDropped(conflict) ? null : serverDeletedAt;
  }
  return isDeviceDeletionDropped(conflict) ? null : deviceDeletedAt;
}

/** Returns true if the device created the record, and the server holds another one's tombstone. */
function isRecreation({ collection, device, server, baseUpdatedAt, edits }) {
  const createdAt = device.times[RESTORED_KEY] ?? device.times[INITIAL_KEY];
  return (
    collection !== 'attachments' &&
    server.record.deletedAt !== null &&
    device.record.deletedAt === null &&
    (baseUpdatedAt === null || edits.some(isCreation)) &&
    ![server.times[INITIAL_KEY], server.times[RESTORED_KEY]].includes(createdAt)
  );
}

/** Replaces the tombstone whole, so that a corrected import keeps nothing of an undone one. */
function recreateRecord({ collection, device, server }, updatedAt) {
  const keys = [...listChangedKeys(collection, server.record, device.record), RESTORED_KEY];
  const changedAtByField = setFieldTimes(
    server.times,
    keys.map((key) => [key, updatedAt]),
  );
  return { ...device.record, changedAtByField };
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
    device: describeVersion(collection, entry.record, getEntryTimes(entry)),
    server: describeVersion(collection, serverRecord, getFieldTimes(serverRecord)),
  };
  return isRecreation(conflict)
    ? { ...recreateRecord(conflict, updatedAt), updatedAt }
    : { ...mergeValues(conflict), updatedAt, deletedAt: resolveDeletedAt(conflict) };
}
