import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from '../../src/services/haptics';

jest.mock('expo-haptics');

describe('haptics', () => {
  test('signalSuccess plays the success feedback', () => {
    haptics.signalSuccess();

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  test('signalSelection plays the selection feedback', () => {
    haptics.signalSelection();

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });
});
