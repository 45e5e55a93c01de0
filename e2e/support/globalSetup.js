import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { exportWebBuild } from './exportWebBuild';
import { createCleanupStack } from '../../dev/backend/createCleanupStack';
import { EPHEMERAL_PORT, LOOPBACK_HOST } from '../../dev/backend/ports';
import { startBackend } from '../../dev/backend/startBackend';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const WEB_BUILD_PATH = 'dev/dist';

async function startHttpServer(requestHandler, defer) {
  const server = createServer(requestHandler).listen(EPHEMERAL_PORT, LOOPBACK_HOST);
  await once(server, 'listening');
  defer(() => server.close().closeAllConnections());
  return `http://${LOOPBACK_HOST}:${server.address().port}`;
}

/** Serves the web build that was last exported in `projectDirectory`, and resolves with its URL. */
export function serveWebBuild(projectDirectory, defer) {
  const directory = path.join(projectDirectory, WEB_BUILD_PATH);
  return startHttpServer(sirv(directory, { single: true, etag: true }), defer);
}

/** Serves `readCode` as `GET /<email>`, because the tests run in other processes. */
function createMailboxHandler(backend) {
  return (request, response) =>
    backend.readCode(decodeURIComponent(request.url.slice(1))).then(
      (code) => response.end(code),
      (error) => response.writeHead(404).end(error.message),
    );
}

/** Starts the backend and the web build's server, and returns the teardown function. */
export default async function startServers() {
  await exportWebBuild(path.join(PROJECT_DIRECTORY, WEB_BUILD_PATH));

  const { defer, dispose } = createCleanupStack();
  const backend = await startBackend();
  defer(backend.stop);

  process.env.E2E_API_URL = backend.apiUrl;
  process.env.E2E_APP_URL = await serveWebBuild(PROJECT_DIRECTORY, defer);
  process.env.E2E_MAILBOX_URL = await startHttpServer(createMailboxHandler(backend), defer);
  return dispose;
}
