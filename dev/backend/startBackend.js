import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createCleanupStack } from './createCleanupStack';
import { buildTemporaryDatabaseUrl, createDatabase, dropDatabase } from './database';
import { EPHEMERAL_PORT, LOOPBACK_HOST, probePort } from './ports';
import { startApi } from './startApi';
import { startSmtpServer } from './startSmtpServer';
import { waitUntil } from './waitUntil';

function dequeueCode(mails, email) {
  const index = mails.findIndex((mail) => mail.recipient === email.trim().toLowerCase());
  return index === -1 ? null : mails.splice(index, 1)[0].code;
}

/**
 * Starts a temporary database, an SMTP server and the dev API on ephemeral loopback ports.
 * `readCode(email)` waits for the oldest unread code that was mailed to `email`.
 */
export async function startBackend({ workerCount } = {}) {
  const { defer, dispose } = createCleanupStack();
  try {
    const databaseUrl = buildTemporaryDatabaseUrl();
    await createDatabase(databaseUrl);
    defer(() => dropDatabase(databaseUrl));

    const filesDirectory = await mkdtemp(path.join(tmpdir(), 'callwrap-files-'));
    defer(() => rm(filesDirectory, { recursive: true }));

    const mails = [];
    const smtpServer = await startSmtpServer((mail) => mails.push(mail));
    defer(smtpServer.stop);

    const api = await startApi({
      host: LOOPBACK_HOST,
      port: await probePort(EPHEMERAL_PORT, LOOPBACK_HOST),
      workerCount,
      databaseUrl,
      smtpPort: smtpServer.port,
      filesDirectory,
    });
    defer(api.stop);

    return {
      apiUrl: api.url,
      databaseUrl,
      filesDirectory,
      readCode: (email) => waitUntil(() => dequeueCode(mails, email), `a code mailed to ${email}`),
      stop: dispose,
    };
  } catch (error) {
    await dispose();
    throw error;
  }
}
