import { createStore } from 'zustand/vanilla';

import { COLLECTIONS } from './collections';
import { createSerialQueue } from './createSerialQueue';
import { loadUserData } from './persistence';
import { patchTable } from './state';
import { buildDeviceValueKey, buildMetadataKey, buildRecordKey } from './storageKeys';
import { StorageWriteError } from './StorageWriteError';
import { groupBy } from '../domain/collections';

/**
 * @typedef {object} Changes
 * @property {import('./state').Entry[]} [entries]
 * @property {{ name: string, id: string, value: any }[]} [deviceValues] A null value deletes.
 * @property {object} [metadata] Any of `rates`, `cursor` and `lastSyncedAt`.
 */

function getLiveRecord({ record }) {
  return record.deletedAt ? null : record;
}

function patchRecords(state, entries) {
  // A change of syncStatus alone keeps the collection's identity, so no screen renders.
  const changedEntries = entries.filter(
    (entry) => getLiveRecord(entry) !== (state[entry.collection][entry.record.id] ?? null),
  );
  const collections = {};
  for (const [collection, group] of groupBy(changedEntries, (entry) => entry.collection)) {
    const pairs = group.map((entry) => [entry.record.id, getLiveRecord(entry)]);
    collections[collection] = patchTable(state[collection], pairs);
  }
  return collections;
}

function patchDeviceValues(state, deviceValues) {
  const tables = [...groupBy(deviceValues, ({ name }) => name)].map(([name, group]) => {
    const pairs = group.map(({ id, value }) => [id, value]);
    return [name, patchTable(state.deviceValues[name], pairs)];
  });
  return patchTable(state.deviceValues, tables);
}

/** Loads one user's data into a zustand store that persists every commit before it shows it. */
export async function openStore(storage, userId) {
  const { state: loadedState, tombstones } = await loadUserData(storage, userId);
  const store = createStore(() => loadedState);
  const enqueue = createSerialQueue();
  let isClosed = false;

  async function applyChanges({ entries = [], deviceValues = [], metadata = {} }) {
    const entryPairs = entries.map((entry) => [
      buildRecordKey(userId, entry.collection, entry.record.id),
      entry,
    ]);
    // setMany is not atomic on iOS. Device values go first, so no attachment lacks its upload.
    const pairs = [
      ...deviceValues.map(({ name, id, value }) => [buildDeviceValueKey(userId, name, id), value]),
      ...entryPairs,
      ...Object.entries(metadata).map(([name, value]) => [buildMetadataKey(userId, name), value]),
    ];
    if (pairs.length === 0) {
      return;
    }
    try {
      await storage.setMany(
        Object.fromEntries(pairs.map(([key, value]) => [key, JSON.stringify(value)])),
      );
    } catch (error) {
      throw new StorageWriteError(error);
    }

    for (const [key, entry] of entryPairs) {
      if (entry.record.deletedAt) {
        tombstones.set(key, entry);
      } else {
        tombstones.delete(key);
      }
    }
    store.setState((state) => ({
      ...patchRecords(state, entries),
      ...metadata,
      deviceValues: patchDeviceValues(state, deviceValues),
      unsyncedEntries: patchTable(
        state.unsyncedEntries,
        entryPairs.map(([key, entry]) => [key, entry.syncStatus === 'synced' ? null : entry]),
      ),
    }));
  }

  function getEntry(collection, id) {
    const state = store.getState();
    const key = buildRecordKey(userId, collection, id);
    const record = state[collection][id];
    if (!record) {
      return tombstones.get(key);
    }
    return state.unsyncedEntries[key] ?? { collection, record, syncStatus: 'synced' };
  }

  function listEntries() {
    const liveEntries = COLLECTIONS.flatMap((collection) =>
      Object.keys(store.getState()[collection]).map((id) => getEntry(collection, id)),
    );
    return [...liveEntries, ...tombstones.values()];
  }

  return {
    ...store,
    getEntry,
    listEntries,

    /**
     * Writes changes with one setMany. Commits run one at a time, so `buildChanges` always reads
     * the result of the previous one. A failed write rejects and leaves the state as it was.
     * @param {(state: object) => Changes} buildChanges
     */
    commit: (buildChanges) =>
      enqueue(() => {
        if (isClosed) {
          throw new Error(`Cannot commit to the closed store of userId=${userId}`);
        }
        return applyChanges(buildChanges(store.getState()));
      }),

    /** Finishes the queued commits and rejects later ones. The state stays readable. */
    close: () =>
      enqueue(() => {
        isClosed = true;
      }),
  };
}
