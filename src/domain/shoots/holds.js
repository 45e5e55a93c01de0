import { countDaysBetween, DAYS_PER_WEEK } from '../dates';

/**
 * @typedef {object} Hold One production's tentative Days, each at most a week after the previous.
 * @property {string} id The id of its first shoot.
 * @property {object} production
 * @property {object[]} days
 * @property {boolean} isPassed Whether its days are before today. A Hold never spans both periods.
 */

export function isOnHold({ isTentative, isCanceled }) {
  return isTentative && !isCanceled;
}

/** Releasing a hold cancels it and keeps `isTentative`, so that restoring it puts it back on hold. */
export function isReleasedHold({ isTentative, isCanceled }) {
  return isTentative && isCanceled;
}

/** Returns the Holds among `sortedDays`, by ascending first date. */
export function groupHolds(sortedDays, today) {
  const holds = [];
  for (const day of sortedDays.filter(({ shoot }) => isOnHold(shoot))) {
    const { shoot, production } = day;
    const isPassed = shoot.date < today;
    const latestHold = holds.findLast((hold) => hold.production.id === production.id);
    const isSameHold =
      latestHold?.isPassed === isPassed &&
      countDaysBetween(latestHold.days.at(-1).shoot.date, shoot.date) <= DAYS_PER_WEEK;
    if (isSameHold) {
      latestHold.days.push(day);
    } else {
      holds.push({ id: shoot.id, production, days: [day], isPassed });
    }
  }
  return holds;
}

/** Returns the first Hold that has not passed and starts within a week, or undefined. */
export function findDueHold(holds, today) {
  return holds.find(
    ({ days, isPassed }) =>
      !isPassed && countDaysBetween(today, days[0].shoot.date) < DAYS_PER_WEEK,
  );
}
