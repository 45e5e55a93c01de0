import { createStore } from 'zustand/vanilla';

import { createSerialQueue } from './createSerialQueue';
import { loadUserData, saveUserData } from './persistence';
import { createEmptyState, patchState, patchTable } from './state';
import { buildEntryKey } from './storageKeys';

/** Loads one user's data into a zustand store that persists each commit before applying it. */
export async function openStore(storage, userId) {
  const store = createStore(() => createEmptyState(userId));
  // Entries stay outside the immutable state, so that confirming a push does not copy them all.
  const entriesByKey = new Map();
  const pendingKeys = new Set();
  const enqueue = createSerialQueue();
  let isClosed = false;

  function applyChanges(changes) {
    const state = store.getState();
    const rejectedPairs = [];
    for (const entry of changes.entries ?? []) {
      const key = buildEntryKey(entry.collection, entry.record.id);
      const isRejected = entry.syncStatus === 'rejected';
      entriesByKey.set(key, entry);
      if (isRejected || key in state.rejectedEntries) {
        rejectedPairs.push([key, isRejected ? entry : null]);
      }
      if (entry.syncStatus === 'pending') {
        pendingKeys.add(key);
      } else {
        pendingKeys.delete(key);
      }
    }
    store.setState({
      ...patchState(state, changes),
      pendingCount: pendingKeys.size,
      rejectedEntries: patchTable(state.rejectedEntries, rejectedPairs),
    });
  }

  applyChanges(await loadUserData(storage, userId));

  return {
    ...store,
    getEntry: (collection, id) => entriesByKey.get(buildEntryKey(collection, id)),
    listEntries: () => [...entriesByKey.values()],
    listPendingEntries: () => [...pendingKeys].map((key) => entriesByKey.get(key)),

    /**
     * Writes changes atomically. Commits run one at a time, so `buildChanges` always reads
     * the result of the previous one. A failed write rejects and leaves the state as it was.
     * @param {(state: object) => import('./state').Changes} buildChanges
     */
    commit: (buildChanges) =>
      enqueue(async () => {
        if (isClosed) {
          throw new Error(`Cannot commit to the closed store of userId=${userId}`);
        }
        const changes = buildChanges(store.getState());
        if (changes.entries?.length || changes.deviceValues?.length || changes.metadata) {
          await saveUserData(storage, userId, changes);
          applyChanges(changes);
        }
      }),

    /** Finishes the queued commits and rejects later ones. The state stays readable. */
    close: () =>
      enqueue(() => {
        isClosed = true;
      }),
  };
}
