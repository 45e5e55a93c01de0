import { useClockSelector } from '../../../hooks/useClockSelector';
import { selectGoalSummary } from '../forecastSelectors';

/** Returns the current month's earnings and bookings against its goal. */
export function useGoalSummary() {
  return useClockSelector(selectGoalSummary);
}
