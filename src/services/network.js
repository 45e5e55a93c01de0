import { addEventListener, configure } from '@react-native-community/netinfo';

export function createNetwork() {
  // The default reachability check polls a Google host.
  configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown; a request is then worth trying.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
