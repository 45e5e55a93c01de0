import { once } from 'node:events';
import { createServer } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';
export const EPHEMERAL_PORT = 0;

/**
 * Binds and releases `port`, and returns its number: a free one for `EPHEMERAL_PORT`.
 * Rejects with `EADDRINUSE` if another process listens on it.
 */
export async function probePort(port, host) {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}
