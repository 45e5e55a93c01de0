import { Platform } from 'react-native';

import { createFakeProviders } from './fakes/createFakeProviders';
import { createDeviceStore, createPersistedDeviceStore } from './fakes/deviceStore';
import { getApiUrl } from './getApiUrl';

const IS_BROWSER = Platform.OS === 'web';

// Each module is required only on its platform, because native packages throw when a browser
// imports them.
function createPlatformServices({ apiUrl, deviceStore }) {
  if (IS_BROWSER) {
    const { createBrowserServices } = require('./fakes/browser/createBrowserServices');
    return createBrowserServices({ apiUrl, deviceStore });
  }
  const { createDeviceServices } = require('../src/services/createDeviceServices');
  return createDeviceServices({ apiUrl });
}

/** A phone's capabilities are real and a browser's are fake. External providers are always fake. */
export function createDevServices() {
  const apiUrl = getApiUrl();
  const deviceStore = IS_BROWSER ? createPersistedDeviceStore() : createDeviceStore();
  const services = createPlatformServices({ apiUrl, deviceStore });
  return {
    ...services,
    ...createFakeProviders({ deviceStore, apiUrl, createId: services.createId }),
  };
}
