import { buildAccount, buildAuthSession, buildUnverifiedAccount } from '../support/accounts';
import { createTestClient, startTestClient } from '../support/createTestClient';

const FIRST_AUTHORIZATION = {
  identityToken: 'token-1',
  subject: 'apple-user-1',
  displayName: 'Riley Park',
};
const LATER_AUTHORIZATION = { ...FIRST_AUTHORIZATION, identityToken: 'token-2', displayName: null };
const CREDENTIALS = { email: 'riley@example.com', password: 'golden-hour' };

/** Fails the first authorization's request, restarts, and resolves with a working sign-in. */
async function restartAfterFailedAuthorization() {
  const { auth, services } = await createTestClient({ account: null });
  await expect(auth.signInWithProvider('apple', FIRST_AUTHORIZATION)).rejects.toMatchObject({
    code: 'network',
  });
  const appleRoute = jest.fn(() => buildAuthSession());
  const client = await startTestClient(services, { 'POST /auth/apple': appleRoute });
  return async function sendAuthorization(authorization) {
    await client.auth.signInWithProvider('apple', authorization);
    return appleRoute.mock.lastCall[0].body;
  };
}

describe("the name from Apple's first authorization", () => {
  test('is sent after a failed request and a restart', async () => {
    const sendAuthorization = await restartAfterFailedAuthorization();

    const body = await sendAuthorization(LATER_AUTHORIZATION);

    expect(body).toEqual({ identityToken: 'token-2', displayName: 'Riley Park' });
  });

  test('is not sent for another Apple user', async () => {
    const sendAuthorization = await restartAfterFailedAuthorization();

    const body = await sendAuthorization({ ...LATER_AUTHORIZATION, subject: 'apple-user-2' });

    expect(body).toEqual({ identityToken: 'token-2' });
  });

  test('is discarded once the server has it', async () => {
    const sendAuthorization = await restartAfterFailedAuthorization();
    await sendAuthorization(LATER_AUTHORIZATION);

    const body = await sendAuthorization(LATER_AUTHORIZATION);

    expect(body).toEqual({ identityToken: 'token-2' });
  });
});

describe('a typed referral code', () => {
  async function signUpWithCode() {
    const routes = {
      'POST /auth/email': () => buildAuthSession(buildUnverifiedAccount()),
      'POST /auth/verify': () => buildAccount(),
      'POST /auth/google': () => buildAuthSession(),
    };
    const client = await createTestClient({ account: null, routes });
    await client.auth.saveReferralCode('K7M2QX');
    await client.auth.signUp(CREDENTIALS);
    return client;
  }

  test('survives an abandoned sign-up and a restart', async () => {
    const { auth, services } = await signUpWithCode();
    await auth.signOut();

    const client = await startTestClient(services);

    expect(await client.auth.readReferralCode()).toBe('K7M2QX');
  });

  test('is discarded when the email is verified', async () => {
    const { auth } = await signUpWithCode();

    await auth.verifyEmail({ email: CREDENTIALS.email, code: '042917' });

    expect(await auth.readReferralCode()).toBe('');
  });

  test('is discarded when a provider signs in', async () => {
    const { auth } = await signUpWithCode();

    await auth.signInWithProvider('google', { identityToken: 'token-1' });

    expect(await auth.readReferralCode()).toBe('');
  });
});
