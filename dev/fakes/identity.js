const DISPLAY_NAME = 'Jordan Vale';

/** Signs in with the unsigned JSON tokens that only the dev server accepts. */
export function createFakeIdentity({ deviceStore, createId }) {
  function createIdentityToken(provider, claims) {
    const email = deviceStore.getState().identityEmail;
    return JSON.stringify({ sub: `${provider}:${email}`, email, ...claims });
  }

  return {
    apple: {
      isAvailable: async () => true,
      signIn: async () => ({
        identityToken: createIdentityToken('apple'),
        nonce: createId(),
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
