import { act, render } from '@testing-library/react-native';
import axios from 'axios';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';

import { buildAccount } from './accounts';
import { flushPromises } from './clock';
import { createFakeApi } from './createFakeApi';
import { storeSession } from './createTestClient';
import { RATES } from './rates';
import { registerApp } from '../../src/registerApp';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { storage } from '../../src/services/storage';

const mockPermissionResponse = { granted: false, canAskAgain: true };

// The native modules for which jest-expo has no working mock.
jest.mock('@notifee/react-native', () => {
  const notifeeModule = require('./loadNotifee').loadNotifee();
  const { default: notifee, AndroidNotificationSetting, AuthorizationStatus } = notifeeModule;
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    android: { alarm: AndroidNotificationSetting.ENABLED },
  });
  return notifeeModule;
});
jest.mock('@react-native-async-storage/async-storage', () => {
  const { limitKeyCount } = require('../../dev/fakes/limitKeyCount');
  const library = require('@react-native-async-storage/async-storage/jest');
  return {
    __esModule: true,
    default: limitKeyCount(library.default),
    createAsyncStorage: (name) => limitKeyCount(library.createAsyncStorage(name)),
  };
});
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  refresh() {},
  addEventListener(listener) {
    listener({ isConnected: false });
    return () => {};
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('expo-calendar/legacy', () => ({
  getCalendarPermissionsAsync: async () => mockPermissionResponse,
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../app.config') },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getCameraPermissionsAsync: async () => mockPermissionResponse,
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'America/Los_Angeles' }],
  getLocales: () => [{ regionCode: 'US' }],
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => mockPermissionResponse,
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

// These need Metro: its development socket, its error overlay and `require.context`.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo-router/build/renderRootComponent', () => ({ renderRootComponent: jest.fn() }));
jest.mock('../../src/AppRouter', () => {
  const { getMockContext } = require('expo-router/testing-library');
  const { ExpoRoot } = require('expo-router');
  const routeContext = getMockContext('./src/app');
  return { AppRouter: () => <ExpoRoot context={routeContext} location="/" /> };
});

process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:0';
axios.defaults.adapter = createFakeApi({});

afterEach(() => storage.clear());

/** Renders the root component that was last registered. */
export async function renderRegisteredApp() {
  const [App] = renderRootComponent.mock.lastCall;
  render(<App />);
  await act(flushPromises);
}

/** Launches the app offline on the phone's real adapters. A null `account` starts signed out. */
export async function launchProductionApp({ account = buildAccount(), records } = {}) {
  const services = createDeviceServices();
  if (account) {
    await storeSession(services, { account, records, rates: RATES });
  }
  registerApp(services);
  await renderRegisteredApp();
}
