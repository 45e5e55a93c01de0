import { Directory, File, Paths } from 'expo-file-system';

import { deleteLegacyDatabases } from '../../src/services/storage';
import { describeOnPlatform } from '../support/describeOnPlatform';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const FILE_NAMES = ['AsyncStorage', 'AsyncStorage-wal', 'RKStorage', 'notifee_core_database'];

/** Creates each database file, deletes the legacy ones, and returns the names that remain. */
function listRemainingNames() {
  const directory = new Directory(Paths.document, '..', 'databases');
  directory.create({ intermediates: true, idempotent: true });
  FILE_NAMES.forEach((name) => new File(directory, name).write('rows'));
  deleteLegacyDatabases();
  return FILE_NAMES.filter((name) => new File(directory, name).exists);
}

describeOnPlatform('android', () => {
  test('deleteLegacyDatabases deletes both databases and no other', () => {
    expect(listRemainingNames()).toEqual(['notifee_core_database']);
  });
});

describeOnPlatform('ios', () => {
  test('deleteLegacyDatabases deletes nothing', () => {
    expect(listRemainingNames()).toEqual(FILE_NAMES);
  });
});
