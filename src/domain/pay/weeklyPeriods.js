import { countDaysBetween, DAYS_PER_WEEK } from '../dates';

function isWeeklyDay({ rateUnit, workType, isCanceled, isTentative }) {
  return rateUnit === 'weekly' && workType !== 'fitting' && !isCanceled && !isTentative;
}

/**
 * Returns a Map from each weekly day's id to the shoots of its period: the production's weekly days
 * within 7 calendar days of the first. `sortedShoots` must be in date order.
 */
export function groupWeeklyPeriods(sortedShoots) {
  const periodsByShootId = new Map();
  const latestPeriods = new Map();
  for (const shoot of sortedShoots.filter(isWeeklyDay)) {
    const latestPeriod = latestPeriods.get(shoot.productionId);
    const isInPeriod =
      latestPeriod && countDaysBetween(latestPeriod[0].date, shoot.date) < DAYS_PER_WEEK;
    const period = isInPeriod ? latestPeriod : [];
    period.push(shoot);
    latestPeriods.set(shoot.productionId, period);
    periodsByShootId.set(shoot.id, period);
  }
  return periodsByShootId;
}
