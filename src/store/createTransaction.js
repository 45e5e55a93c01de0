import isEqual from 'lodash.isequal';

import { RECORD_SCHEMAS } from './collections';
import { RECORD_DEFAULTS } from '../domain/recordDefaults';

/**
 * Collects the changes of one user action. `transaction.state` is the state before the action;
 * `getRecord` also sees the action's own changes.
 * @param {number} options.now The device's time in epoch milliseconds.
 */
export function createTransaction({ store, createId, now }) {
  const state = store.getState();
  const stagedEntries = new Map();
  const stagedDeviceValues = new Map();
  let editTime = now;

  function getLatestVersion(collection, id) {
    return (stagedEntries.get(`${collection}/${id}`) ?? store.getEntry(collection, id))?.record;
  }

  function stageRecord(collection, record) {
    stagedEntries.set(`${collection}/${record.id}`, { collection, record, syncStatus: 'pending' });
  }

  // An edit is newer than the version it replaces, even on a device whose clock is behind.
  function getNextUpdatedAt(previous) {
    const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : editTime;
    return new Date(Math.max(editTime, earliestTime)).toISOString();
  }

  /**
   * Calls `stageChanges` for records that the actor did not edit. Each gets the earliest possible
   * `updatedAt`, so it loses a conflict with an edit or a deletion from another device.
   */
  function stageDerivedChanges(stageChanges) {
    editTime = 0;
    stageChanges();
    editTime = now;
  }

  function getRecord(collection, id) {
    const record = getLatestVersion(collection, id);
    return record?.deletedAt === null ? record : null;
  }

  function saveRecord(collection, fields) {
    const id = fields.id ?? createId();
    const previous = getLatestVersion(collection, id);
    const updatedAt = getNextUpdatedAt(previous);
    const record = RECORD_SCHEMAS[collection].parse({
      ...RECORD_DEFAULTS[collection],
      ...getRecord(collection, id),
      ...fields,
      id,
      updatedAt,
      deletedAt: null,
    });
    if (isEqual(record, { ...previous, updatedAt })) {
      return previous;
    }
    stageRecord(collection, record);
    return record;
  }

  function requireRecord(collection, id) {
    const record = getRecord(collection, id);
    if (!record) {
      throw new Error(`No live record with id=${id} in collection=${collection}`);
    }
    return record;
  }

  function deleteRecord(collection, id) {
    const record = getRecord(collection, id);
    if (record) {
      const updatedAt = getNextUpdatedAt(record);
      stageRecord(collection, { ...record, updatedAt, deletedAt: updatedAt });
    }
  }

  return {
    state,
    now,
    createId,
    getLatestVersion,
    getRecord,
    requireRecord,
    saveRecord,
    deleteRecord,
    stageDerivedChanges,
    updateRecord: (collection, id, changes) =>
      saveRecord(collection, { ...requireRecord(collection, id), ...changes, id }),
    setDeviceValue(name, id, value) {
      stagedDeviceValues.set(`${name}/${id}`, { name, id, value: value ?? null });
    },
    getChanges: () => ({
      entries: [...stagedEntries.values()],
      deviceValues: [...stagedDeviceValues.values()].filter(
        ({ name, id, value }) => !isEqual(value, state.deviceValues[name]?.[id] ?? null),
      ),
    }),
  };
}
