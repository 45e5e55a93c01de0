import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export { default as legacyStorage } from '@react-native-async-storage/async-storage';

export const storage = createAsyncStorage('callwrap');

// AsyncStorage 3 copies version 2's database and keeps both the original and its table in the copy.
const COPIED_DATABASE_NAME = 'AsyncStorage';
const ORIGINAL_DATABASE_NAME = 'RKStorage';
const DATABASE_FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

const getDatabaseFile = (name) => new File(Paths.document.parentDirectory, 'databases', name);

/** Deletes Android's files behind `legacyStorage`, which must not have been used since launch. */
export function deleteLegacyDatabases() {
  if (Platform.OS !== 'android' || !getDatabaseFile(ORIGINAL_DATABASE_NAME).exists) {
    return;
  }
  // Deletes the original last: while it exists, the next launch retries an interrupted deletion.
  [COPIED_DATABASE_NAME, ORIGINAL_DATABASE_NAME]
    .flatMap((name) => DATABASE_FILE_SUFFIXES.map((suffix) => getDatabaseFile(name + suffix)))
    .filter((file) => file.exists)
    .forEach((file) => file.delete());
}
