import { buildAccount, buildAuthSession } from './accounts';
import { createFakeApi, SYNC_EPOCH } from './createFakeApi';
import { createTestServices } from './createTestServices';
import { buildProfile } from './factories';
import { RATES } from './rates';
import { openStore } from '../../src/store/openStore';
import { createClient } from '../../src/sync/createClient';
import { SESSION_KEY } from '../../src/sync/createSessionManager';
import { mergeServerRecords } from '../../src/sync/mergeServerRecords';

const startedClients = [];

afterEach(() => Promise.all(startedClients.splice(0).map((client) => client.stopClient())));

/** Writes what a device holds after `account` has signed in and completed its first sync. */
export async function storeSession(services, { account, records, profile, rates }) {
  await services.secureStorage.setItem(SESSION_KEY, JSON.stringify(buildAuthSession(account)));
  const store = await openStore(services.storage, account.id);
  await mergeServerRecords(store, {
    ...records,
    profiles: [buildProfile({ ...profile, id: account.id })],
  });
  const cursor = {
    revision: 1,
    syncEpoch: SYNC_EPOCH,
    hasCompletedPull: true,
    isPullIncomplete: false,
  };
  await store.commit(() => ({ metadata: rates ? { cursor, rates } : { cursor } }));
}

/**
 * Starts a client on what `services` has stored, as an app launch does. It is stopped after the
 * test. Beside the client's own fields it has `services`, `listRecords(collection)`, and the
 * signed-in user's `store`, `actions` and `sync`.
 */
export async function startTestClient(services, routes = {}) {
  const client = createClient(services, { httpAdapter: createFakeApi(routes) });
  startedClients.push(client);
  await client.startClient();
  const testClient = {
    ...client,
    ...client.sessionStore.getState().userScope,
    services,
    listRecords: (collection) => Object.values(testClient.store.getState()[collection]),
  };
  client.sessionStore.subscribe(({ userScope }) => Object.assign(testClient, userScope));
  return testClient;
}

/**
 * Resolves with a started client, by default signed in and offline.
 * @param {object} [options]
 * @param {object} [options.records] Synced records by collection: `{ shoots: [buildShoot()] }`.
 * @param {object} [options.profile] Overrides fields of the profile.
 * @param {?object} [options.account] See `buildAccount`. Null starts signed out.
 * @param {?object} [options.rates] Null leaves the first sync unfinished.
 * @param {object} [options.routes] The API's responses: see `createFakeApi`.
 * @param {object} [options.deviceState] Initial fields of dev/fakes/deviceStore.js.
 */
export async function createTestClient({
  records = {},
  profile = {},
  account = buildAccount(),
  rates = RATES,
  routes = {},
  isOnline = false,
  deviceState = {},
  services = createTestServices(),
} = {}) {
  services.device.setState(deviceState);
  services.device.setOnline(isOnline);
  if (account) {
    await storeSession(services, { account, records, profile, rates });
  }
  return startTestClient(services, routes);
}
