import { buildCredentials, setUpBackend } from './support/setUpBackend';
import { waitUntil } from '../../dev/backend/waitUntil';
import { selectIsReady } from '../../src/store/selectors';
import { SESSION_KEY } from '../../src/sync/createSessionManager';

const { createUser, createDevice, createSignedInDevice, createDevicePair, readCode } =
  setUpBackend();

async function createUnverifiedDevice() {
  const phone = await createDevice();
  const credentials = buildCredentials();
  await phone.auth.signUp({ ...credentials, referralCode: ' ' });
  return { phone, email: credentials.email, code: await readCode(credentials.email) };
}

test('signUp leaves the session unverified', async () => {
  const { phone } = await createUnverifiedDevice();

  expect(phone.getSession().status).toBe('unverified');
});

test('verifyEmail signs in and starts the first sync', async () => {
  const { phone, email, code } = await createUnverifiedDevice();

  await phone.auth.verifyEmail({ email, code });

  await waitUntil(() => selectIsReady(phone.getState()), 'the first sync');
  expect(phone.getSession().status).toBe('signed_in');
});

test('resendCode mails a code that verifies', async () => {
  const { phone, email } = await createUnverifiedDevice();

  await phone.auth.resendCode();
  await phone.auth.verifyEmail({ email, code: await readCode(email) });

  expect(phone.getSession().status).toBe('signed_in');
});

test('changeEmail mails a code to the new address', async () => {
  const { phone } = await createUnverifiedDevice();
  const { email } = buildCredentials();

  await phone.auth.changeEmail({ email });
  await phone.auth.verifyEmail({ email, code: await readCode(email) });

  expect(phone.getSession()).toMatchObject({ status: 'signed_in', account: { email } });
});

test.each(['apple', 'google'])('signInWithProvider signs in with %s', async (provider) => {
  const phone = await createDevice();

  await phone.auth.signInWithProvider(provider, await phone.services.identity[provider].signIn());

  expect(phone.getSession().status).toBe('signed_in');
});

async function resetPassword(device, email) {
  const { resetToken } = await device.auth.requestPasswordReset({ email });
  const code = await readCode(email);
  await device.auth.confirmPasswordReset({ resetToken, email, code, password: 'new password' });
}

test('confirmPasswordReset signs in', async () => {
  const [{ email }, phone] = await Promise.all([createUser(), createDevice()]);

  await resetPassword(phone, email);

  expect(phone.getSession().status).toBe('signed_in');
});

describe('a device that a password reset signed out', () => {
  async function signOutTabletByReset() {
    const [phone, tablet] = await createDevicePair();
    await resetPassword(phone, phone.getSession().account.email);
    await waitUntil(() => tablet.getSession().status === 'signed_out', 'the sign-out');
    return { phone, tablet };
  }

  test('keeps the reason and the data across a restart', async () => {
    const { tablet } = await signOutTabletByReset();

    await tablet.restart();

    expect(tablet.getSession().signedOutAccounts).toMatchObject([
      { reason: 'password_reset', hasData: true },
    ]);
  });

  test('erases the data after the account is deleted', async () => {
    const { phone, tablet } = await signOutTabletByReset();
    await phone.auth.deleteAccount();

    tablet.services.device.emitForeground();

    const getReason = () => tablet.getSession().signedOutAccounts[0].reason;
    await waitUntil(() => getReason() === 'account_deleted', 'the deletion check');
    expect(await tablet.services.storage.getAllKeys()).toEqual(['formatVersion']);
  });
});

test('signOut revokes the session on the server', async () => {
  const phone = await createSignedInDevice();
  const storedSession = await phone.services.secureStorage.getItem(SESSION_KEY);

  await phone.auth.signOut();

  await phone.services.secureStorage.setItem(SESSION_KEY, storedSession);
  await phone.restart();
  await phone.sync.syncNow();
  expect(phone.getSession().signedOutAccounts).toMatchObject([{ reason: 'invalid_token' }]);
});

test("deleteAccount ends the session of the user's other device", async () => {
  const [phone, tablet] = await createDevicePair();

  await phone.auth.deleteAccount();
  await tablet.sync.syncNow();

  expect([phone, tablet].map((device) => device.getSession().status)).toEqual([
    'signed_out',
    'signed_out',
  ]);
});

test("deleteAccount removes the records from the user's other device", async () => {
  const [phone, tablet] = await createDevicePair();
  tablet.setOnline(false);
  await phone.auth.deleteAccount();

  tablet.setOnline(true);
  await tablet.sync.syncNow();
  await tablet.stop();

  expect(await tablet.services.storage.getAllKeys()).toEqual(['formatVersion']);
});

test('a purchase updates the account on both devices', async () => {
  const [phone, tablet] = await createDevicePair();
  const getPlan = (device) => device.getSession().account.subscription.plan;

  await phone.billing.purchase('annual');

  await waitUntil(() => getPlan(tablet), 'the live update');
  expect([phone, tablet].map(getPlan)).toEqual(['annual', 'annual']);
});
