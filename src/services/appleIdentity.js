import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

// Apple sends the name only on the first sign-in; afterwards its parts are null.
function formatDisplayName(fullName) {
  return [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ') || null;
}

export const appleIdentity = {
  isAvailable: () => isAvailableAsync(),
  async signIn() {
    // The token carries only the hash, so a leaked token cannot be replayed without the nonce.
    const nonce = randomUUID();
    try {
      const { identityToken, fullName } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      return { identityToken, nonce, displayName: formatDisplayName(fullName) };
    } catch (error) {
      if (error.code === 'ERR_REQUEST_CANCELED') {
        return null;
      }
      throw error;
    }
  },
};
