import { calculateProgressPct, PERCENT } from '../arithmetic';
import { compareStrings } from '../collections';
import { getMonth } from '../dates';
import { listWorkedShares, summarizeWorkedShares } from '../earnings/workedEarnings';
import { sumGrossCents } from '../pay/dayPay';

const NEAR_GOAL_PCT = 80;

/** Sums the month of `today`: `earnedCents` by date worked, and `bookedCents` of its booked days. */
export function summarizeGoalMonth(earnedDays, bookedDays, payments, ledger, today) {
  const month = getMonth(today);
  const isInMonth = (date) => getMonth(date) === month;
  const earned = summarizeWorkedShares(listWorkedShares(earnedDays, payments, ledger, isInMonth));
  return {
    month,
    earnedCents: earned.grossCents,
    isEarnedEstimated: earned.isGrossEstimated,
    hasDaylessIncome: earned.shares.some(({ day }) => day === null),
    bookedCents: sumGrossCents(bookedDays.filter(({ shoot }) => isInMonth(shoot.date))),
  };
}

function getMilestone(progressPct) {
  if (progressPct >= PERCENT) {
    return 'reached';
  }
  return progressPct >= NEAR_GOAL_PCT ? 'near' : null;
}

/**
 * Returns null for a target of 0, which means no goal. `progressPct` can exceed 100 and is rounded
 * down, so it never shows a milestone that has not been reached. `bookedPct` is what the bookings
 * would add to it, up to the target.
 * @returns {{ progressPct: number, bookedPct: number, remainingCents: number,
 *   milestone: 'near' | 'reached' | null } | null}
 */
export function calculateGoalProgress({ earnedCents, bookedCents, targetCents }) {
  if (targetCents === 0) {
    return null;
  }
  const progressPct = calculateProgressPct(earnedCents, targetCents);
  const projectedPct = calculateProgressPct(earnedCents + bookedCents, targetCents);
  return {
    progressPct,
    bookedPct: Math.max(0, Math.min(projectedPct, PERCENT) - progressPct),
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
