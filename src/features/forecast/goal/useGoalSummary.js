import { getMonth } from '../../../domain/dates';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { selectGoalSummary } from '../forecastSelectors';

/** Returns the current month's earnings against its goal. */
export function useGoalSummary() {
  const month = getMonth(useToday());
  return useStore((state) => selectGoalSummary(state, month));
}
