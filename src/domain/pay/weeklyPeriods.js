import { groupBy } from '../collections';
import { countDaysBetween, DAYS_PER_WEEK } from '../dates';
import { isBookedShoot } from './cancellation';

function isWeeklyDay(shoot) {
  return shoot.rateUnit === 'weekly' && shoot.workType !== 'fitting' && isBookedShoot(shoot);
}

/**
 * Returns the periods of one production's `sortedShoots`: each holds the weekly days within 7
 * calendar days of its first.
 */
export function listWeeklyPeriods(sortedShoots) {
  const periods = [];
  for (const shoot of sortedShoots.filter(isWeeklyDay)) {
    const period = periods.at(-1);
    if (period && countDaysBetween(period[0].date, shoot.date) < DAYS_PER_WEEK) {
      period.push(shoot);
    } else {
      periods.push([shoot]);
    }
  }
  return periods;
}

/** Returns a Map from each weekly day's id to its period. `sortedShoots` must be in date order. */
export function groupWeeklyPeriods(sortedShoots) {
  const groups = groupBy(sortedShoots.filter(isWeeklyDay), (shoot) => shoot.productionId);
  const periods = [...groups.values()].flatMap(listWeeklyPeriods);
  return new Map(periods.flatMap((period) => period.map((shoot) => [shoot.id, period])));
}
