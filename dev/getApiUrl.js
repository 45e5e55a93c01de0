import Constants from 'expo-constants';
import { Platform } from 'react-native';

function getDevHostname() {
  if (Platform.OS === 'web') {
    return window.location.hostname;
  }
  return new URL(`http://${Constants.expoConfig.hostUri}`).hostname;
}

/**
 * Returns the URL of the API on the machine that served the bundle. The end-to-end tests run the
 * API on an ephemeral port and set `globalThis.CALLWRAP_API_URL` before the bundle loads.
 */
export function getApiUrl() {
  return (
    globalThis.CALLWRAP_API_URL ?? `http://${getDevHostname()}:${process.env.EXPO_PUBLIC_API_PORT}`
  );
}
