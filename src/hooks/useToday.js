import { lruMemoize } from 'reselect';

import { useClockValue } from './useClockValue';
import { useServices } from '../context/ServicesContext';
import { getDateInZone } from '../domain/dates';

// Time zone lookups are slow without a JIT, and every render of every caller asks.
const getCachedDate = lruMemoize((minute, getTimeZone) => getDateInZone(minute, getTimeZone()));

/** Returns the device's date as `YYYY-MM-DD`. The caller renders again at midnight. */
export function useToday() {
  const { getTimeZone } = useServices();
  return useClockValue((now) => getCachedDate(now, getTimeZone));
}
