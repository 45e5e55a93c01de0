import { CONFLICT_CASES } from './support/conflictCases';
import { applyEdits, createConflictDevices } from './support/conflictDevices';
import { createSnapshot, restoreSnapshot } from './support/databaseSnapshots';
import { attachPhoto, verifyDownload, waitForUploadState } from './support/files';
import { setUpBackend } from './support/setUpBackend';
import { buildNetworkError, syncInOrder } from './support/startDevice';
import { buildContact } from '../support/factories';

const backend = setUpBackend();
const { createUser, createSignedInDevice, dumpDatabase, runSql } = backend;

const TRUNCATE_ALL_TABLES_SQL = `
  SELECT 'TRUNCATE ' || string_agg(quote_ident(tablename), ', ')
  FROM pg_tables WHERE schemaname = 'public' \\gexec`;

function loadDump(dump) {
  runSql(TRUNCATE_ALL_TABLES_SQL);
  runSql(dump);
  runSql('UPDATE sync_state SET epoch = gen_random_uuid()');
}

async function restoreDatabase(dump, devices) {
  for (const device of devices) {
    device.setOnline(false);
    // Waits for the sync in progress.
    await device.sync.syncNow();
  }
  loadDump(dump);
  for (const device of devices) {
    device.interceptRequest = ({ send }) => send();
    device.setOnline(true);
    await device.syncRecords();
  }
}

function dropPull({ route, send }) {
  return route === 'GET /sync' ? Promise.reject(buildNetworkError()) : send();
}

describe('a database restored from an older dump', () => {
  test('receives the records that only one device holds from each device', async () => {
    const user = await createUser();
    const devices = [await createSignedInDevice(user), await createSignedInDevice(user)];
    const dump = dumpDatabase();
    devices.forEach((device) => Object.assign(device, { interceptRequest: dropPull }));
    for (const device of devices) {
      await device.actions.saveRecord('contacts', buildContact());
      await device.sync.syncNow();
      expect(device.getState().pendingCount).toBe(0);
    }

    await restoreDatabase(dump, devices);

    const newDevice = await createSignedInDevice(user);
    expect(Object.keys(newDevice.getState().contacts)).toHaveLength(2);
  });

  test('receives a file that was uploaded after the dump', async () => {
    const user = await createUser();
    const phone = await createSignedInDevice(user);
    const dump = dumpDatabase();
    const fileId = await attachPhoto(phone);
    await waitForUploadState(phone, fileId, 'done');

    await restoreDatabase(dump, [phone]);

    await waitForUploadState(phone, fileId, 'done');
    expect(await verifyDownload(await createSignedInDevice(user), fileId)).toBe(true);
  });
});

describe.each([
  { lostWork: 'a merge that one device holds', indexesBefore: [0, 1], indexesAfter: [0, 1, 0] },
  { lostWork: 'the older edit', indexesBefore: [0], indexesAfter: [0, 1, 0] },
])('a restore that drops $lostWork', ({ indexesBefore, indexesAfter }) => {
  const statesByName = new Map();

  // Each case has its own user, so that one restore serves them all.
  beforeAll(async () => {
    const devicesByName = new Map();
    async function syncEachCase(indexes) {
      for (const devices of devicesByName.values()) {
        await syncInOrder(indexes.map((index) => devices[index]));
      }
    }
    for (const { name, edits } of CONFLICT_CASES) {
      devicesByName.set(name, await createConflictDevices(backend));
      await applyEdits(devicesByName.get(name), edits);
    }
    createSnapshot(backend);
    await syncEachCase(indexesBefore);

    restoreSnapshot(backend);
    await syncEachCase(indexesAfter);

    for (const [name, devices] of devicesByName) {
      statesByName.set(
        name,
        devices.map((device) => device.getState()),
      );
    }
  });

  test.each(CONFLICT_CASES)('ends with $name merged', ({ name, selectResult, expected }) => {
    const results = statesByName.get(name).map((state) => selectResult(state));

    expect(results).toMatchObject([expected, expected]);
  });
});
