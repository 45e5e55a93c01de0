// Relates a day to the preceding days of its production. `context` is the ReviewContext.
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
} from '../dates';
import { isBookedShoot } from '../pay/cancellation';
import { hasActualWrap } from '../times/plannedTimes';
import {
  getCallTimestamp,
  getClockMinute,
  getWrapClockMinute,
  getWrapTimestamp,
  hasCallAndWrap,
} from '../times/shootTimes';
import { validateShootTimes } from '../times/timeValidation';

export const MIN_REST_HOURS = 12;

const CONSECUTIVE_WORK_TYPES = ['shoot', 'travel'];
// By the count of consecutive days modulo 7, because the eighth day starts a new week.
const CONSECUTIVE_DAY_TYPES = { 6: 'sixth_day', 0: 'seventh_day' };
// Bounds the search for each day. It is not a sixth or seventh day, so a longer run suggests none.
const MAX_CONSECUTIVE_DAY_COUNT = 8 * DAYS_PER_WEEK + 1;

/** Returns the shoots on `date` of the production of `shoot`, canceled ones and holds included. */
export function listProductionShoots({ productionId }, date, { daysByDate }) {
  return (daysByDate.get(date) ?? [])
    .map(({ shoot }) => shoot)
    .filter((shoot) => shoot.productionId === productionId);
}

export function isConsecutiveWork(shoot) {
  return CONSECUTIVE_WORK_TYPES.includes(shoot.workType) && isBookedShoot(shoot);
}

/** Returns true if the production of `shoot` has a shoot or travel day `dayOffset` days before it. */
export function hasEarlierWork(shoot, dayOffset, context) {
  const date = addDays(shoot.date, -dayOffset);
  return listProductionShoots(shoot, date, context).some(isConsecutiveWork);
}

/** Counts `shoot` and the work days directly before it. */
export function countConsecutiveDays(shoot, context) {
  let dayCount = 1;
  while (dayCount < MAX_CONSECUTIVE_DAY_COUNT && hasEarlierWork(shoot, dayCount, context)) {
    dayCount += 1;
  }
  return dayCount;
}

export function getConsecutiveDayType(dayCount) {
  return CONSECUTIVE_DAY_TYPES[dayCount % DAYS_PER_WEEK] ?? 'regular';
}

/** Returns the production's last shoot that ended on the day before `shoot` or later, or null. */
function findPreviousShoot(shoot, context) {
  const listShoots = (dayOffset) =>
    listProductionShoots(shoot, addDays(shoot.date, -dayOffset), context).filter(
      (other) => other.workType === 'shoot' && isBookedShoot(other),
    );
  return listShoots(1).at(-1) ?? listShoots(2).findLast((other) => other.wrapsNextDay) ?? null;
}

function hasKnownWrap(shoot) {
  return hasCallAndWrap(shoot) && hasActualWrap(shoot) && validateShootTimes(shoot).length === 0;
}

/**
 * Returns the rest before the call of `shoot`, or null if no shoot directly precedes it.
 * `restMinutes` is null if a time is missing, planned or contradictory.
 * @returns {?{ previousDate: string, restMinutes: ?number }}
 */
export function findRest(shoot, context) {
  const previousShoot = findPreviousShoot(shoot, context);
  if (!previousShoot) {
    return null;
  }
  const previousDate = previousShoot.date;
  if (shoot.callTime === null || !hasKnownWrap(previousShoot)) {
    return { previousDate, restMinutes: null };
  }
  const restMinutes = (getCallTimestamp(shoot) - getWrapTimestamp(previousShoot)) / MS_PER_MINUTE;
  return { previousDate, restMinutes: restMinutes < 0 ? null : restMinutes };
}

export function isShortRest(restMinutes) {
  return restMinutes !== null && restMinutes < MIN_REST_HOURS * MINUTES_PER_HOUR;
}

/** Tests clock times only, which is much faster than `findRest`. It allows for daylight saving. */
export function mayHaveShortRest(shoot, context) {
  const previousShoot = findPreviousShoot(shoot, context);
  if (!previousShoot || !hasCallAndWrap(previousShoot) || shoot.callTime === null) {
    return false;
  }
  const dayCount = countDaysBetween(previousShoot.date, shoot.date);
  const clockMinutes =
    getClockMinute(previousShoot, shoot.callTime, dayCount) - getWrapClockMinute(previousShoot);
  return previousShoot.timeZone !== shoot.timeZone || isShortRest(clockMinutes - MINUTES_PER_HOUR);
}
