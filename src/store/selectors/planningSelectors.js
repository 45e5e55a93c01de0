import { selectBookedDays, selectMonthEarnedDays } from './clockSelectors';
import { createSelector, selectToday } from './createSelector';
import { selectDatedPayments } from './daySelectors';
import { selectExpectedChecks, selectLedger, selectProjectedChecks } from './paymentSelectors';
import { buildForecast } from '../../domain/planning/forecast';
import {
  calculateGoalProgress,
  suggestTargetCents,
  summarizeGoalMonth,
} from '../../domain/planning/goals';

/** `(state, clock)`: see `buildForecast`. */
export const selectForecast = createSelector(
  [selectProjectedChecks, selectExpectedChecks, selectToday],
  buildForecast,
);

const selectMonthAmounts = createSelector(
  [selectMonthEarnedDays, selectBookedDays, selectDatedPayments, selectLedger, selectToday],
  summarizeGoalMonth,
);

/** `(state, clock)`: the current month against its goal. `progress` is null without a goal. */
export const selectGoalSummary = createSelector(
  [(state) => state.goals, selectMonthAmounts],
  (goals, { month, earnedCents, isEarnedEstimated, hasDaylessIncome, bookedCents }) => {
    const amounts = { earnedCents, bookedCents, targetCents: goals[month]?.targetCents ?? 0 };
    return {
      month,
      ...amounts,
      isEarnedEstimated,
      hasDaylessIncome,
      progress: calculateGoalProgress(amounts),
      suggestedTargetCents: suggestTargetCents(Object.values(goals), month),
    };
  },
);
