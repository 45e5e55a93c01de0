import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { exportWebBuild } from './exportWebBuild';
import { createCleanupStack } from '../../dev/backend/createCleanupStack';
import { EPHEMERAL_PORT, LOOPBACK_HOST } from '../../dev/backend/ports';
import { startBackend } from '../../dev/backend/startBackend';

const WEB_BUILD_DIRECTORY = path.join(__dirname, '../../dev/dist');

async function startHttpServer(requestHandler, defer) {
  const server = createServer(requestHandler).listen(EPHEMERAL_PORT, LOOPBACK_HOST);
  await once(server, 'listening');
  defer(() => server.close().closeAllConnections());
  return `http://${LOOPBACK_HOST}:${server.address().port}`;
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
  await exportWebBuild(WEB_BUILD_DIRECTORY);

  const { defer, dispose } = createCleanupStack();
  const backend = await startBackend();
  defer(backend.stop);
  const webBuildHandler = sirv(WEB_BUILD_DIRECTORY, { single: true, etag: true });

  process.env.E2E_API_URL = backend.apiUrl;
  process.env.E2E_APP_URL = await startHttpServer(webBuildHandler, defer);
  process.env.E2E_MAILBOX_URL = await startHttpServer(createMailboxHandler(backend), defer);
  return dispose;
}
