import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { appState } from './appState';
import { clipboard } from './clipboard';
import { getTimeZone } from './getTimeZone';
import { deleteLegacyDatabases, legacyStorage, storage } from './storage';

/** The services that need no permission and no configuration. */
export const runtimeServices = {
  appVersion: Constants.expoConfig.version,
  createId: () => randomUUID(),
  createWebSocket: (url) => new WebSocket(url),
  getTimeZone,
  getRegionCode: () => getLocales()[0].regionCode,
  storage,
  legacyStorage,
  deleteLegacyDatabases,
  appState,
  clipboard,
};
