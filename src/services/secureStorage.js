import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import { storage } from './storage';

// Writable while the phone is locked, for a token refresh in progress, and excluded from backups.
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const getMarkerKey = (key) => `device:secureItem:${key}`;

async function hasMarker(key) {
  return (await storage.getItem(getMarkerKey(key))) !== null;
}

/**
 * iOS keeps keychain items when the app is uninstalled. Each item therefore has a marker in
 * AsyncStorage, which is removed with the app, and an item without its marker is discarded.
 */
export const secureStorage = {
  async getItem(key) {
    if (await hasMarker(key)) {
      return getItemAsync(key);
    }
    await deleteItemAsync(key);
    return null;
  },
  async setItem(key, value) {
    // Writing the marker only once lets a rotated token be saved when AsyncStorage is full.
    if (!(await hasMarker(key))) {
      await storage.setItem(getMarkerKey(key), 'true');
    }
    await setItemAsync(key, value, KEYCHAIN_OPTIONS);
  },
  deleteItem: (key) => deleteItemAsync(key),
};
