import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** The localStorage key under which the browser keeps `{ state }`, for end-to-end tests to read. */
export const DEVICE_STORAGE_KEY = 'fakeDevice';

function createInitialState() {
  return {
    // Inputs, set by the developer panel or a test.
    permissions: {
      notifications: 'undetermined',
      exactAlarms: 'granted',
      calendar: 'undetermined',
      location: 'undetermined',
      camera: 'undetermined',
    },
    permissionPromptResult: 'granted',
    coordinates: { lat: 34.17, lng: -119.11 },
    hasDialer: true,
    hasMailApp: true,
    hasMapsApp: true,
    billingOutcome: 'success',
    // Read at launch. False gives the null weather service of a release.
    hasWeatherProvider: true,
    isWeatherFailing: false,
    isCreditsFailing: false,
    identityEmail: 'jordan.vale@example.com',

    // Outputs, recorded by the fakes.
    secureItems: {},
    notifications: [],
    calendarEvents: [],
    openedLinks: [],
    openedFiles: [],
    sharedTexts: [],
  };
}

/** Creates the in-memory state that one fake device's services share. */
export function createDeviceStore() {
  return createStore(createInitialState);
}

/** Creates the same state backed by localStorage, so that it survives a page reload. */
export function createPersistedDeviceStore() {
  return createStore(
    persist(createInitialState, {
      name: DEVICE_STORAGE_KEY,
      storage: createJSONStorage(() => localStorage),
      // A test may store only some of the fields and permissions.
      merge: (storedState, initialState) => ({
        ...initialState,
        ...storedState,
        permissions: { ...initialState.permissions, ...storedState?.permissions },
      }),
    }),
  );
}

export function appendItem(deviceStore, listName, item) {
  deviceStore.setState((state) => ({ [listName]: [...state[listName], item] }));
}
