import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import { appState } from './appState';

export function createNetwork() {
  // The default reachability check polls a Google host.
  configure({ reachabilityShouldRun: () => false });
  // iOS reports no change that happened while the app was in the background.
  appState.onForeground(refresh);

  return {
    // `isConnected` is null while the state is unknown, which counts as online.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
