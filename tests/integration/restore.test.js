import { attachPhoto, verifyDownload, waitForUploadState } from './support/files';
import { setUpBackend } from './support/setUpBackend';
import { buildNetworkError } from './support/startDevice';
import { buildContact } from '../support/factories';

const { createUser, createSignedInDevice, dumpDatabase, runSql } = setUpBackend();

const TRUNCATE_ALL_TABLES_SQL = `
  SELECT 'TRUNCATE ' || string_agg(quote_ident(tablename), ', ')
  FROM pg_tables WHERE schemaname = 'public' \\gexec`;

async function restoreDatabase(dump, devices) {
  for (const device of devices) {
    device.setOnline(false);
    // Waits for the sync in progress.
    await device.sync.syncNow();
  }
  runSql(TRUNCATE_ALL_TABLES_SQL);
  runSql(dump);
  runSql('UPDATE sync_state SET epoch = gen_random_uuid()');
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
      expect(device.getState().unsyncedEntries).toEqual({});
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
