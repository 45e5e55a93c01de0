import { lruMemoize } from 'reselect';

import { patchDeviceValues, patchRecords } from './state';

/**
 * Overlays a transaction's writes on `initialState`. Each result of `getState` is an immutable
 * snapshot, whose changed tables are copied only if they are read.
 */
export function createStagedState(initialState) {
  const writesByTable = {};
  const tableGetters = {};
  let snapshot = initialState;

  function addWrite(tableName, write, applyWrites) {
    writesByTable[tableName] ??= [];
    const writes = writesByTable[tableName];
    const writeCount = writes.push(write);
    tableGetters[tableName] = {
      get: lruMemoize(() => applyWrites(initialState[tableName], writes.slice(0, writeCount))),
    };
    snapshot = null;
  }

  return {
    addEntry: (entry) => addWrite(entry.collection, entry, patchRecords),
    addDeviceValue: (deviceValue) => addWrite('deviceValues', deviceValue, patchDeviceValues),
    getState() {
      snapshot ??= Object.defineProperties({ ...initialState }, tableGetters);
      return snapshot;
    },
  };
}
