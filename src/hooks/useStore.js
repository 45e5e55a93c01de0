import { useStore as useZustandStore } from 'zustand';

import { useSession } from './useSession';

/**
 * Selects from the user's data (src/store/state.js). For one state the selector must always return
 * the same reference: build arrays and objects in a memoized selector.
 */
export function useStore(selector) {
  const store = useSession((session) => session.userScope.store);
  return useZustandStore(store, selector);
}
