import { createDeviceServices } from '../../src/services/createDeviceServices';
import { createTestServices } from '../support/createTestServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@notifee/react-native', () => require('../support/loadNotifee').loadNotifee());
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-google-signin/google-signin', () =>
  require('../support/fakeGoogleSignIn'),
);
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));

const API_URL = 'https://api.example.com';

describe('createDeviceServices', () => {
  test('has no weather or credits provider', () => {
    expect(createDeviceServices({ apiUrl: API_URL })).toMatchObject({
      weather: null,
      credits: null,
    });
  });

  test('removes a trailing slash from apiUrl', () => {
    expect(createDeviceServices({ apiUrl: `${API_URL}/` }).apiUrl).toBe(API_URL);
  });

  test.each(['', 'api.example.com'])('names the setting when apiUrl is "%s"', (apiUrl) => {
    expect(() => createDeviceServices({ apiUrl })).toThrow('EXPO_PUBLIC_API_URL must be');
  });

  test.each([
    'appearance',
    'appState',
    'calendar',
    'clipboard',
    'filePicker',
    'fileSystem',
    'haptics',
    'identity',
    'links',
    'location',
    'network',
    'notifier',
    'secureStorage',
    'sharing',
  ])('has no %s method that its fake lacks', (serviceName) => {
    const methodNames = Object.keys(createDeviceServices({ apiUrl: API_URL })[serviceName]);

    expect(Object.keys(createTestServices()[serviceName])).toEqual(
      expect.arrayContaining(methodNames),
    );
  });
});
