import { SESSION_KEY } from '../../src/sync/createSessionManager';
import { buildAccount, buildAuthSession } from '../support/accounts';
import { buildHttpError } from '../support/createFakeApi';
import { createTestClient, startTestClient } from '../support/createTestClient';
import { createTestServices } from '../support/createTestServices';
import { createTestId } from '../support/factories';

const CREDENTIALS = { email: 'riley@example.com', password: 'correct horse' };

function getStatus({ sessionStore }) {
  return sessionStore.getState().status;
}

function scheduleAlert({ notifier, device }) {
  device.setPermission('notifications', 'granted');
  return notifier.schedule('alert-1', new Date('2099-01-01'), { title: 'Overdue', body: '$1,750' });
}

describe('client.start', () => {
  test.each([
    { status: 'signed_out', account: null },
    { status: 'unverified', account: buildAccount({ emailVerified: false }) },
    { status: 'signed_in', account: buildAccount() },
  ])('restores status $status offline', async ({ status, account }) => {
    expect(getStatus(await createTestClient({ account }))).toBe(status);
  });

  test('is signed out when the stored session is corrupt', async () => {
    const services = createTestServices();
    await services.secureStorage.setItem(SESSION_KEY, '{"trunc');

    expect(getStatus(await startTestClient(services))).toBe('signed_out');
  });
});

describe('signOut while offline', () => {
  test("removes the account's records, files and alerts", async () => {
    const { auth, sync, services } = await createTestClient();
    await sync.attachFile(services.device.createPickedFile(), { kind: 'photo' });
    await scheduleAlert(services);

    await auth.signOut();

    expect(await services.storage.getAllKeys()).toEqual([]);
    expect(services.device.getStoredFiles().size).toBe(0);
    expect(services.device.getScheduledNotifications()).toEqual([]);
  });

  test('deletes the cached copies of picked and exported files', async () => {
    const { auth, services } = await createTestClient();
    const deleteCachedCopies = jest.spyOn(services.fileSystem, 'deleteCachedCopies');

    await auth.signOut();

    expect(deleteCachedCopies).toHaveBeenCalled();
  });

  test('stays signed out after a restart', async () => {
    const { auth, services } = await createTestClient();

    await auth.signOut();

    expect(getStatus(await startTestClient(services))).toBe('signed_out');
  });

  test('rejects a later write', async () => {
    const { auth, actions } = await createTestClient();

    await auth.signOut();

    await expect(actions.updateProfile({ theme: 'dark' })).rejects.toThrow('closed store');
  });
});

test('a changeEmail response that arrives after sign-out opens no session', async () => {
  const account = buildAccount({ emailVerified: false });
  const client = await createTestClient({
    account,
    routes: {
      'POST /auth/change-email': () => client.auth.signOut().then(() => buildAuthSession(account)),
    },
  });

  await client.auth.changeEmail({ email: 'new@example.com' });

  expect(getStatus(client)).toBe('signed_out');
});

describe('a 200 with foreign JSON', () => {
  const respondAsPortal = () => ({ captive: true });

  test.each([
    { route: 'GET /account', routes: { 'GET /account': respondAsPortal } },
    {
      route: 'POST /auth/refresh',
      routes: {
        'GET /account': () => Promise.reject(buildHttpError(401)),
        'POST /auth/refresh': respondAsPortal,
      },
    },
  ])('from $route keeps the stored session', async ({ routes }) => {
    const { auth, services } = await createTestClient({ routes });

    await expect(auth.refreshAccount()).rejects.toMatchObject({ code: 'network' });

    const storedText = await services.secureStorage.getItem(SESSION_KEY);
    expect(JSON.parse(storedText)).toEqual(buildAuthSession());
  });

  test('does not pass for a deleted account', async () => {
    const client = await createTestClient({ routes: { 'DELETE /account': respondAsPortal } });

    await expect(client.auth.deleteAccount()).rejects.toMatchObject({ code: 'network' });

    expect(getStatus(client)).toBe('signed_in');
  });
});

test('deleteAccount keeps the session when the server is unreachable', async () => {
  const client = await createTestClient();

  await expect(client.auth.deleteAccount()).rejects.toMatchObject({ code: 'network' });

  expect(getStatus(client)).toBe('signed_in');
});

test.each([
  { user: 'the same user', account: buildAccount(), alertCount: 1 },
  { user: 'another user', account: buildAccount({ id: createTestId() }), alertCount: 0 },
])(
  'signIn of $user keeps $alertCount alerts of an expired session',
  async ({ account, alertCount }) => {
    const refuseToken = () => Promise.reject(buildHttpError(401, { code: 'invalid_token' }));
    const { auth, sync, services } = await createTestClient({
      routes: {
        'GET /sync': refuseToken,
        'POST /auth/refresh': refuseToken,
        'POST /auth/email': () => buildAuthSession(account),
      },
    });
    await scheduleAlert(services);
    await sync.syncNow();

    await auth.signIn(CREDENTIALS);

    expect(services.device.getScheduledNotifications()).toHaveLength(alertCount);
  },
);
