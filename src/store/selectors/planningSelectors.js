import { selectUpcomingDays } from './clockSelectors';
import { createSelector, selectToday } from './createSelector';
import { selectDatedPayments } from './daySelectors';
import { selectWorkedOrPaidDays } from './earningsSelectors';
import { selectBookedChecks, selectExpectedChecks, selectLedger } from './paymentSelectors';
import { buildForecast } from '../../domain/planning/forecast';
import {
  calculateGoalProgress,
  suggestTargetCents,
  summarizeGoalMonth,
} from '../../domain/planning/goals';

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
