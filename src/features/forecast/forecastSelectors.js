import { buildForecast } from '../../domain/planning/forecast';
import {
  calculateGoalProgress,
  suggestTargetCents,
  sumEarnedCents,
} from '../../domain/planning/goals';
import { selectPayrollDelays, selectDays } from '../../store/selectors';
import { createSelector, selectArgument } from '../../store/selectors/createSelector';

/** `(state, today)`: see `buildForecast`. */
export const selectForecast = createSelector(
  [selectDays, selectArgument, selectPayrollDelays],
  buildForecast,
);

const selectEarnedCents = createSelector([selectDays, selectArgument], sumEarnedCents);

/** `(state, month)`. `progress` is null without a goal. */
export const selectGoalSummary = createSelector(
  [(state) => state.goals, selectEarnedCents, selectArgument],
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
