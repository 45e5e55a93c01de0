import { spawn } from 'node:child_process';

import { LOOPBACK_HOST } from './ports';
import { isRunning, stopProcess } from './processes';
import { getPythonPath, SERVER_DIRECTORY } from './serverPaths';
import { waitUntil } from './waitUntil';

const SHUTDOWN_TIMEOUT_SECONDS = 2;

async function isHealthy(apiProcess, url) {
  if (!isRunning(apiProcess)) {
    throw new Error('The API process exited during start-up');
  }
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the server's dev entry and resolves once `GET /health` succeeds. */
export async function startApi({
  host,
  port,
  workerCount = 1,
  databaseUrl,
  smtpPort,
  filesDirectory,
}) {
  const apiProcess = spawn(
    getPythonPath(),
    [
      '-m',
      'uvicorn',
      '--factory',
      'dev.main:create_dev_app',
      `--host=${host}`,
      `--port=${port}`,
      `--workers=${workerCount}`,
      `--timeout-graceful-shutdown=${SHUTDOWN_TIMEOUT_SECONDS}`,
      '--log-level=warning',
    ],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        FILES_DIRECTORY: filesDirectory,
        SMTP_HOST: LOOPBACK_HOST,
        SMTP_PORT: String(smtpPort),
      },
    },
  );
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const stop = () => stopProcess(apiProcess);

  try {
    await waitUntil(() => isHealthy(apiProcess, url), `${url}/health`);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, childProcess: apiProcess, stop };
}
