import { getShootStatus } from '../../domain/shoots/shootStatus';
import { useClockValue } from '../../hooks/useClockValue';
import { useToday } from '../../hooks/useToday';

/** Returns the status of `shoot`. The caller renders when the status changes, not each minute. */
export function useShootStatus(shoot) {
  const today = useToday();
  return useClockValue((now) => getShootStatus(shoot, { today, now: now }));
}
