import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

/** Both platforms need `webClientId` to receive an identity token; iOS also needs `iosClientId`. */
export function createGoogleIdentity({ webClientId, iosClientId }) {
  const isConfigured = Boolean(webClientId && (Platform.OS === 'android' || iosClientId));
  if (isConfigured) {
    GoogleSignin.configure({ webClientId, iosClientId });
  }

  return {
    async isAvailable() {
      if (!isConfigured) {
        return false;
      }
      // Rejects on an Android device without Google Play services.
      return GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: false }).catch(
        () => false,
      );
    },
    async signIn() {
      // Otherwise Android reuses the previous account without showing the account chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      return response.type === 'success' ? { identityToken: response.data.idToken } : null;
    },
  };
}
