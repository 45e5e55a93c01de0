import isEqual from 'lodash.isequal';

import { RECORD_SCHEMAS } from './collections';
import { buildChanges, getNextUpdatedAt, isEnteredField, listChangedFields } from './recordEdits';
import { getEditHistory, patchState } from './state';
import { buildEntryKey } from './storageKeys';
import { RECORD_DEFAULTS } from '../domain/recordDefaults';

/**
 * Validates `draft`. A merge can leave a list longer than its limit; such a list is accepted if it
 * is no longer than in `liveRecord`.
 */
function parseRecord(collection, draft, liveRecord) {
  const schema = RECORD_SCHEMAS[collection];
  const { data, error } = schema.safeParse(draft);
  if (!error) {
    return data;
  }
  const isExistingOverflow = ({ code, path: [field, ...itemPath] }) =>
    code === 'too_big' &&
    itemPath.length === 0 &&
    draft[field].length <= liveRecord?.[field]?.length;
  if (!error.issues.every(isExistingOverflow)) {
    throw error;
  }
  return Object.fromEntries(Object.keys(schema.shape).map((field) => [field, draft[field]]));
}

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

  function stageEdit(collection, record, changes) {
    const { baseUpdatedAt, edits } = getEditHistory(getEntry(collection, record.id));
    const entry = {
      collection,
      record,
      syncStatus: 'pending',
      baseUpdatedAt,
      edits: [...edits, { editedAt: record.updatedAt, changes }],
    };
    stagedEntries.set(buildEntryKey(collection, record.id), entry);
    return record;
  }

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

  function buildRecord(collection, id, fields) {
    const liveRecord = getRecord(collection, id);
    const updatedAt = getNextUpdatedAt(getEntry(collection, id)?.record, now);
    const definedPairs = Object.entries(fields).filter(([, value]) => value !== undefined);
    const values = {
      ...RECORD_DEFAULTS[collection],
      ...liveRecord,
      ...Object.fromEntries(definedPairs),
    };
    return parseRecord(collection, { ...values, id, updatedAt, deletedAt: null }, liveRecord);
  }

  function saveRecord(collection, fields) {
    const record = buildRecord(collection, fields.id ?? createId(), fields);
    const previousRecord = getEntry(collection, record.id)?.record ?? RECORD_DEFAULTS[collection];
    const changedFields = listChangedFields(previousRecord, record);
    if (changedFields.length === 0) {
      return previousRecord;
    }
    // If only calculated fields changed, `updatedAt` advances by 1 ms instead of to `now`, so that
    // the save loses to a deletion on another device.
    if (!changedFields.some(isEnteredField)) {
      record.updatedAt = getNextUpdatedAt(previousRecord, 0);
    }
    return stageEdit(collection, record, buildChanges(collection, previousRecord, record));
  }

  function updateRecord(collection, id, changes) {
    requireRecord(collection, id);
    return saveRecord(collection, { ...changes, id });
  }

  /**
   * Returns the live record with `fields.id`, or creates it. The staged edit has no changes, so a
   * merge keeps the fields of a version that another device created.
   */
  function createRecordIfAbsent(collection, fields) {
    return (
      getRecord(collection, fields.id) ??
      stageEdit(collection, buildRecord(collection, fields.id, fields), {})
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
    return stageEdit(collection, tombstone, buildChanges(collection, record, tombstone));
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
