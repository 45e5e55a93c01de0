import { useCallback, useSyncExternalStore } from 'react';

import { getClock, subscribeToMinutes } from './useClockValue';
import { useScreenStore } from './useStore';
import { useServices } from '../context/ServicesContext';

/**
 * Selects from the user's data at the current minute, and renders its caller only when the result
 * changes. For one state and clock the selector must always return the same reference.
 * @param {(state: object, clock: { today: string, now: number }) => unknown} selector
 */
export function useClockSelector(selector) {
  const { appState, getTimeZone } = useServices();
  const store = useScreenStore();
  const subscribe = useCallback(
    (listener) => {
      const unsubscribeFromStore = store.subscribe(listener);
      const unsubscribeFromMinutes = subscribeToMinutes(appState, listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromMinutes();
      };
    },
    [appState, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState(), getClock(getTimeZone)));
}
