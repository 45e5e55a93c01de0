import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { JPEG_BYTES, waitForUploadState } from './files';
import { startDevice } from './startDevice';
import { createDevUser } from '../../../dev/backend/createDevUser';
import { getPythonPath, SERVER_DIRECTORY } from '../../../dev/backend/serverPaths';
import { createMemoryStorage } from '../../../dev/fakes/node/storage';
import { locateFile } from '../../../src/sync/filePaths';

const PASSWORD = 'correct horse battery';
const runCommand = promisify(execFile);

/**
 * A released format's fixtures.
 * @typedef {object} Format
 * @property {string} sqlPath The database dump.
 * @property {string} revision The release's last Alembic revision.
 * @property {string} email The account's address.
 * @property {'storage' | 'legacyStorage'} storageName The service that holds `texts`.
 * @property {object} texts The device's storage.
 */

/** Migrates `format`'s database, with `extraSql` applied, on `backend`. Resolves with its user. */
export async function loadAndMigrateDatabase(backend, { sqlPath, revision, email }, extraSql = '') {
  const { databaseUrl } = backend;
  const runAlembic = (...parameters) =>
    runCommand(getPythonPath(), ['-m', 'alembic', ...parameters], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl },
    });
  await runAlembic('downgrade', revision);
  const psql = runCommand('psql', [
    '--no-psqlrc',
    '--set',
    'ON_ERROR_STOP=1',
    '--dbname',
    databaseUrl,
  ]);
  psql.child.stdin.end(`DELETE FROM sync_state; ${readFileSync(sqlPath, 'utf8')} ${extraSql}`);
  await psql;
  await runAlembic('upgrade', 'head');
  return createDevUser(backend.apiUrl, { email, password: PASSWORD });
}

/** Launches the app on `format`'s storage and signs it in, without letting it sync or upload. */
export async function startUpgradedDevice({ apiUrl }, { email, storageName, texts }) {
  const storage = createMemoryStorage();
  await storage.setMany(texts);
  const device = await startDevice({ apiUrl, [storageName]: storage });
  device.interceptRequest = ({ send }) => send().finally(() => device.setOnline(false));
  await device.auth.signIn({ email, password: PASSWORD });
  device.interceptRequest = ({ send }) => send();
  return device;
}

/** Connects an upgraded device, and resolves once it has sent its records and `queuedFileId`. */
export async function sendUnsentData(device, queuedFileId) {
  const { path } = locateFile(device.store, queuedFileId);
  device.services.device.getStoredFiles().set(path, new Blob([JPEG_BYTES]));
  device.setOnline(true);
  await waitForUploadState(device, queuedFileId, 'done');
  await device.syncRecords();
}

export function indexRecords(recordsByCollection) {
  return Object.fromEntries(
    Object.entries(recordsByCollection).flatMap(([collection, records]) =>
      records.map((record) => [`${collection}/${record.id}`, record]),
    ),
  );
}

export function indexSyncedRecords(store) {
  const entries = store.listEntries().filter((entry) => entry.syncStatus === 'synced');
  return Object.fromEntries(
    entries.map(({ collection, record }) => [`${collection}/${record.id}`, record]),
  );
}
