import { buildAccount, buildAuthSession, TEST_USER_ID } from '../support/accounts';
import { flushPromises } from '../support/clock';
import { buildRevokedRoutes } from '../support/createFakeApi';
import { createTestClient, startTestClient } from '../support/createTestClient';
import { createTestServices } from '../support/createTestServices';
import { createTestId } from '../support/factories';
import { FORMAT_1_USER, getFormat1Texts } from '../support/format1';

const EMAIL = 'riley@example.com';
const RESET_ACCOUNT = {
  userId: TEST_USER_ID,
  email: EMAIL,
  reason: 'password_reset',
  hasData: true,
};
const DELETED_ACCOUNT = { userId: TEST_USER_ID, reason: 'account_deleted', hasData: false };

function getSignedOutAccounts({ sessionStore }) {
  return sessionStore.getState().signedOutAccounts;
}

/** Resolves with a client that had an unsent photo when the server ended its session. */
async function createEndedClient(reason) {
  const routes = buildRevokedRoutes(reason);
  const client = await createTestClient({ routes });
  await client.sync.attachFile(client.services.device.createPickedFile(), { kind: 'photo' });
  await expect(client.auth.refreshAccount()).rejects.toMatchObject({ status: 401 });
  return { ...client, routes };
}

function signIn(client, account) {
  client.routes['POST /auth/email'] = () => buildAuthSession(account);
  return client.auth.signIn({ email: account.email, password: 'golden-hour' });
}

describe('a session that the server ends', () => {
  test.each(['invalid_token', 'password_reset', 'email_changed', 'too_many_sessions'])(
    'keeps its data and the reason %s across a restart',
    async (reason) => {
      const { services } = await createEndedClient(reason);

      const client = await startTestClient(services);

      expect(getSignedOutAccounts(client)).toEqual([{ ...RESET_ACCOUNT, reason }]);
    },
  );

  test('keeps only the reason for account_deleted', async () => {
    const client = await createEndedClient('account_deleted');

    expect(getSignedOutAccounts(client)).toEqual([DELETED_ACCOUNT]);
  });

  test('signs out when the reason cannot be stored', async () => {
    const client = await createTestClient({ routes: buildRevokedRoutes('password_reset') });
    jest.spyOn(client.services.secureStorage, 'setItem').mockRejectedValue(new Error('disk full'));

    await expect(client.auth.refreshAccount()).rejects.toThrow('disk full');

    expect(client.sessionStore.getState()).toMatchObject({
      status: 'signed_out',
      signedOutAccounts: [{ userId: TEST_USER_ID, hasData: true }],
    });
  });

  test('is still listed after another account signs in and out', async () => {
    const client = await createEndedClient('password_reset');
    await signIn(client, buildAccount({ id: createTestId(), email: 'dana@example.com' }));

    await client.auth.signOut();

    expect(getSignedOutAccounts(client)).toEqual([RESET_ACCOUNT]);
  });

  test.each(['password_reset', 'account_deleted'])(
    'leaves no record of %s after the next sign-in',
    async (reason) => {
      const client = await createEndedClient(reason);
      const id = reason === 'account_deleted' ? createTestId() : TEST_USER_ID;

      await signIn(client, buildAccount({ id }));

      expect(Object.keys(client.services.device.getState().secureItems)).toEqual(['session']);
    },
  );
});

describe('an account that is deleted after a password reset signed the device out', () => {
  test('is erased at the next launch', async () => {
    const { services } = await createEndedClient('password_reset');
    services.network = createTestServices().network;

    const client = await startTestClient(services, buildRevokedRoutes('account_deleted'));
    await flushPromises();

    expect(getSignedOutAccounts(client)).toEqual([DELETED_ACCOUNT]);
  });

  test('loses its files when the device reconnects', async () => {
    const { services, routes } = await createEndedClient('password_reset');
    Object.assign(routes, buildRevokedRoutes('account_deleted'));

    services.device.setOnline(true);
    await flushPromises();

    expect(services.device.getStoredFiles().size).toBe(0);
  });

  test('keeps its data when a restored server does not know the token', async () => {
    const client = await createEndedClient('password_reset');
    Object.assign(client.routes, buildRevokedRoutes('invalid_token'));

    client.services.device.setOnline(true);
    await flushPromises();

    expect(getSignedOutAccounts(client)).toEqual([RESET_ACCOUNT]);
  });
});

describe('eraseAccount', () => {
  test('removes the records, the files and the stored reason', async () => {
    const { auth, services } = await createEndedClient('password_reset');

    await auth.eraseAccount(TEST_USER_ID);

    expect(await services.storage.getAllKeys()).toEqual(['formatVersion']);
    expect(services.device.getStoredFiles().size).toBe(0);
    expect(services.device.getState().secureItems).toEqual({});
  });

  test('leaves the account listed when its files cannot be deleted', async () => {
    const client = await createEndedClient('password_reset');
    jest.spyOn(client.services.fileSystem, 'deleteDirectory').mockRejectedValue(new Error('EIO'));

    await expect(client.auth.eraseAccount(TEST_USER_ID)).rejects.toThrow('EIO');

    expect(getSignedOutAccounts(client)).toEqual([RESET_ACCOUNT]);
  });

  test('removes the format 1 data that an upgrade could not delete', async () => {
    const services = createTestServices();
    await services.legacyStorage.setMany(getFormat1Texts());
    jest.spyOn(services.legacyStorage, 'removeMany').mockRejectedValueOnce(new Error('EIO'));
    const { auth } = await startTestClient(services);

    await auth.eraseAccount(FORMAT_1_USER.id);

    const keys = await Promise.all([
      services.legacyStorage.getAllKeys(),
      services.storage.getAllKeys(),
    ]);
    expect(keys.join()).not.toContain(FORMAT_1_USER.id);
  });
});
