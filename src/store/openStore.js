import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from './createSerialQueue';
import { loadUserData } from './persistence';
import { patchDeviceValues, patchRecords, patchTable } from './state';
import { buildDeviceValueKey, buildMetadataKey, buildRecordKey } from './storageKeys';
import { StorageWriteError } from './StorageWriteError';
import { groupBy } from '../domain/collections';

/**
 * @typedef {object} Changes
 * @property {import('./state').Entry[]} [entries]
 * @property {{ name: string, id: string, value: any }[]} [deviceValues] A null value deletes.
 * @property {object} [metadata] Any of `rates`, `cursor` and `lastSyncedAt`.
 */

function patchCollections(state, entries) {
  const groups = [...groupBy(entries, (entry) => entry.collection)];
  return Object.fromEntries(
    groups.map(([collection, group]) => [collection, patchRecords(state[collection], group)]),
  );
}

/** Loads one user's data into a zustand store that persists every commit before it shows it. */
export async function openStore(storage, userId) {
  // The entries are outside the immutable state, which would be copied for each pushed batch.
  const { state: loadedState, entriesByKey, pendingKeys } = await loadUserData(storage, userId);
  const store = createStore(() => ({ ...loadedState, pendingCount: pendingKeys.size }));
  const enqueue = createSerialQueue();
  let isClosed = false;

  async function applyChanges({ entries = [], deviceValues = [], metadata = {} }) {
    const entryPairs = entries.map((entry) => [
      buildRecordKey(userId, entry.collection, entry.record.id),
      entry,
    ]);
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
      entriesByKey.set(key, entry);
      if (entry.syncStatus === 'pending') {
        pendingKeys.add(key);
      } else {
        pendingKeys.delete(key);
      }
    }
    store.setState((state) => ({
      ...patchCollections(state, entries),
      ...metadata,
      deviceValues: patchDeviceValues(state.deviceValues, deviceValues),
      pendingCount: pendingKeys.size,
      rejectedEntries: patchTable(
        state.rejectedEntries,
        entryPairs.map(([key, entry]) => [key, entry.syncStatus === 'rejected' ? entry : null]),
      ),
    }));
  }

  return {
    ...store,
    getEntry: (collection, id) => entriesByKey.get(buildRecordKey(userId, collection, id)),
    listEntries: () => [...entriesByKey.values()],
    listPendingEntries: () => [...pendingKeys].map((key) => entriesByKey.get(key)),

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
