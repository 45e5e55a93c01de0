import { PERCENT } from '../arithmetic';
import { compareStrings } from '../collections';
import { getMonth } from '../dates';
import { hasEarnings, sumGrossCents } from '../payments/owedPay';

const NEAR_GOAL_PCT = 80;

/** Sums the gross of the shoots dated in `month`. */
export function sumEarnedCents(rows, month) {
  return sumGrossCents(
    rows.filter((row) => getMonth(row.shoot.date) === month && hasEarnings(row)),
  );
}

function getMilestone(progressPct) {
  if (progressPct >= PERCENT) {
    return 'reached';
  }
  return progressPct >= NEAR_GOAL_PCT ? 'near' : null;
}

/**
 * Returns null for a target of 0, which means no goal. `progressPct` can exceed 100 and is rounded
 * down, so it never shows a milestone that has not been reached.
 * @returns {{ progressPct: number, remainingCents: number, milestone: 'near' | 'reached' | null } | null}
 */
export function calculateGoalProgress(earnedCents, targetCents) {
  if (targetCents === 0) {
    return null;
  }
  const progressPct = Math.floor((earnedCents * PERCENT) / targetCents);
  return {
    progressPct,
    remainingCents: Math.max(0, targetCents - earnedCents),
    milestone: getMilestone(progressPct),
  };
}

/** Returns the latest earlier target to offer in a month with no Goal record, or null. */
export function suggestTargetCents(goals, month) {
  const [latestGoal] = goals
    .filter((goal) => goal.id <= month)
    .sort((first, second) => compareStrings(second.id, first.id));
  if (!latestGoal || latestGoal.id === month || latestGoal.targetCents === 0) {
    return null;
  }
  return latestGoal.targetCents;
}
