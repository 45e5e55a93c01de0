import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { JPEG_BYTES, waitForUploadState } from './support/files';
import { generateFormat1Days } from './support/format1Days';
import { startDevice } from './support/startDevice';
import { createDevUser } from '../../dev/backend/createDevUser';
import { getPythonPath, SERVER_DIRECTORY } from '../../dev/backend/serverPaths';
import { startBackend } from '../../dev/backend/startBackend';
import { createMemoryStorage } from '../../dev/fakes/node/storage';
import { convertRecords } from '../../src/domain/upgrade/convertRecords';
import { locateFile } from '../../src/sync/filePaths';
import {
  FORMAT_1_USER,
  getFormat1Texts,
  QUEUED_FILE_ID,
  REJECTED_CONTACT_ID,
  SHOOT_IDS,
} from '../support/format1';
import { RATES } from '../support/rates';

const GENERATED_DAY_COUNT = 1000;
const CREDENTIALS = { email: FORMAT_1_USER.email, password: 'correct horse battery' };
const DATABASE_SQL = readFileSync(path.resolve('tests/fixtures/format1/database.sql'), 'utf8');

let backend;
let device;

afterEach(async () => {
  await device?.stop();
  await backend.stop();
});

/** Starts a server on the format 1 database, migrated after `extraSql`, and returns its user. */
async function startUpgradedServer(extraSql = '') {
  backend = await startBackend();
  const runAlembic = (...parameters) =>
    execFileSync(getPythonPath(), ['-m', 'alembic', ...parameters], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: backend.databaseUrl },
    });
  runAlembic('downgrade', '0008');
  execFileSync(
    'psql',
    ['--no-psqlrc', '--set', 'ON_ERROR_STOP=1', '--dbname', backend.databaseUrl],
    {
      input: `DELETE FROM sync_state; ${DATABASE_SQL} ${extraSql}`,
    },
  );
  runAlembic('upgrade', 'head');
  return createDevUser(backend.apiUrl, CREDENTIALS);
}

function convertToSnakeCase(text) {
  return text.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Returns SQL that adds format 1 records to the fixture's account. */
function buildInsertSql(recordsByCollection) {
  let revision = 1000;
  const statements = Object.entries(recordsByCollection).map(([collection, records]) => {
    const table = convertToSnakeCase(collection);
    const rows = records.map((record) => ({
      ...record,
      userId: FORMAT_1_USER.id,
      revision: (revision += 1),
    }));
    const json = JSON.stringify(rows).replace(/"\w+":/g, convertToSnakeCase);
    return `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, '${json}');`;
  });
  return `${statements.join('\n')} UPDATE users SET revision = ${revision};`;
}

function indexRecords(recordsByCollection) {
  return Object.fromEntries(
    Object.entries(recordsByCollection).flatMap(([collection, records]) =>
      records.map((record) => [`${collection}/${record.id}`, record]),
    ),
  );
}

function indexSyncedRecords(store) {
  const entries = store.listEntries().filter((entry) => entry.syncStatus === 'synced');
  return Object.fromEntries(
    entries.map(({ collection, record }) => [`${collection}/${record.id}`, record]),
  );
}

/** Upgrades the format 1 device and signs it in, without letting it sync or upload. */
async function startUpgradedDevice() {
  const legacyStorage = createMemoryStorage();
  await legacyStorage.setMany(getFormat1Texts());
  device = await startDevice({ apiUrl: backend.apiUrl, legacyStorage });
  device.interceptRequest = ({ send }) => send().finally(() => device.setOnline(false));
  await device.auth.signIn(CREDENTIALS);
  device.interceptRequest = ({ send }) => send();
}

test('Alembic and the device convert generated days to equal records', async () => {
  const records = generateFormat1Days(GENERATED_DAY_COUNT);
  const user = await startUpgradedServer(buildInsertSql(records));

  const serverRecords = indexRecords(await user.pullRecords());

  for (const [key, record] of Object.entries(indexRecords(convertRecords(records)))) {
    expect(serverRecords[key]).toEqual(record);
  }
});

test('Alembic and the device convert the synced fixture records to equal records', async () => {
  const user = await startUpgradedServer();

  await startUpgradedDevice();

  const deviceRecords = indexSyncedRecords(device.store);
  expect(Object.keys(deviceRecords)).toHaveLength(34);
  expect(indexRecords(await user.pullRecords())).toEqual(expect.objectContaining(deviceRecords));
});

test('a device upgraded after the server converges with the edits of both', async () => {
  const user = await startUpgradedServer();
  await startUpgradedDevice();
  const { path: filePath } = locateFile(device.store, QUEUED_FILE_ID);
  device.services.device.getStoredFiles().set(filePath, new Blob([JPEG_BYTES]));

  device.setOnline(true);
  await waitForUploadState(device, QUEUED_FILE_ID, 'done');
  await device.syncRecords();

  const serverRecords = indexRecords(await user.pullRecords());
  expect(serverRecords).toEqual(indexSyncedRecords(device.store));
  expect(Object.keys(serverRecords)).toHaveLength(40);
  expect(serverRecords).toMatchObject({
    [`shoots/${SHOOT_IDS.paid}`]: { locationLabel: 'Stage 4' },
    [`payments/${SHOOT_IDS.paid}`]: { receivedCents: 131300 },
    [`payments/${SHOOT_IDS.pendingPayment}`]: { receivedCents: 130000 },
    [`paychecks/${SHOOT_IDS.pendingPayment}`]: { dismissedShortfallCents: 1000 },
  });
  expect(device.store.getEntry('contacts', REJECTED_CONTACT_ID).syncStatus).toBe('rejected');
});

test('a migrated database serves the rates that the app is tested with', async () => {
  const user = await startUpgradedServer();

  const rates = await user.fetchJson('/rates');

  for (const [name, expectedRows] of Object.entries(RATES)) {
    expect(new Set(rates[name])).toEqual(new Set(expectedRows));
  }
});
