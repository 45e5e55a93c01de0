import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import { MS_PER_MINUTE } from '../domain/dates';

function subscribeToMinutes(appState, listener) {
  let timeoutId;
  function scheduleTick() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(handleTick, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
  }
  function handleTick() {
    scheduleTick();
    listener();
  }

  scheduleTick();
  // Timers do not run in the background.
  const unsubscribeFromForeground = appState.onForeground(handleTick);
  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromForeground();
  };
}

function getCurrentMinute() {
  return Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/**
 * Reads `getValue(now)` each minute and on foreground, and renders its caller when it changes.
 * `now` is the start of the current minute in epoch milliseconds.
 */
export function useClockValue(getValue) {
  const { appState } = useServices();
  const subscribe = useCallback((listener) => subscribeToMinutes(appState, listener), [appState]);
  return useSyncExternalStore(subscribe, () => getValue(getCurrentMinute()));
}
