const REQUIRED_URL_SETTINGS = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_PRIVACY_URL',
  'EXPO_PUBLIC_TERMS_URL',
];
const HTTPS_URL_PATTERN = /^https:\/\/\S+$/;

/** Fails a release build that lacks an address. Expo sets NODE_ENV before it bundles a release. */
module.exports = function withRequiredReleaseSettings(config) {
  const { env: settings } = process;
  const invalidName = REQUIRED_URL_SETTINGS.find((name) => !HTTPS_URL_PATTERN.test(settings[name]));
  if (settings.NODE_ENV === 'production' && invalidName) {
    throw new Error(
      `${invalidName} must be an https URL in a release build, received ${settings[invalidName]}`,
    );
  }
  return config;
};
