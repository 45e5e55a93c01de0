import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createGoogleIdentity } from '../../src/services/googleIdentity';

jest.mock('@react-native-google-signin/google-signin', () =>
  require('../support/fakeGoogleSignIn'),
);

const CLIENT_IDS = { webClientId: 'web-client', iosClientId: 'ios-client' };

describe('googleIdentity.isAvailable', () => {
  test('returns true with both client ids', async () => {
    expect(await createGoogleIdentity(CLIENT_IDS).isAvailable()).toBe(true);
  });

  test('returns false without webClientId', async () => {
    expect(await createGoogleIdentity({ iosClientId: 'ios-client' }).isAvailable()).toBe(false);
  });

  test('requires iosClientId only on iOS', async () => {
    const identity = createGoogleIdentity({ webClientId: 'web-client' });

    expect(await identity.isAvailable()).toBe(Platform.OS === 'android');
  });

  test('returns false without Google Play services', async () => {
    GoogleSignin.hasPlayServices.mockRejectedValueOnce({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });

    expect(await createGoogleIdentity(CLIENT_IDS).isAvailable()).toBe(false);
  });
});

describe('googleIdentity.signIn', () => {
  test('returns the identity token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'google-token' } });

    expect(await createGoogleIdentity(CLIENT_IDS).signIn()).toEqual({
      identityToken: 'google-token',
    });
  });

  test('returns null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await createGoogleIdentity(CLIENT_IDS).signIn()).toBeNull();
  });
});
