import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { getPythonPath, SERVER_DIRECTORY } from './serverPaths';

const DEFAULT_DATABASE_URL = 'postgresql:///callwrap';
// `new URL` rejects libpq's `postgresql://user@/name`, which has a user but no host.
const DATABASE_NAME_PATTERN = /^(?<origin>[^/]+\/\/[^/?]*)[^?]*/;

export function getDatabaseUrl() {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the URL of a uniquely named database on the server in `DATABASE_URL`. */
export function buildTemporaryDatabaseUrl() {
  const databaseName = `callwrap_test_${randomUUID().replaceAll('-', '')}`;
  return getDatabaseUrl().replace(DATABASE_NAME_PATTERN, `$<origin>/${databaseName}`);
}

async function runDatabaseCommand(command, databaseUrl) {
  const pythonPath = getPythonPath();
  try {
    await promisify(execFile)(pythonPath, ['-m', 'dev.database', command], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl },
    });
  } catch (error) {
    throw new Error(error.stderr?.trim() || error.message, { cause: error });
  }
}

/** Creates the database if it is missing and applies the migrations. */
export function createDatabase(databaseUrl) {
  return runDatabaseCommand('create', databaseUrl);
}

export function dropDatabase(databaseUrl) {
  return runDatabaseCommand('drop', databaseUrl);
}
