const DISPLAY_NAME = 'Jordan Vale';

/** Signs in with the unsigned JSON tokens that only the dev server accepts. */
export function createFakeIdentity({ deviceStore, createId }) {
  const getEmail = () => deviceStore.getState().identityEmail;
  const getSubject = (provider) => `${provider}:${getEmail()}`;

  function createIdentityToken(provider, claims) {
    return JSON.stringify({ sub: getSubject(provider), email: getEmail(), ...claims });
  }

  return {
    apple: {
      isAvailable: async () => true,
      signIn: async () => ({
        identityToken: createIdentityToken('apple'),
        authorizationCode: createId(),
        nonce: createId(),
        subject: getSubject('apple'),
        displayName: DISPLAY_NAME,
      }),
    },
    google: {
      isAvailable: async () => true,
      signIn: async () => ({
        identityToken: createIdentityToken('google', { name: DISPLAY_NAME }),
      }),
    },
  };
}
