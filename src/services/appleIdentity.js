import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { StyleSheet } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { radius, sizes } from '../theme';

// Apple sends the name only on the first sign-in; afterwards its parts are null.
function formatDisplayName(fullName) {
  return [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ') || null;
}

/** The system's button, which has its own label and neither a size nor a busy state. */
function SignInButton({ isLoading, onPress }) {
  const { isDark } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={radius.control}
      style={[styles.button, isLoading && styles.loading]}
      onPress={onPress}
    />
  );
}

export const appleIdentity = {
  SignInButton,
  isAvailable: () => isAvailableAsync(),
  async signIn() {
    // The token carries only the hash, so a leaked token cannot be replayed without the nonce.
    const nonce = randomUUID();
    try {
      const { identityToken, authorizationCode, user, fullName } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      const displayName = formatDisplayName(fullName);
      return { identityToken, authorizationCode, nonce, subject: user, displayName };
    } catch (error) {
      if (error.code === 'ERR_REQUEST_CANCELED') {
        return null;
      }
      throw error;
    }
  },
};

const styles = StyleSheet.create({
  button: { width: '100%', height: sizes.control },
  loading: { opacity: 0.5 },
});
