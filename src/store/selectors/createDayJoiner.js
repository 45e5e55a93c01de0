import { hasSameItems } from './createSelector';
import { groupWeeklyPeriods } from '../../domain/pay/weeklyPeriods';
import { compareDays, compareShoots, countDaysBefore } from '../../domain/times/shootOrder';

const NO_ITEMS = [];
const daysByShoot = new WeakMap();

/** Returns the previous Day of `day.shoot` if it has the same records, and otherwise `day`. */
function reuseUnchangedDay(day) {
  const previousDay = daysByShoot.get(day.shoot);
  const isUnchanged =
    previousDay?.production === day.production &&
    previousDay.paycheck === day.paycheck &&
    previousDay.hasFitting === day.hasFitting &&
    hasSameItems(previousDay.payments, day.payments) &&
    hasSameItems(previousDay.periodShoots, day.periodShoots);
  if (isUnchanged) {
    return previousDay;
  }
  daysByShoot.set(day.shoot, day);
  return day;
}

/**
 * Returns the items of both lists at each index where they differ. That includes every item that
 * only one list has. A save keeps the order of a table, so it is usually just those.
 */
function listDifferingItems(first, second) {
  return [
    ...first.filter((item, index) => item !== second[index]),
    ...second.filter((item, index) => item !== first[index]),
  ];
}

/**
 * Returns the function from a table of shoots to its sorted Days. A Day depends on no shoot of another
 * production, so each call joins only the productions whose shoots differ from the previous call's.
 */
export function createDayJoiner(productions, paychecks, paymentsByShootId, fittingShootIds) {
  let previousShoots = [];
  let days = [];

  function joinShoots(sortedShoots) {
    const periodsByShootId = groupWeeklyPeriods(sortedShoots);
    return sortedShoots
      .filter((shoot) => shoot.productionId in productions)
      .map((shoot) =>
        reuseUnchangedDay({
          shoot,
          production: productions[shoot.productionId],
          paycheck: paychecks[shoot.id] ?? null,
          payments: paymentsByShootId.get(shoot.id) ?? NO_ITEMS,
          hasFitting: fittingShootIds.has(shoot.id),
          periodShoots: periodsByShootId.get(shoot.id) ?? NO_ITEMS,
        }),
      );
  }

  return function joinDays(shootsById) {
    const shoots = Object.values(shootsById);
    const changedShoots = listDifferingItems(shoots, previousShoots);
    const productionIds = new Set(changedShoots.map((shoot) => shoot.productionId));
    const isAffected = (shoot) => productionIds.has(shoot.productionId);
    const affectedShoots = shoots.filter(isAffected).sort(compareShoots);

    // The Days before the first changed or affected shoot stay as they are.
    const startIndex = [...changedShoots, ...affectedShoots].reduce(
      (index, shoot) => Math.min(index, countDaysBefore(days, shoot.date)),
      days.length,
    );
    const keptDays = days.slice(startIndex).filter((day) => !isAffected(day.shoot));
    const joinedDays = joinShoots(affectedShoots);
    const laterDays =
      keptDays.length > 0 ? keptDays.concat(joinedDays).sort(compareDays) : joinedDays;
    days = days.slice(0, startIndex).concat(laterDays);
    previousShoots = shoots;
    return days;
  };
}
