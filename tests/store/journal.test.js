import { createMemoryStorage } from '../../dev/fakes/node/storage';
import { openStore } from '../../src/store/openStore';
import { deleteUserData } from '../../src/store/persistence';
import { INITIAL_CURSOR } from '../../src/store/state';
import { buildJournalKey, listUserKeys } from '../../src/store/storageKeys';
import { StorageWriteError } from '../../src/store/StorageWriteError';
import { TEST_USER_ID } from '../support/accounts';
import { buildContact } from '../support/factories';

const CONTACT_COUNT = 2000;
const ENTRIES = Array.from({ length: CONTACT_COUNT }, () => ({
  collection: 'contacts',
  record: buildContact(),
  syncStatus: 'synced',
}));
const LARGE_CHANGES = {
  entries: ENTRIES,
  deviceValues: [{ name: 'importBatches', id: 'batch-1', value: { fileName: 'jobs.csv' } }],
  metadata: { cursor: { ...INITIAL_CURSOR, revision: 7 } },
};
const SAVED_SUMMARY = { contactCount: CONTACT_COUNT, hasDeviceValue: true, revision: 7 };
const EMPTY_SUMMARY = { contactCount: 0, hasDeviceValue: false, revision: 0 };

/** Creates a storage whose setMany and removeMany fail once `remainingCallCount` is 0. */
function createFailingStorage(remainingCallCount) {
  const target = createMemoryStorage();
  const storage = { ...target, remainingCallCount };
  for (const method of ['setMany', 'removeMany']) {
    storage[method] = async (argument) => {
      if (storage.remainingCallCount === 0) {
        throw new Error('SQLITE_FULL');
      }
      storage.remainingCallCount -= 1;
      return target[method](argument);
    };
  }
  return storage;
}

function summarizeStore(store) {
  const { contacts, deviceValues, cursor } = store.getState();
  return {
    contactCount: Object.keys(contacts).length,
    hasDeviceValue: 'importBatches' in deviceValues,
    revision: cursor.revision,
  };
}

async function commitLargeChanges(callCount) {
  const storage = createFailingStorage(callCount);
  const store = await openStore(storage, TEST_USER_ID);
  await store.commit(() => LARGE_CHANGES);
  return { storage, store };
}

function renameContact(store, index) {
  const entry = { ...ENTRIES[index], record: { ...ENTRIES[index].record, name: 'Renamed' } };
  return store.commit(() => ({ entries: [entry] }));
}

describe('a commit of more than 999 keys', () => {
  test('leaves only the keys of its values', async () => {
    const { storage } = await commitLargeChanges(Infinity);

    expect(await listUserKeys(storage, TEST_USER_ID)).toHaveLength(CONTACT_COUNT + 2);
  });

  test('rejects and changes nothing if its first write fails', async () => {
    const storage = createFailingStorage(0);
    const store = await openStore(storage, TEST_USER_ID);

    await expect(store.commit(() => LARGE_CHANGES)).rejects.toThrow(StorageWriteError);

    expect(summarizeStore(store)).toEqual(EMPTY_SUMMARY);
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('is whole in memory and at the next launch if any later write fails', async () => {
    const { storage: referenceStorage } = await commitLargeChanges(100);
    const totalCallCount = 100 - referenceStorage.remainingCallCount;
    expect(totalCallCount).toBeGreaterThan(3);

    for (let callCount = 1; callCount < totalCallCount; callCount += 1) {
      const { storage, store } = await commitLargeChanges(callCount);

      expect(summarizeStore(store)).toEqual(SAVED_SUMMARY);
      expect(summarizeStore(await openStore(storage, TEST_USER_ID))).toEqual(SAVED_SUMMARY);
    }
  });
});

describe('a journal that is not flushed', () => {
  test('rejects the next commit while storage is full', async () => {
    const { store } = await commitLargeChanges(1);

    await expect(renameContact(store, 0)).rejects.toThrow(StorageWriteError);

    expect(store.getState().contacts[ENTRIES[0].record.id]).toEqual(ENTRIES[0].record);
  });

  test.each([1, 2, 3])('does not overwrite an edit made after write %i', async (callCount) => {
    const { storage } = await commitLargeChanges(callCount);
    storage.remainingCallCount = Infinity;

    await renameContact(await openStore(storage, TEST_USER_ID), 0);

    const store = await openStore(storage, TEST_USER_ID);
    expect(store.getState().contacts[ENTRIES[0].record.id].name).toBe('Renamed');
    expect(await listUserKeys(storage, TEST_USER_ID)).toHaveLength(CONTACT_COUNT + 2);
  });

  test('rewinds the cursor for good if a chunk is corrupt', async () => {
    const { storage } = await commitLargeChanges(1);
    storage.remainingCallCount = Infinity;
    await storage.setMany({ [buildJournalKey(TEST_USER_ID, 0)]: '{"trunc' });

    await openStore(storage, TEST_USER_ID);

    expect(summarizeStore(await openStore(storage, TEST_USER_ID)).revision).toBe(0);
  });

  test('leaves no cursor after an interrupted sign-out', async () => {
    const { storage } = await commitLargeChanges(2);
    storage.remainingCallCount = 1;

    await expect(deleteUserData(storage, TEST_USER_ID)).rejects.toThrow('SQLITE_FULL');

    storage.remainingCallCount = Infinity;
    expect(summarizeStore(await openStore(storage, TEST_USER_ID)).revision).toBe(0);
  });
});
