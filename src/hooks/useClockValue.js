import { useCallback, useSyncExternalStore } from 'react';
import { lruMemoize } from 'reselect';

import { useServices } from '../context/ServicesContext';
import { getDateInZone, MS_PER_MINUTE } from '../domain/dates';

/** Calls `listener` each minute and on foreground. Returns the function that unsubscribes. */
export function subscribeToMinutes(appState, listener) {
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

// Memoized, because it is read on every render and time zone lookups are slow without a JIT.
const buildClock = lruMemoize((now, getTimeZone) => ({
  today: getDateInZone(now, getTimeZone()),
  now,
}));

/** Returns `{ today, now }`: the device's date and the start of the minute. Stable for that minute. */
export function getClock(getTimeZone) {
  return buildClock(getCurrentMinute(), getTimeZone);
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
