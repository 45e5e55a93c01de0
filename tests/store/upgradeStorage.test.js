import { createMemoryStorage } from '../../dev/fakes/node/storage';
import { deriveId } from '../../src/domain/derivedId';
import { SCHEMA_VERSION } from '../../src/domain/limits';
import { getDayPay } from '../../src/domain/pay/dayPay';
import { RECORD_SCHEMAS } from '../../src/store/collections';
import { openStore } from '../../src/store/openStore';
import { selectDay, selectLedger, selectUploadState } from '../../src/store/selectors';
import { buildRecordKey } from '../../src/store/storageKeys';
import { writeValues } from '../../src/store/storageValues';
import { StorageWriteError } from '../../src/store/StorageWriteError';
import { upgradeStorage } from '../../src/store/upgrade/upgradeStorage';
import { SESSION_KEY } from '../../src/sync/createSessionManager';
import { buildAccount, buildAuthSession } from '../support/accounts';
import { bookDayPerRateRow } from '../support/bookDayPerRateRow';
import { startTestClient } from '../support/createTestClient';
import { createTestServices } from '../support/createTestServices';
import {
  buildFormat1Record,
  FORMAT_1_USER,
  getFormat1Texts,
  QUEUED_FILE_ID,
  REJECTED_CONTACT_ID,
  SHOOT_IDS,
} from '../support/format1';

const DEVICE_FLAGS = {
  'device:secureItem:session': 'true',
  'device:hasRequestedNotificationPermission': 'true',
};

async function createFormat1Services() {
  const services = createTestServices();
  services.device.setOnline(false);
  await services.legacyStorage.setMany({ ...getFormat1Texts(), ...DEVICE_FLAGS });
  const authSession = buildAuthSession(buildAccount(FORMAT_1_USER));
  await services.secureStorage.setItem(SESSION_KEY, JSON.stringify(authSession));
  return services;
}

async function launchUpgradedApp() {
  const client = await startTestClient(await createFormat1Services());
  return { ...client, state: client.store.getState() };
}

async function readAllTexts(storage) {
  return storage.getMany(await storage.getAllKeys());
}

/** Wraps both storages so that they write one key at a time and fail after `writeCount` keys. */
function interruptWrites({ storage, legacyStorage }, writeCount) {
  let remainingCount = writeCount;
  async function writeEach(items, writeItem) {
    for (const item of items) {
      if (remainingCount === 0) {
        throw new Error('interrupted');
      }
      remainingCount -= 1;
      await writeItem(item);
    }
  }
  const wrapStorage = (target) => ({
    ...target,
    setMany: (texts) =>
      writeEach(Object.keys(texts), (key) => target.setMany({ [key]: texts[key] })),
    removeMany: (keys) => writeEach(keys, (key) => target.removeMany([key])),
  });
  return { storage: wrapStorage(storage), legacyStorage: wrapStorage(legacyStorage) };
}

