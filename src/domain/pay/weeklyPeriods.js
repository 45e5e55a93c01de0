import { groupBy } from '../collections';
import { countDaysBetween, DAYS_PER_WEEK } from '../dates';
import { isBookedShoot } from './cancellation';
import { hasPeriodRate } from './periodUnits';

function isPeriodDay(shoot) {
  return hasPeriodRate(shoot) && shoot.workType !== 'fitting' && isBookedShoot(shoot);
}

/**
 * Returns the periods of one production's `sortedShoots`: each holds the days with the same
 * weekly or three-day unit within 7 calendar days of its first.
 */
export function listWeeklyPeriods(sortedShoots) {
  const periods = [];
  for (const shoot of sortedShoots.filter(isPeriodDay)) {
    const period = periods.findLast(([{ rateUnit }]) => rateUnit === shoot.rateUnit);
    if (period && countDaysBetween(period[0].date, shoot.date) < DAYS_PER_WEEK) {
      period.push(shoot);
    } else {
      periods.push([shoot]);
    }
  }
  return periods;
}

/** Returns a Map from each period day's id to its period. `sortedShoots` must be in date order. */
export function groupWeeklyPeriods(sortedShoots) {
  const groups = groupBy(sortedShoots.filter(isPeriodDay), (shoot) => shoot.productionId);
  const periods = [...groups.values()].flatMap(listWeeklyPeriods);
  return new Map(periods.flatMap((period) => period.map((shoot) => [shoot.id, period])));
}
