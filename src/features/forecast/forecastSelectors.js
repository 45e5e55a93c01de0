import { buildForecast } from '../../domain/planning/forecast';
import {
  calculateGoalProgress,
  suggestTargetCents,
  sumEarnedCents,
} from '../../domain/planning/goals';
import { selectPayrollDelays, selectShootRows } from '../../store/selectors';
import { createSelector } from '../../store/selectors/createSelector';

const selectToday = (_state, today) => today;
const selectMonth = (_state, month) => month;

/** `(state, today)`: see `buildForecast`. */
export const selectForecast = createSelector(
  [selectShootRows, selectToday, selectPayrollDelays],
  buildForecast,
);

const selectEarnedCents = createSelector([selectShootRows, selectMonth], sumEarnedCents);

/** `(state, month)`. `progress` is null without a goal. */
export const selectGoalSummary = createSelector(
  [(state) => state.goals, selectEarnedCents, selectMonth],
  (goals, earnedCents, month) => {
    const targetCents = goals[month]?.targetCents ?? 0;
    return {
      month,
      earnedCents,
      targetCents,
      progress: calculateGoalProgress(earnedCents, targetCents),
      suggestedTargetCents: suggestTargetCents(Object.values(goals), month),
    };
  },
);
