import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNetwork } from '../../src/services/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

describe('createNetwork', () => {
  test('turns off the reachability requests', () => {
    createNetwork();

    const [{ reachabilityShouldRun }] = configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  test.each([
    { isConnected: true, expected: true },
    { isConnected: false, expected: false },
    { isConnected: null, expected: true },
  ])('reports $expected when isConnected is $isConnected', ({ isConnected, expected }) => {
    const listener = jest.fn();
    createNetwork().subscribe(listener);
    const [emitState] = addEventListener.mock.lastCall;

    emitState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(expected);
  });
});