describe('an offline launch on format 1 data', () => {
  test('opens every record in a valid current shape', async () => {
    const { store } = await launchUpgradedApp();
    const recordKeys = Object.keys(getFormat1Texts()).filter((key) => key.includes('/record/'));

    expect(store.listEntries()).toHaveLength(recordKeys.length);
    for (const { collection, record } of store.listEntries()) {
      expect(RECORD_SCHEMAS[collection].parse(record)).toEqual(record);
    }
  });

  test.each([
    { name: 'paid', receivedCents: 131250, shortfallCents: 0, dismissedCents: 0 },
    { name: 'short', receivedCents: 120000, shortfallCents: 15000, dismissedCents: 0 },
    { name: 'dismissed', receivedCents: 131000, shortfallCents: 0, dismissedCents: 100 },
    { name: 'raisedAfterPayment', receivedCents: 131250, shortfallCents: 0, dismissedCents: 35000 },
    { name: 'paidWithoutAmounts', receivedCents: 140000, shortfallCents: 0, dismissedCents: 0 },
    { name: 'pendingPayment', receivedCents: 130000, shortfallCents: 0, dismissedCents: 1000 },
  ])('keeps the amounts of the check "$name"', async ({ name, ...expectedAmounts }) => {
    const { state } = await launchUpgradedApp();

    const check = selectLedger(state).getCheck(state.payments[SHOOT_IDS[name]]);

    expect(check).toMatchObject(expectedAmounts);
  });

  test.each([
    { name: 'paid', grossCents: 175000 },
    { name: 'short', grossCents: 175000 },
    { name: 'dismissed', grossCents: 175000 },
    { name: 'raisedAfterPayment', grossCents: 210000 },
    { name: 'paidWithoutAmounts', grossCents: 175000 },
    { name: 'editedLines', grossCents: 248875 },
    { name: 'fittingWithoutPaycheck', grossCents: 187500 },
    { name: 'withoutPaycheck', grossCents: 175000 },
    { name: 'pendingPayment', grossCents: 175000 },
    { name: 'future', grossCents: 175000 },
    { name: 'pending', grossCents: 100000 },
  ])('keeps the gross of the day "$name"', async ({ name, grossCents }) => {
    const { state } = await launchUpgradedApp();

    expect(getDayPay(selectDay(state, SHOOT_IDS[name])).grossCents).toBe(grossCents);
  });

  test('keeps only an expected date that the actor set', async () => {
    const { state } = await launchUpgradedApp();

    expect(state.paychecks).toMatchObject({
      [SHOOT_IDS.editedLines]: { expectedDate: '2026-11-25', dueDays: 21 },
      [SHOOT_IDS.future]: { expectedDate: null },
    });
  });

  test('keeps the custom zone under a name', async () => {
    const { state } = await launchUpgradedApp();

    expect(state.profiles[FORMAT_1_USER.id].customStudioZones).toEqual([
      { id: 'custom', name: 'Your zone', lat: 33.749, lng: -84.388, radiusMiles: 30 },
    ]);
  });

  test('queues each result that has a pending or rejected source', async () => {
    const { store } = await launchUpgradedApp();

    const keys = store
      .listPendingEntries()
      .map(({ collection, record }) => [collection, record.id]);

    expect(keys.sort()).toEqual([
      ['attachments', QUEUED_FILE_ID],
      ['contacts', REJECTED_CONTACT_ID],
      ['paychecks', SHOOT_IDS.pendingPayment],
      ['payments', SHOOT_IDS.paid],
      ['payments', SHOOT_IDS.pendingPayment],
      ['shoots', SHOOT_IDS.paid],
      ['shoots', SHOOT_IDS.pending],
    ]);
  });

  test('keeps a queued file pending', async () => {
    const { state } = await launchUpgradedApp();

    expect(selectUploadState(state, QUEUED_FILE_ID)).toBe('pending');
  });

  test('rewinds the cursor without requiring a pull', async () => {
    const { state } = await launchUpgradedApp();

    expect(state.cursor).toMatchObject({ revision: 0, hasCompletedPull: true });
  });

  test('saves a shoot with the cached rates', async () => {
    const { actions } = await launchUpgradedApp();

    const shoot = await actions.updateShoot(SHOOT_IDS.future, { contractType: 'sag_aftra' });

    expect(shoot.payRules).toMatchObject({ doubleAfterHours: 10, changeOutExemptMinutes: 0 });
  });

  test('books a day at its rate under each contract and role of the cached rates', async () => {
    const client = await launchUpgradedApp();

    const grossCents = await bookDayPerRateRow(client, 150000);

    expect(new Set(grossCents)).toEqual(new Set([150000]));
  });

  test('converts the data of a signed-out account', async () => {
    const services = await createFormat1Services();
    await services.secureStorage.deleteItem(SESSION_KEY);

    await startTestClient(services);

    const store = await openStore(services.storage, FORMAT_1_USER.id);
    expect(store.getEntry('shoots', SHOOT_IDS.pending).syncStatus).toBe('pending');
  });

  test('opens on a retry after a full disk', async () => {
    const services = await createFormat1Services();
    jest.spyOn(services.storage, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    const client = await startTestClient(services);
    expect(client.sessionStore.getState().status).toBe('load_failed');

    await client.retryLoad();

    expect(client.listRecords('shoots')).toHaveLength(11);
  });
});

describe('upgradeStorage', () => {
  test('stores formatVersion on a new installation', async () => {
    const services = createTestServices();

    await upgradeStorage(services);

    expect(await readAllTexts(services.storage)).toEqual({ formatVersion: String(SCHEMA_VERSION) });
  });

  test('resolves without format 1 data when storage is full', async () => {
    await expect(upgradeStorage(interruptWrites(createTestServices(), 0))).resolves.toBeUndefined();
  });

  test('empties the legacy storage', async () => {
    const services = await createFormat1Services();

    await upgradeStorage(services);

    expect(await readAllTexts(services.legacyStorage)).toEqual({});
  });

  test('moves the keys of no account unchanged', async () => {
    const services = await createFormat1Services();

    await upgradeStorage(services);

    expect(await readAllTexts(services.storage)).toMatchObject(DEVICE_FLAGS);
  });

  test('deletes the legacy databases only from the second launch on', async () => {
    const services = { ...(await createFormat1Services()), deleteLegacyDatabases: jest.fn() };
    await upgradeStorage(services);
    expect(services.deleteLegacyDatabases).not.toHaveBeenCalled();

    await upgradeStorage(services);

    expect(services.deleteLegacyDatabases).toHaveBeenCalledTimes(1);
  });

  test('rejects with a StorageWriteError when a write fails', async () => {
    const services = interruptWrites(await createFormat1Services(), 0);

    await expect(upgradeStorage(services)).rejects.toThrow(StorageWriteError);
  });

  test('gives the same result after an interruption at any key', async () => {
    const reference = await createFormat1Services();
    await upgradeStorage(reference);
    const totalWriteCount = 2 * Object.keys(getFormat1Texts()).length;

    for (let writeCount = 0; writeCount < totalWriteCount; writeCount += 1) {
      const services = await createFormat1Services();
      await upgradeStorage(interruptWrites(services, writeCount)).catch(() => {});

      await upgradeStorage(services);

      expect(await readAllTexts(services.storage)).toEqual(await readAllTexts(reference.storage));
      expect(await readAllTexts(services.legacyStorage)).toEqual({});
    }
  });

  test.each([0, 1500])(
    'converts 2,000 more records after an interruption at key %i',
    async (writeCount) => {
      const services = await createFormat1Services();
      const pairs = Array.from({ length: 2000 }, (_item, index) => {
        const record = buildFormat1Record('shoots', { id: deriveId('largeAccount', index) });
        const entry = { collection: 'shoots', record, syncStatus: 'pending' };
        return [buildRecordKey(FORMAT_1_USER.id, 'shoots', record.id), JSON.stringify(entry)];
      });
      await writeValues(services.legacyStorage, Object.fromEntries(pairs));
      await expect(upgradeStorage(interruptWrites(services, writeCount))).rejects.toThrow();

      const client = await startTestClient(services);

      expect(client.listRecords('shoots')).toHaveLength(2011);
    },
  );

  test('keeps an edit made before the old data could be deleted', async () => {
    const services = await createFormat1Services();
    jest
      .spyOn(services.legacyStorage, 'removeMany')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    const client = await startTestClient(services);
    await client.actions.updateShoot(SHOOT_IDS.paid, { locationLabel: 'Stage 9' });
    await client.stopClient();

    const { store } = await startTestClient(services);

    expect(store.getState().shoots[SHOOT_IDS.paid].locationLabel).toBe('Stage 9');
  });

  test('converts the other records when one is unreadable', async () => {
    const services = { legacyStorage: createMemoryStorage(), storage: createMemoryStorage() };
    const corruptKey = `${FORMAT_1_USER.id}/record/shoots/${SHOOT_IDS.short}`;
    await services.legacyStorage.setMany({ ...getFormat1Texts(), [corruptKey]: '{"coll' });

    await upgradeStorage(services);

    const store = await openStore(services.storage, FORMAT_1_USER.id);
    expect(Object.keys(store.getState().shoots)).toHaveLength(10);
  });
});
