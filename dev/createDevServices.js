import { createBrowserServices } from './fakes/browser/createBrowserServices';
import { createFakeProviders } from './fakes/createFakeProviders';
import { createPersistedDeviceStore } from './fakes/deviceStore';
import { getApiUrl } from './getApiUrl';

export function createDevServices() {
  const apiUrl = getApiUrl();
  const deviceStore = createPersistedDeviceStore();
  const services = createBrowserServices({ apiUrl, deviceStore });
  return {
    ...services,
    ...createFakeProviders({ deviceStore, apiUrl, createId: services.createId }),
  };
}
