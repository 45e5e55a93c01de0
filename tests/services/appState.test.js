import { AppState } from 'react-native';

import { appState } from '../../src/services/appState';

describe('appState.onForeground', () => {
  test.each([
    { status: 'active', callCount: 1 },
    { status: 'inactive', callCount: 0 },
    { status: 'background', callCount: 0 },
  ])('calls the listener $callCount times for status $status', ({ status, callCount }) => {
    const listener = jest.fn();
    appState.onForeground(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    emitChange(status);

    expect(listener).toHaveBeenCalledTimes(callCount);
  });
});
