import isEqual from 'lodash.isequal';

import { getFieldTimes, INITIAL_TIME_KEY, RESTORE_TIME_KEY, setFieldTimes } from './fieldTimes';
import {
  copyValues,
  getEnteredValues,
  getFieldGroup,
  listChangedKeys,
  listUniqueKeys,
} from './fieldValues';
import { getEditHistory } from './state';

/**
 * @typedef {object} Edit One write of one record. Its Entry keeps it until the server confirms it.
 * @property {string} editedAt
 * @property {Record<string, { from: any, to: any }>} changes By field. If one field of a group
 *   changed, all of the group's are present. It is empty for `createRecordIfAbsent` and with
 *   `childCollection`.
 * @property {string} [childCollection] Marks a shoot as edited, because one of its records in this
 *   collection was saved.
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

/** Returns the changed fields of `edit` as two partial records: before it and after it. */
export function splitChanges({ changes }) {
  const pickSide = (side) =>
    Object.fromEntries(Object.entries(changes).map(([field, change]) => [field, change[side]]));
  return { from: pickSide('from'), to: pickSide('to') };
}

export function isCreateIfAbsentEdit({ changes, childCollection }) {
  return !childCollection && Object.keys(changes).length === 0;
}

/** Returns the FieldTimes keys that `edit` sets. A recalculation and a deletion set none. */
function listEditedKeys(collection, edit) {
  if (edit.childCollection) {
    return [edit.childCollection];
  }
  const { from, to } = splitChanges(edit);
  // A first save starts from RECORD_DEFAULTS, which has no `deletedAt`.
  const isFirstSave = 'deletedAt' in from && from.deletedAt === undefined;
  // The initial time covers a new record. A paycheck exists implicitly with its defaults on every
  // device, so its first save counts as an edit of those.
  if (isFirstSave && collection !== 'paychecks') {
    return [];
  }
  const changedKeys = listChangedKeys(collection, from, to);
  return from.deletedAt ? [...changedKeys, RESTORE_TIME_KEY] : changedKeys;
}

/** Returns the KeyTimes that `edits` set, oldest first. */
export function listEditTimes(collection, edits) {
  return edits.flatMap((edit) =>
    listEditedKeys(collection, edit).map((key) => [key, edit.editedAt]),
  );
}

/** Returns the KeyTimes of replacing `tombstone` with the new `record` at the instant `createdAt`. */
export function listRecreationTimes(collection, { tombstone, record, createdAt }) {
  const keys = [...listChangedKeys(collection, tombstone, record), RESTORE_TIME_KEY];
  return keys.map((key) => [key, createdAt]);
}

/**
 * Returns the FieldTimes of an Entry. If its record stores none, because it is new or was edited
 * in format 2, they are derived from the unsent edits.
 */
export function getEntryTimes(entry) {
  const { collection, record } = entry;
  const { baseUpdatedAt, edits } = getEditHistory(entry);
  if (edits.length === 0 || record.changedAtByField?.[INITIAL_TIME_KEY]) {
    return getFieldTimes(record);
  }
  const initialTime =
    edits.findLast(isCreateIfAbsentEdit)?.editedAt ?? baseUpdatedAt ?? edits[0].editedAt;
  return setFieldTimes({ [INITIAL_TIME_KEY]: initialTime }, listEditTimes(collection, edits));
}

/** Returns the `changedAtByField` of `record`, the result of `edit` on `previousEntry` if any. */
export function buildEditedTimes(collection, { previousEntry, record, edit }) {
  const { editedAt } = edit;
  if (previousEntry && isCreateIfAbsentEdit(edit)) {
    const recreation = { tombstone: previousEntry.record, record, createdAt: editedAt };
    return setFieldTimes(getEntryTimes(previousEntry), listRecreationTimes(collection, recreation));
  }
  const keyTimes = listEditTimes(collection, [edit]);
  if (previousEntry) {
    return setFieldTimes(getEntryTimes(previousEntry), keyTimes);
  }
  return keyTimes.length > 0 ? setFieldTimes({ [INITIAL_TIME_KEY]: editedAt }, keyTimes) : {};
}

function replayEdit(collection, record, edit) {
  const times = getFieldTimes(record);
  const { from, to } = splitChanges(edit);
  const values = getEnteredValues(collection, record);
  const fromValues = getEnteredValues(collection, from);
  const toValues = getEnteredValues(collection, to);

  function shouldApply(key) {
    const hasStartValue = isEqual(values[key], fromValues[key]);
    // The edit only recalculated this group, or changed other items of this list.
    if (isEqual(fromValues[key], toValues[key])) {
      return hasStartValue;
    }
    if (key in times) {
      return edit.editedAt > times[key];
    }
    return hasStartValue || edit.editedAt > (times[INITIAL_TIME_KEY] ?? '');
  }

  const keys = new Set(listUniqueKeys(fromValues, toValues).filter(shouldApply));
  return copyValues(collection, { target: record, source: to, keys });
}

/**
 * Applies `edits` in order to `record`, a version that they were not made on. An edit sets a value
 * if it is later than that value's time in `record`. If the value has no time of its own, and for a
 * recalculation, it is enough that `record` still has the value that the edit started from.
 * `deletedAt` and `changedAtByField` do not change.
 */
export function replayEdits(collection, record, edits) {
  return edits.reduce((result, edit) => replayEdit(collection, result, edit), record);
}

/** Returns the unsaved Edit that sets `fields` on `record`. */
export function buildDraftEdit(collection, record, fields) {
  const changes = buildChanges(collection, record, { ...record, ...fields });
  return { editedAt: DRAFT_EDITED_AT, changes };
}
