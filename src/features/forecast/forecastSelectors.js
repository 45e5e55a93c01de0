import { buildForecast } from '../../domain/planning/forecast';
import {
  calculateGoalProgress,
  suggestTargetCents,
  summarizeGoalMonth,
} from '../../domain/planning/goals';
import {
  selectBookedChecks,
  selectDatedPayments,
  selectExpectedChecks,
  selectLedger,
  selectUpcomingDays,
  selectWorkedOrPaidDays,
} from '../../store/selectors';
import { createSelector, selectToday } from '../../store/selectors/createSelector';

/** `(state, clock)`: see `buildForecast`. */
export const selectForecast = createSelector(
  [selectExpectedChecks, selectBookedChecks, selectToday],
  buildForecast,
);

const selectMonthAmounts = createSelector(
  [selectWorkedOrPaidDays, selectUpcomingDays, selectDatedPayments, selectLedger, selectToday],
  summarizeGoalMonth,
);

/** `(state, clock)`: the current month against its goal. `progress` is null without a goal. */
export const selectGoalSummary = createSelector(
  [(state) => state.goals, selectMonthAmounts],
  (goals, { month, earnedCents, isEarnedEstimated, bookedCents }) => {
    const amounts = { earnedCents, bookedCents, targetCents: goals[month]?.targetCents ?? 0 };
    return {
      month,
      ...amounts,
      isEarnedEstimated,
      progress: calculateGoalProgress(amounts),
      suggestedTargetCents: suggestTargetCents(Object.values(goals), month),
    };
  },
);
