import { createFakeApi } from './createFakeApi';
import { createTestServices } from './createTestServices';
import { buildProfile } from './factories';
import { RATES } from './rates';
import { MS_PER_DAY } from '../../src/domain/dates';
import { openStore } from '../../src/store/openStore';
import { createClient } from '../../src/sync/createClient';
import { SESSION_KEY } from '../../src/sync/createSessionManager';
import { mergeServerRecords } from '../../src/sync/mergeServerRecords';

export const TEST_USER_ID = '7e570000-0000-4000-8000-000000000001';
const TRIAL_DAYS = 30;

const startedClients = [];

afterEach(() => Promise.all(startedClients.splice(0).map((client) => client.stop())));

/** A subscription whose 30-day trial starts now. */
export function buildSubscription(overrides) {
  const trialEndsAt = new Date(Date.now() + TRIAL_DAYS * MS_PER_DAY).toISOString();
  return {
    plan: null,
    status: 'trialing',
    trialEndsAt,
    currentPeriodEnd: null,
    creditedMonths: 0,
    proEndsAt: trialEndsAt,
    ...overrides,
  };
}

export function buildAccount(overrides) {
  return {
    id: TEST_USER_ID,
    email: 'riley@example.com',
    emailVerified: true,
    authProvider: 'email',
    createdAt: '2027-01-01T00:00:00.000Z',
    subscription: buildSubscription(),
    referral: { code: 'K7M2QX', joinedCount: 0, subscribedCount: 0, monthsEarned: 0 },
    ...overrides,
  };
}

export function buildAuthSession(account = buildAccount()) {
  return { accessToken: 'access-1', refreshToken: 'refresh-1', account };
}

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
    syncEpoch: 'epoch-1',
    hasCompletedPull: true,
    isPullIncomplete: false,
  };
  await store.commit(() => ({ metadata: rates ? { cursor, rates } : { cursor } }));
}

/**
 * Starts a client on what `services` has stored, as an app launch does. It is stopped after the
 * test. Beside the client's own fields it has `services`, and the signed-in user's `store`,
 * `actions` and `sync`.
 */
export async function startTestClient(services, routes = {}) {
  const client = createClient(services, { httpAdapter: createFakeApi(routes) });
  startedClients.push(client);
  await client.start();
  const testClient = { ...client, services, ...client.sessionStore.getState().userScope };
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
 * @param {object} [options.routes] The API's answers: see `createFakeApi`.
 */
export async function createTestClient({
  records = {},
  profile = {},
  account = buildAccount(),
  rates = RATES,
  routes = {},
  isOnline = false,
  services = createTestServices(),
} = {}) {
  services.device.setOnline(isOnline);
  if (account) {
    await storeSession(services, { account, records, profile, rates });
  }
  return startTestClient(services, routes);
}
