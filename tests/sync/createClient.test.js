import { SESSION_KEY } from '../../src/sync/createSessionManager';
import { buildAccount, buildAuthSession, TEST_USER_ID } from '../support/accounts';
import { buildHttpError } from '../support/createFakeApi';
import { createTestClient, startTestClient } from '../support/createTestClient';
import { createTestServices } from '../support/createTestServices';

function getStatus({ sessionStore }) {
  return sessionStore.getState().status;
}

describe('client.startClient', () => {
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
  test("removes the account's records and files", async () => {
    const { auth, sync, services } = await createTestClient();
    await sync.attachFile(services.device.createPickedFile(), { kind: 'photo' });

    await auth.signOut();

    expect(await services.storage.getAllKeys()).toEqual(['formatVersion']);
    expect(services.device.getStoredFiles().size).toBe(0);
  });

  test('removes what an upgrade left in the legacy storage', async () => {
    const { auth, services } = await createTestClient();
    await services.legacyStorage.setMany({ [`${TEST_USER_ID}/record/goals/2027-01`]: '{}' });

    await auth.signOut();

    expect(await services.legacyStorage.getAllKeys()).toEqual([]);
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
