import { AppState, NativeModules } from 'react-native';

import { createNetwork } from '../../src/services/network';

// The package's JavaScript runs on a fake of its native module.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

function setNativeState(isConnected) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected });
}

async function subscribeToNetwork() {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

describe('createNetwork', () => {
  test('sends no reachability request', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
    setNativeState(true);

    await subscribeToNetwork();

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test.each([
    { isConnected: true, expected: true },
    { isConnected: false, expected: false },
    { isConnected: null, expected: true },
  ])('reports $expected when isConnected is $isConnected', async ({ isConnected, expected }) => {
    setNativeState(isConnected);

    const listener = await subscribeToNetwork();

    expect(listener).toHaveBeenLastCalledWith(expected);
  });

  test('reports a connection that returned while the app was in the background', async () => {
    setNativeState(false);
    const listener = await subscribeToNetwork();
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    setNativeState(true);
    emitAppState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(listener).toHaveBeenLastCalledWith(true);
  });
});
