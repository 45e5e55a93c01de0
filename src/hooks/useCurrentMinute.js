import { useClockValue } from './useClockValue';

/** Returns the start of the current minute in epoch milliseconds. The caller renders each minute. */
export function useCurrentMinute() {
  return useClockValue((now) => now);
}
