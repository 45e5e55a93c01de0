import { HttpStatusCode } from 'axios';

import { MAX_PUSH_RECORD_COUNT, SCHEMA_VERSION } from '../../src/domain/limits';

export const SYNC_PATH = `/sync?schemaVersion=${SCHEMA_VERSION}`;

async function sendRequest(url, { method, accessToken, body }) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      // The server closes an idle connection while a caller generates records synchronously.
      Connection: 'close',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  if (!response.ok) {
    const { status } = response;
    const text = await response.text();
    throw new Error(`${method} ${url} returned ${status}: ${text}`, { cause: { status, text } });
  }
  return response;
}

/** Returns the `baseUpdatedAt` of a push that replaces `recordsByCollection`. */
export function buildBaseVersions(recordsByCollection) {
  return Object.fromEntries(
    Object.entries(recordsByCollection).map(([collection, records]) => [
      collection,
      Object.fromEntries(records.map(({ id, updatedAt }) => [id, updatedAt])),
    ]),
  );
}

/**
 * Creates a verified user through the dev API, unless it exists, and returns its session with API
 * calls made as that user. Each call throws on a status other than 2xx.
 * @param {{ email: string, password: string, displayName?: string, id?: string }} user
 */
export async function createDevUser(apiUrl, user) {
  const sessionResponse = await sendRequest(`${apiUrl}/dev/users`, { method: 'POST', body: user });
  const session = await sessionResponse.json();

  function callApi(method, path, body) {
    return sendRequest(`${apiUrl}${path}`, { method, body, accessToken: session.accessToken });
  }

  async function fetchJson(path) {
    const response = await callApi('GET', path);
    return response.json();
  }

  async function pushBatch(records) {
    try {
      await callApi('POST', SYNC_PATH, { records });
    } catch (error) {
      if (error.cause?.status !== HttpStatusCode.Conflict) {
        throw error;
      }
      const baseUpdatedAt = buildBaseVersions(JSON.parse(error.cause.text).serverRecords);
      await callApi('POST', SYNC_PATH, { records, baseUpdatedAt });
    }
  }

  /**
   * Each record replaces the server's version, which must be older.
   * @param {Record<string, object[]>} recordsByCollection
   */
  async function pushRecords(recordsByCollection) {
    for (const [collection, records] of Object.entries(recordsByCollection)) {
      for (let offset = 0; offset < records.length; offset += MAX_PUSH_RECORD_COUNT) {
        const batch = records.slice(offset, offset + MAX_PUSH_RECORD_COUNT);
        await pushBatch({ [collection]: batch });
      }
    }
  }

  /** Returns every record on the server by collection, tombstones included. */
  async function pullRecords() {
    let page = await fetchJson(SYNC_PATH);
    const recordsByCollection = page.records;
    while (page.hasMore) {
      page = await fetchJson(`${SYNC_PATH}&since=${page.cursor}&syncEpoch=${page.syncEpoch}`);
      for (const [collection, records] of Object.entries(page.records)) {
        recordsByCollection[collection].push(...records);
      }
    }
    return recordsByCollection;
  }

  /** Returns the server's records in `collection`, without tombstones. */
  async function fetchRecords(collection) {
    const recordsByCollection = await pullRecords();
    return recordsByCollection[collection].filter((record) => record.deletedAt === null);
  }

  async function uploadFile(id, bytes) {
    const form = new FormData();
    form.append('id', id);
    form.append('file', new Blob([bytes]));
    const response = await callApi('POST', '/files', form);
    return response.json();
  }

  /** @param {Date} endsAt */
  function setTrialEnd(endsAt) {
    return callApi('POST', '/dev/trial', { endsAt });
  }

  return {
    session,
    callApi,
    fetchJson,
    pushRecords,
    pullRecords,
    fetchRecords,
    uploadFile,
    setTrialEnd,
  };
}
