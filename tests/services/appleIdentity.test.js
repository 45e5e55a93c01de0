import { signInAsync } from 'expo-apple-authentication';
import { digestStringAsync, randomUUID } from 'expo-crypto';

import { appleIdentity } from '../../src/services/appleIdentity';

jest.mock('expo-apple-authentication');
jest.mock('expo-crypto');

function setFullName(fullName) {
  signInAsync.mockResolvedValue({ identityToken: 'apple-token', fullName });
}

beforeEach(() => {
  randomUUID.mockReturnValue('raw-nonce');
  digestStringAsync.mockImplementation(async (algorithm, text) => `${algorithm}(${text})`);
  setFullName({ givenName: 'Jordan', familyName: 'Vale' });
});

describe('appleIdentity.signIn', () => {
  test('sends Apple the hash of the nonce', async () => {
    await appleIdentity.signIn();

    expect(signInAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ nonce: 'SHA-256(raw-nonce)' }),
    );
  });

  test('returns the token, the raw nonce and the name', async () => {
    expect(await appleIdentity.signIn()).toEqual({
      identityToken: 'apple-token',
      nonce: 'raw-nonce',
      displayName: 'Jordan Vale',
    });
  });

  test('returns a null name when Apple omits it', async () => {
    setFullName({ givenName: null, familyName: null });

    expect(await appleIdentity.signIn()).toMatchObject({ displayName: null });
  });

  test('returns null when the user cancels', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

    expect(await appleIdentity.signIn()).toBeNull();
  });

  test('rejects when the request fails', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

    await expect(appleIdentity.signIn()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
  });
});
