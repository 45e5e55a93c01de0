import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';

import { startDevice } from './startDevice';
import { getPythonPath, SERVER_DIRECTORY } from '../../../dev/backend/serverPaths';
import { startBackend } from '../../../dev/backend/startBackend';

export function buildCredentials() {
  return { email: `${randomUUID()}@example.com`, password: 'correct horse battery' };
}

/** Runs a backend for the calling test file, and stops each test's devices after the test. */
export function setUpBackend() {
  const devices = [];
  let backend;

  const stopDevices = () => Promise.all(devices.splice(0).map((device) => device.stop()));

  beforeAll(async () => {
    backend = await startBackend();
  });
  afterEach(stopDevices);
  afterAll(() => backend?.stop());

  async function createUser(credentials = buildCredentials()) {
    await fetch(`${backend.apiUrl}/dev/users`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(credentials),
    });
    return credentials;
  }

  async function createDevice(options) {
    const device = await startDevice({ apiUrl: backend.apiUrl, ...options });
    devices.push(device);
    return device;
  }

  /** Resolves with a device that has finished its first sync as `user`, by default a new one. */
  async function createSignedInDevice(user) {
    const device = await createDevice();
    await device.auth.signIn(user ?? (await createUser()));
    await device.syncRecords();
    return device;
  }

  /** Resolves with synced devices of one new user, which sync only through `syncRecords`. */
  async function createManualDevices(deviceCount) {
    // With a password, hashing would take most of a test.
    const identityToken = JSON.stringify({ sub: randomUUID(), email: buildCredentials().email });
    const manualDevices = [];
    while (manualDevices.length < deviceCount) {
      const device = await createDevice({ isManual: true });
      await device.auth.signInWithProvider('apple', { identityToken, nonce: randomUUID() });
      await device.syncRecords();
      manualDevices.push(device);
    }
    return manualDevices;
  }

  function runPostgresTool(tool, options, input) {
    return execFileSync(tool, [...options, '--dbname', backend.databaseUrl], {
      input,
      stdio: 'pipe',
      maxBuffer: Infinity,
    });
  }

  /** Runs the operator's backup command, and returns the function that restores that backup. */
  function createBackup() {
    const { databaseUrl, filesDirectory } = backend;
    const archivePath = `${filesDirectory}.tar`;
    const runCommand = (...options) =>
      execFileSync(getPythonPath(), ['-m', 'callwrap.backup', ...options, archivePath], {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DATABASE_URL: databaseUrl, FILES_DIRECTORY: filesDirectory },
        stdio: 'pipe',
      });
    runCommand('create');
    return function restoreBackup() {
      runCommand('--replace', 'restore');
      rmSync(archivePath);
    };
  }

  return {
    createBackup,
    createUser,
    createDevice,
    createSignedInDevice,
    createManualDevices,
    async createDevicePair() {
      const user = await createUser();
      return Promise.all([createSignedInDevice(user), createSignedInDevice(user)]);
    },
    readCode: (email) => backend.readCode(email),
    runSql: (sql) => runPostgresTool('psql', ['--no-psqlrc', '--set', 'ON_ERROR_STOP=1'], sql),
    dumpDatabase: () => runPostgresTool('pg_dump', ['--data-only']),
  };
}
