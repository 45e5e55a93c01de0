const { version } = require('./package.json');

const APP_ID = process.env.APP_ID || 'app.callwrap';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
const GOOGLE_IOS_CLIENT_ID = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

if (!/^[1-9]\d*$/.test(BUILD_NUMBER)) {
  throw new Error(`BUILD_NUMBER must be a positive integer, received ${BUILD_NUMBER}`);
}

// Expo cannot load ES modules from this file, so these repeat values of src/theme/colors.js.
const AMBER = '#F59E0B';
const DARK_BACKGROUND = '#07111F';
const ACCENT_COLORS = { light: '#A8480A', dark: '#FBBF24' };

// Expo's template and the libraries' manifests declare these, and the app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'USE_FULL_SCREEN_INTENT',
].map((name) => `android.permission.${name}`);

// `false` removes a permission that the plugin adds by default.
const PERMISSION_PLUGINS = [
  [
    'expo-calendar',
    {
      calendarPermission:
        'Callwrap adds your shoots to your calendar and updates them when a call time changes.',
      remindersPermission: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: 'Take photos of vouchers, call sheets and receipts, or a profile photo.',
      photosPermission: 'Choose photos of vouchers, call sheets and receipts, or your headshot.',
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Callwrap pins the set where you are to check the studio zone and work out your mileage pay.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      // The package links CoreMotion, so App Store Connect requires a text that is never shown.
      motionUsagePermission:
        'Callwrap does not read your motion activity. It only uses your location to pin a set.',
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

// Without `iosUrlScheme`, the reversed client id, the plugin expects a Firebase project.
function getGoogleSignInPlugins() {
  if (!GOOGLE_IOS_CLIENT_ID) {
    return [];
  }
  const iosUrlScheme = GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

module.exports = {
  name: 'Callwrap',
  slug: 'callwrap',
  scheme: 'callwrap',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: AMBER,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    usesAppleSignIn: true,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ['mailto', 'sms', 'tel'] },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: AMBER,
    },
    // Google Play restricts USE_EXACT_ALARM to alarm and calendar apps. The user grants this one.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The app is in English, so a right-to-left system language must not mirror its layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-navigation-bar', { enforceContrast: false }],
    'expo-apple-authentication',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 140,
        backgroundColor: AMBER,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-build-properties',
      {
        // Built with the iOS 27 SDK, an app without the scene life cycle crashes at launch.
        ios: { enableSceneSupport: true },
        // Notifee ships its core library as a local Maven repository. The path starts at android/app.
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
      },
    ],
    ['./plugins/withAccentColor', ACCENT_COLORS],
    './plugins/withBackgroundLaunch',
    ['./plugins/withNotificationIcon', { icon: './assets/notification-icon.png' }],
    './plugins/withReleaseSigning',
    './plugins/withRequiredReleaseSettings',
    ...PERMISSION_PLUGINS,
    ...getGoogleSignInPlugins(),
  ],
};
