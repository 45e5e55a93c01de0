import { getMonth } from '../../domain/dates';
import { buildForecast } from '../../domain/planning/forecast';
import {
  calculateGoalProgress,
  suggestTargetCents,
  sumEarnedCents,
  sumMonthGrossCents,
} from '../../domain/planning/goals';
import {
  selectBookedChecks,
  selectDatedPayments,
  selectExpectedChecks,
  selectLedger,
  selectUpcomingDays,
  selectWorkedDays,
} from '../../store/selectors';
import { createSelector } from '../../store/selectors/createSelector';

/** `(state, clock)`: see `buildForecast`. */
export const selectForecast = createSelector(
  [selectExpectedChecks, selectBookedChecks, (_state, { today }) => today],
  buildForecast,
);

function selectCurrentMonth(_state, { today }) {
  return getMonth(today);
}

const selectEarnedCents = createSelector(
  [selectWorkedDays, selectDatedPayments, selectLedger, selectCurrentMonth],
  sumEarnedCents,
);

const selectBookedCents = createSelector(
  [selectUpcomingDays, selectCurrentMonth],
  sumMonthGrossCents,
);

/** `(state, clock)`: the current month against its goal. `progress` is null without a goal. */
export const selectGoalSummary = createSelector(
  [(state) => state.goals, selectEarnedCents, selectBookedCents, selectCurrentMonth],
  (goals, earnedCents, bookedCents, month) => {
    const amounts = { earnedCents, bookedCents, targetCents: goals[month]?.targetCents ?? 0 };
    return {
      month,
      ...amounts,
      progress: calculateGoalProgress(amounts),
      suggestedTargetCents: suggestTargetCents(Object.values(goals), month),
    };
  },
);
