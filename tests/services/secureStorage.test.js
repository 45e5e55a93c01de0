import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStorage } from '../../src/services/secureStorage';
import { storage } from '../../src/services/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('expo-secure-store');

const keychain = new Map();

beforeEach(async () => {
  keychain.clear();
  await storage.clear();
  getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
  setItemAsync.mockImplementation(async (key, value) => keychain.set(key, value));
  deleteItemAsync.mockImplementation(async (key) => keychain.delete(key));
  await secureStorage.setItem('tokens', 'first');
});

describe('secureStorage', () => {
  test('returns a stored item', async () => {
    expect(await secureStorage.getItem('tokens')).toBe('first');
  });

  test('returns null for a deleted item', async () => {
    await secureStorage.deleteItem('tokens');

    expect(await secureStorage.getItem('tokens')).toBeNull();
  });

  test('discards an item from before a reinstall', async () => {
    await storage.clear();

    expect(await secureStorage.getItem('tokens')).toBeNull();
    expect(keychain.size).toBe(0);
  });

  test('replaces an item without writing to AsyncStorage', async () => {
    jest.spyOn(storage, 'setItem');

    await secureStorage.setItem('tokens', 'second');

    expect(await secureStorage.getItem('tokens')).toBe('second');
    expect(storage.setItem).not.toHaveBeenCalled();
  });
});
