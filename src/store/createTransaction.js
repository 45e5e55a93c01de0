import isEqual from 'lodash.isequal';

import { RECORD_SCHEMAS } from './collections';
import { isEnteredField } from './fieldValues';
import { buildChanges, buildEditedTimes, getNextUpdatedAt, listChangedFields } from './recordEdits';
import { getEditHistory, patchState } from './state';
import { buildEntryKey } from './storageKeys';
import { parseRecord } from '../domain/limits';
import { RECORD_DEFAULTS } from '../domain/recordDefaults';

// Saving a record of these collections also marks its shoots as edited, so that a merge restores a
// shoot that another device deleted in the meantime.
const SHOOT_IDS_BY_COLLECTION = {
  paychecks: ({ id }) => [id],
  wardrobeItems: ({ shootId }) => [shootId],
  followUps: ({ shootId }) => [shootId],
  payments: ({ shootIds }) => shootIds,
};

/**
 * Collects the changes of one action. Every read sees the writes that are staged before it.
 * @param {number} options.now The device's time in epoch milliseconds.
 */
export function createTransaction({ store, createId, now }) {
  const stagedEntries = new Map();
  const stagedDeviceValues = new Map();

  function getEntry(collection, id) {
    return stagedEntries.get(buildEntryKey(collection, id)) ?? store.getEntry(collection, id);
  }

  /** Stages `editedRecord` as pending, with its field times and an Edit that has `editFields`. */
  function stageEdit(collection, editedRecord, editFields) {
    const previousEntry = getEntry(collection, editedRecord.id);
    const { baseUpdatedAt, edits } = getEditHistory(previousEntry);
    const edit = { editedAt: editedRecord.updatedAt, ...editFields };
    const changedAtByField = buildEditedTimes(collection, {
      previousEntry,
      record: editedRecord,
      edit,
    });
    const record = { ...editedRecord, changedAtByField };
    const entry = {
      collection,
      record,
      syncStatus: 'pending',
      baseUpdatedAt,
      edits: [...edits, edit],
    };
    stagedEntries.set(buildEntryKey(collection, record.id), entry);
    return record;
  }

  /** Like `stageEdit`, and also marks the shoots that `record` belongs to as edited. */
  function stageSave(collection, record, changes) {
    for (const shootId of SHOOT_IDS_BY_COLLECTION[collection]?.(record) ?? []) {
      const shoot = getRecord('shoots', shootId);
      // No other device can have deleted a shoot that this transaction creates.
      if (shoot && store.getEntry('shoots', shootId)) {
        const editedShoot = { ...shoot, updatedAt: getNextUpdatedAt(shoot, now) };
        stageEdit('shoots', editedShoot, { changes: {}, childCollection: collection });
      }
    }
    return stageEdit(collection, record, { changes });
  }

  /** Returns the live record, or null if it is missing or deleted. */
  function getRecord(collection, id) {
    const record = getEntry(collection, id)?.record;
    return record?.deletedAt === null ? record : null;
  }

  function requireRecord(collection, id) {
    const record = getRecord(collection, id);
    if (!record) {
      throw new Error(`No live record with id=${id} in collection=${collection}`);
    }
    return record;
  }

  /** Returns the validated next version: `fields` over the live record over the defaults. */
  /** With `isImported`, a list may exceed its limit, as it did in the account that exported it. */
  function buildRecord(collection, id, fields, { isImported = false } = {}) {
    const liveRecord = getRecord(collection, id);
    const updatedAt = getNextUpdatedAt(getEntry(collection, id)?.record, now);
    const definedPairs = Object.entries(fields).filter(([, value]) => value !== undefined);
    const values = {
      ...RECORD_DEFAULTS[collection],
      ...liveRecord,
      ...Object.fromEntries(definedPairs),
    };
    const versionFields = { id, updatedAt, deletedAt: null, changedAtByField: {} };
    const draft = { ...values, ...versionFields };
    return parseRecord(RECORD_SCHEMAS[collection], draft, isImported ? draft : liveRecord);
  }

  /** Creates or updates the record with `fields.id`. It stages nothing if no field changes. */
  function saveRecord(collection, fields, options) {
    const record = buildRecord(collection, fields.id ?? createId(), fields, options);
    const previousRecord = getEntry(collection, record.id)?.record ?? RECORD_DEFAULTS[collection];
    const changedFields = listChangedFields(previousRecord, record);
    if (changedFields.length === 0) {
      return previousRecord;
    }
    // A recalculation advances `updatedAt` by only 1 ms, so the record does not count as recently used.
    if (!changedFields.some(isEnteredField)) {
      record.updatedAt = getNextUpdatedAt(previousRecord, 0);
    }
    return stageSave(collection, record, buildChanges(collection, previousRecord, record));
  }

  function updateRecord(collection, id, changes) {
    requireRecord(collection, id);
    return saveRecord(collection, { ...changes, id });
  }

  /**
   * Returns the live record with `fields.id`, or creates it. The staged edit has no changes, so a
   * merge keeps the fields of a version that another device created.
   */
  function createRecordIfAbsent(collection, fields, options) {
    return (
      getRecord(collection, fields.id) ??
      stageSave(collection, buildRecord(collection, fields.id, fields, options), {})
    );
  }

  /** Returns the tombstone, or null without a live record. */
  function deleteRecord(collection, id) {
    const record = getRecord(collection, id);
    if (!record) {
      return null;
    }
    const updatedAt = getNextUpdatedAt(record, now);
    const tombstone = { ...record, updatedAt, deletedAt: updatedAt };
    return stageEdit(collection, tombstone, {
      changes: buildChanges(collection, record, tombstone),
    });
  }

  /** Returns the live version of `record`, after restoring it from its tombstone if necessary. */
  function restoreRecord(collection, record) {
    return (
      getRecord(collection, record.id) ??
      saveRecord(collection, getEntry(collection, record.id)?.record ?? record)
    );
  }

  function setDeviceValue(name, id, value = null) {
    stagedDeviceValues.set(`${name}/${id}`, { name, id, value });
  }

  function getChanges() {
    const { deviceValues } = store.getState();
    const isChanged = ({ name, id, value }) => !isEqual(value, deviceValues[name]?.[id] ?? null);
    return {
      entries: [...stagedEntries.values()],
      deviceValues: [...stagedDeviceValues.values()].filter(isChanged),
    };
  }

  return {
    get state() {
      return patchState(store.getState(), getChanges());
    },
    now,
    createId,
    getRecord,
    requireRecord,
    saveRecord,
    updateRecord,
    createRecordIfAbsent,
    deleteRecord,
    restoreRecord,
    setDeviceValue,
    getChanges,
  };
}
