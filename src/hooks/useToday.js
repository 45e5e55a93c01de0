import { getClock, useClockValue } from './useClockValue';
import { useServices } from '../context/ServicesContext';

/** Returns the device's date as `YYYY-MM-DD`. The caller renders again at midnight. */
export function useToday() {
  const { getTimeZone } = useServices();
  return useClockValue(() => getClock(getTimeZone).today);
}
