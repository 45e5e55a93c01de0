// `npm run dev`: the database, an SMTP server, the API, the demo account and Expo.
import { once } from 'node:events';
import path from 'node:path';

import { createCleanupStack } from './backend/createCleanupStack';
import { createDatabase, getDatabaseUrl } from './backend/database';
import { probePort } from './backend/ports';
import { stopProcess } from './backend/processes';
import { SERVER_DIRECTORY } from './backend/serverPaths';
import { startApi } from './backend/startApi';
import { startSmtpServer } from './backend/startSmtpServer';
import { DEMO_USER, seedDemoAccount } from './demo/seedDemoAccount';
import { spawnExpo } from './expoCli';
import { getNetworkOptions } from './getNetworkOptions';

const DEFAULT_API_PORT = 8000;
const DEFAULT_EXPO_PORT = 8081;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

async function getAvailablePort(variableName, defaultPort, host) {
  const port = process.env[variableName] || defaultPort;
  try {
    return await probePort(Number(port), host);
  } catch (error) {
    const reason = error.code === 'EADDRINUSE' ? 'is in use' : `cannot be bound (${error.code})`;
    throw new Error(`Port ${port} ${reason}. Set ${variableName} to a free port.`);
  }
}

function printMail({ recipient, code }) {
  console.log(`Code for ${recipient}: ${code}`);
}

function printSummary({ apiPort, expoPort, isLan }) {
  const phoneHint = isLan
    ? `scan Expo's QR code, or enter this machine's address and port ${expoPort}`
    : 'restart with npm run dev -- --lan';
  const networkAccess = isLan
    ? 'open: anyone on this network can sign in as any user'
    : 'none: only this machine can connect';
  console.log(`
  Browser          http://localhost:${expoPort}
  Phone            ${phoneHint}
  Network access   ${networkAccess}
  API              http://localhost:${apiPort}
  Demo login       ${DEMO_USER.email} / ${DEMO_USER.password}
  Emailed codes    printed here
  Developer panel  Ctrl+Shift+Period in the browser, Expo's dev menu on a phone
`);
}

/** Starts each process, then waits until the API or Expo exits or `signal` aborts. */
async function runProcesses(defer, signal) {
  const { isLan, apiHost, expoFlags } = getNetworkOptions(process.argv.slice(2));
  const apiPort = await getAvailablePort('API_PORT', DEFAULT_API_PORT, apiHost);
  const expoPort = await getAvailablePort('EXPO_PORT', DEFAULT_EXPO_PORT);

  const databaseUrl = getDatabaseUrl();
  await createDatabase(databaseUrl);
  signal.throwIfAborted();

  const smtpServer = await startSmtpServer(printMail);
  defer(smtpServer.stop);
  const api = await startApi({
    host: apiHost,
    port: apiPort,
    databaseUrl,
    smtpPort: smtpServer.port,
    filesDirectory: path.join(SERVER_DIRECTORY, '.data/files'),
  });
  defer(api.stop);

  await seedDemoAccount(api.url);
  signal.throwIfAborted();

  printSummary({ apiPort, expoPort, isLan });
  const expoArguments = ['start', 'dev', '--dev-client', '--port', String(expoPort), ...expoFlags];
  const expoProcess = spawnExpo(expoArguments, {
    env: { EXPO_PUBLIC_API_PORT: String(apiPort) },
    stdio: 'inherit',
  });
  defer(() => stopProcess(expoProcess));

  // In a terminal Expo reads Ctrl-C as a key and exits, and this process gets no signal.
  const [exitCode] = await Promise.race([
    once(expoProcess, 'exit', { signal }),
    once(api.childProcess, 'exit'),
  ]);
  return exitCode ?? 1;
}

async function main() {
  const abortController = new AbortController();
  for (const signalName of STOP_SIGNALS) {
    process.on(signalName, () => abortController.abort());
  }

  const { defer, dispose } = createCleanupStack();
  try {
    process.exitCode = await runProcesses(defer, abortController.signal);
  } catch (error) {
    if (!abortController.signal.aborted) {
      console.error(error.message);
      process.exitCode = 1;
    }
  } finally {
    await dispose();
  }
}

main();
