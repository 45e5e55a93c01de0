import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

import { storage } from './storage';

const HAS_REQUESTED_KEY = 'device:hasRequestedNotificationPermission';
const FIRST_ANDROID_API_LEVEL_WITH_PROMPT = 33;
const GRANTED_STATUSES = [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL];

async function canPrompt(authorizationStatus) {
  if (Platform.OS === 'ios') {
    return authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
  }
  // Android reports DENIED before the first prompt too, so the app records that it asked.
  const hasRequested = (await storage.getItem(HAS_REQUESTED_KEY)) !== null;
  return Platform.Version >= FIRST_ANDROID_API_LEVEL_WITH_PROMPT && !hasRequested;
}

export const notificationPermission = {
  async getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (GRANTED_STATUSES.includes(authorizationStatus)) {
      return 'granted';
    }
    return (await canPrompt(authorizationStatus)) ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    await storage.setItem(HAS_REQUESTED_KEY, 'true');
    return GRANTED_STATUSES.includes(authorizationStatus) ? 'granted' : 'denied';
  },
};
