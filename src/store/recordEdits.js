import isEqual from 'lodash.isequal';

import { getFieldTimes, INITIAL_KEY, RESTORED_KEY, setFieldTimes } from './fieldTimes';
import { copyValues, getEnteredValues, getFieldGroup, listKeys } from './fieldValues';
import { getEditHistory } from './state';

/**
 * @typedef {object} Edit One save of one record.
 * @property {string} editedAt
 * @property {Record<string, { from: any, to: any }>} changes By field. Groups are complete. It is
 *   empty for `createRecordIfAbsent`, and with `childCollection`.
 * @property {string} [childCollection] Set if the save was of a shoot's record in this collection.
 */

const VERSION_FIELDS = ['id', 'updatedAt', 'changedAtByField'];
// An unsaved edit is newer than every stored version of its record.
const DRAFT_EDITED_AT = '9999-12-31T00:00:00.000Z';

export function listChangedFields(previousRecord, record) {
  return Object.keys(record).filter(
    (field) => !VERSION_FIELDS.includes(field) && !isEqual(previousRecord[field], record[field]),
  );
}

/** Returns the `changes` of the Edit that turns `previousRecord` into `record`. */
export function buildChanges(collection, previousRecord, record) {
  return Object.fromEntries(
    listChangedFields(previousRecord, record)
      .flatMap((field) => getFieldGroup(collection, field))
      .map((field) => [field, { from: previousRecord[field], to: record[field] }]),
  );
}

/** Returns `timestamp` as an instant, or 1 ms after `record.updatedAt` if that is later. */
export function getNextUpdatedAt(record, timestamp) {
  const earliestTimestamp = record ? Date.parse(record.updatedAt) + 1 : timestamp;
  return new Date(Math.max(timestamp, earliestTimestamp)).toISOString();
}

/** Returns the keys of the entered values that differ between two versions of a record. */
export function listChangedKeys(collection, previousRecord, record) {
  const previousValues = getEnteredValues(collection, previousRecord);
  const values = getEnteredValues(collection, record);
  return listKeys(previousValues, values).filter(
    (key) => !isEqual(previousValues[key], values[key]),
  );
}

/** Returns the changed fields before and after an edit. */
function splitChanges(changes) {
  return ['from', 'to'].map((side) =>
    Object.fromEntries(Object.entries(changes).map(([field, change]) => [field, change[side]])),
  );
}

/** Returns true if `edit` is that of `createRecordIfAbsent`. */
export function isCreation({ changes, childCollection }) {
  return !childCollection && Object.keys(changes).length === 0;
}

/** Returns the keys that `edit` entered. A recalculation and a deletion enter none. */
function listEnteredKeys(collection, { changes, childCollection }) {
  if (childCollection) {
    return [childCollection];
  }
  const [from, to] = splitChanges(changes);
  // A new record needs no times, except a paycheck: any device creates it by editing its defaults.
  if ('deletedAt' in from && from.deletedAt === undefined && collection !== 'paychecks') {
    return [];
  }
  return [...listChangedKeys(collection, from, to), ...(from.deletedAt ? [RESTORED_KEY] : [])];
}

/** Returns `[key, editedAt]` for everything that `edits` entered, oldest first. */
export function listEditTimes(collection, edits) {
  return edits.flatMap((edit) =>
    listEnteredKeys(collection, edit).map((key) => [key, edit.editedAt]),
  );
}

/** Returns the FieldTimes of an entry. Those of unsent format 2 edits are derived from the edits. */
export function getEntryTimes(entry) {
  const { collection, record } = entry;
  const { baseUpdatedAt, edits } = getEditHistory(entry);
  if (edits.length === 0 || record.changedAtByField?.[INITIAL_KEY]) {
    return getFieldTimes(record);
  }
  const initialTime = edits.findLast(isCreation)?.editedAt ?? baseUpdatedAt ?? edits[0].editedAt;
  return setFieldTimes({ [INITIAL_KEY]: initialTime }, listEditTimes(collection, edits));
}

function replayEdit(collection, record, { editedAt, changes }) {
  const times = getFieldTimes(record);
  const [from, to] = splitChanges(changes);
  const [values, fromValues, toValues] = [record, from, to].map((fields) =>
    getEnteredValues(collection, fields),
  );

  function isApplied(key) {
    const isUnchanged = isEqual(values[key], fromValues[key]);
    const isEntered = !isEqual(fromValues[key], toValues[key]);
    if (isEntered && key in times) {
      return editedAt > times[key];
    }
    return isUnchanged || (isEntered && editedAt > (times[INITIAL_KEY] ?? ''));
  }

  const keys = new Set(listKeys(fromValues, toValues).filter(isApplied));
  return copyValues(collection, { target: record, source: to, keys });
}

/**
 * Applies `edits` in order to a version of the record that they were not made on. An edit sets a
 * value if it is newer than that value's time. Without such a time, and for a recalculation, it is
 * enough that the value is still the one that the edit started from. `deletedAt` and
 * `changedAtByField` stay as they are.
 */
export function replayEdits(collection, record, edits) {
  return edits.reduce((result, edit) => replayEdit(collection, result, edit), record);
}

/** Returns the unsaved Edit that sets `fields` on `record`. */
export function buildDraftEdit(collection, record, fields) {
  const changes = buildChanges(collection, record, { ...record, ...fields });
  return { editedAt: DRAFT_EDITED_AT, changes };
}
