import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

import { appState } from './appState';
import { clipboard } from './clipboard';

/** The services that need no permission and no configuration. */
export const runtimeServices = {
  appVersion: Constants.expoConfig.version,
  createId: () => randomUUID(),
  createWebSocket: (url) => new WebSocket(url),
  getTimeZone: () => getCalendars()[0].timeZone,
  getRegionCode: () => getLocales()[0].regionCode,
  storage: AsyncStorage,
  appState,
  clipboard,
};
