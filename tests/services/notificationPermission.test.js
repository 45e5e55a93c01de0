import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

import { notificationPermission } from '../../src/services/notificationPermission';
import { storage } from '../../src/services/storage';
import { describeOnPlatform } from '../support/describeOnPlatform';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@notifee/react-native', () => require('../support/loadNotifee').loadNotifee());

const { getPermission, requestPermission } = notificationPermission;

function setAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(async () => {
  await storage.clear();
  setApiLevel(33);
  setAuthorizationStatus(AuthorizationStatus.DENIED);
});

describe('notificationPermission.requestPermission', () => {
  test('returns granted when the user allows notifications', async () => {
    setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);

    expect(await requestPermission()).toBe('granted');
  });

  test('returns denied when the user denies the prompt', async () => {
    expect(await requestPermission()).toBe('denied');
  });
});

describe('notificationPermission.getPermission', () => {
  test.each(['AUTHORIZED', 'PROVISIONAL'])('returns granted for %s', async (statusName) => {
    setAuthorizationStatus(AuthorizationStatus[statusName]);

    expect(await getPermission()).toBe('granted');
  });

  test('returns denied after the user denied the prompt', async () => {
    await requestPermission();

    expect(await getPermission()).toBe('denied');
  });

  describeOnPlatform('ios', () => {
    test('returns undetermined for NOT_DETERMINED', async () => {
      setAuthorizationStatus(AuthorizationStatus.NOT_DETERMINED);

      expect(await getPermission()).toBe('undetermined');
    });
  });

  describeOnPlatform('android', () => {
    test('returns undetermined for DENIED before the first prompt', async () => {
      expect(await getPermission()).toBe('undetermined');
    });

    test('returns denied on Android 12, which has no prompt', async () => {
      setApiLevel(32);

      expect(await getPermission()).toBe('denied');
    });
  });
});
