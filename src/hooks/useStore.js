import { use } from 'react';
import { useStore as useZustandStore } from 'zustand';

import { useSession } from './useSession';
import { ScreenStoreContext } from '../context/ScreenStoreContext';

/** Returns the store that the caller renders from: its screen's view, or else the user's store. */
export function useScreenStore() {
  const store = useSession((session) => session.userScope.store);
  return use(ScreenStoreContext) ?? store;
}

/**
 * Selects from the user's data (src/store/state.js). For one state the selector must always return
 * the same reference: build arrays and objects in a memoized selector.
 */
export function useStore(selector) {
  return useZustandStore(useScreenStore(), selector);
}
