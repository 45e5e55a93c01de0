// Relates a day to the preceding days of its production. `context` is the ReviewContext.
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
} from '../dates';
import { isBookedShoot } from '../pay/cancellation';
import { getContractTerms, isUnionContract } from '../pay/contracts';
import { WORK_WEEK_DAYS } from '../pay/dayRate';
import { hasActualWrap } from '../times/plannedTimes';
import { listDaysOnDate } from '../times/shootOrder';
import {
  getCallTimestamp,
  getClockMinute,
  getWrapClockMinute,
  getWrapTimestamp,
  hasCallAndWrap,
} from '../times/shootTimes';
import { validateShootTimes } from '../times/timeValidation';

export const MIN_REST_HOURS = 12;

const WEEKLY_REST_HOURS = 56;
const DAYTIME_CALL_WEEKLY_REST_HOURS = 54;
const DAYTIME_CALL_TIME = '06:00';
// How many days before a call a week's last day can be and still leave less than the weekly rest.
const WEEKLY_REST_DAY_OFFSETS = [2, 3, 4];

const CONSECUTIVE_WORK_TYPES = ['shoot', 'travel'];
// By the count of consecutive days modulo 7, because the eighth day starts a new week.
const CONSECUTIVE_DAY_TYPES = { 6: 'sixth_day', 0: 'seventh_day' };
// Bounds the search for each day. It is not a sixth or seventh day, so a longer run suggests none.
const MAX_CONSECUTIVE_DAY_COUNT = 8 * DAYS_PER_WEEK + 1;

/** Returns the shoots on `date` of the production of `shoot`, canceled ones and holds included. */
export function listProductionShoots({ productionId }, date, { daysByProductionId }) {
  return listDaysOnDate(daysByProductionId.get(productionId), date).map(({ shoot }) => shoot);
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

/** Returns true if a union contract has no such `dayType`. A non-union deal may agree on any. */
export function lacksUnionDayType(contractType, dayType) {
  return (
    isUnionContract(contractType) && !getContractTerms(contractType).dayTypes.includes(dayType)
  );
}

export function getConsecutiveDayType(dayCount, contractType) {
  const dayType = CONSECUTIVE_DAY_TYPES[dayCount % DAYS_PER_WEEK] ?? 'regular';
  return lacksUnionDayType(contractType, dayType) ? 'regular' : dayType;
}

/** Returns the production's last shoot that ended on the day before `shoot` or later, or null. */
function findPreviousShoot(shoot, context) {
  const listShoots = (dayOffset) =>
    listProductionShoots(shoot, addDays(shoot.date, -dayOffset), context).filter(
      (other) => other.workType === 'shoot' && isBookedShoot(other),
    );
  return listShoots(1).at(-1) ?? listShoots(2).findLast((other) => other.wrapsNextDay) ?? null;
}

/** Returns the last day of five or more consecutive work days, if days off separate it from `shoot`. */
function findWeekEndShoot(shoot, context) {
  if (hasEarlierWork(shoot, 1, context)) {
    return null;
  }
  const dayOffset = WEEKLY_REST_DAY_OFFSETS.find((offset) =>
    hasEarlierWork(shoot, offset, context),
  );
  const lastShoot =
    dayOffset &&
    listProductionShoots(shoot, addDays(shoot.date, -dayOffset), context).findLast(
      isConsecutiveWork,
    );
  return lastShoot && countConsecutiveDays(lastShoot, context) >= WORK_WEEK_DAYS ? lastShoot : null;
}

/** Returns the shoot after which the rest before `shoot` starts, with `weeklyRestHours` after a week. */
function findRestStart(shoot, context) {
  const weekEndShoot = findWeekEndShoot(shoot, context);
  if (!weekEndShoot) {
    return { previousShoot: findPreviousShoot(shoot, context) };
  }
  const isDaytimeCall = shoot.callTime >= DAYTIME_CALL_TIME;
  const weeklyRestHours = isDaytimeCall ? DAYTIME_CALL_WEEKLY_REST_HOURS : WEEKLY_REST_HOURS;
  return { previousShoot: weekEndShoot, weeklyRestHours };
}

function hasKnownWrap(shoot) {
  return hasCallAndWrap(shoot) && hasActualWrap(shoot) && validateShootTimes(shoot).length === 0;
}

/**
 * Returns the rest before the call of `shoot`, or null if neither a shoot nor a work week precedes it.
 * `restMinutes` is null if a time is missing, planned or contradictory. After a week,
 * `weeklyRestHours` replaces MIN_REST_HOURS.
 * @returns {?{ previousDate: string, restMinutes: ?number, weeklyRestHours?: number }}
 */
export function findRest(shoot, context) {
  const { previousShoot, ...minimum } = findRestStart(shoot, context);
  if (!previousShoot) {
    return null;
  }
  const previousDate = previousShoot.date;
  if (shoot.callTime === null || !hasKnownWrap(previousShoot)) {
    return { previousDate, restMinutes: null, ...minimum };
  }
  const restMinutes = (getCallTimestamp(shoot) - getWrapTimestamp(previousShoot)) / MS_PER_MINUTE;
  return { previousDate, restMinutes: restMinutes < 0 ? null : restMinutes, ...minimum };
}

export function isShortRest({ restMinutes, weeklyRestHours }) {
  return (
    restMinutes !== null && restMinutes < (weeklyRestHours ?? MIN_REST_HOURS) * MINUTES_PER_HOUR
  );
}

/**
 * Returns false if the rest before `shoot` is certainly long enough. It compares clock times, with
 * an hour of margin for daylight saving, to avoid the slow time zone lookups of `findRest`.
 */
export function mayHaveShortRest(shoot, context) {
  const { previousShoot, weeklyRestHours } = findRestStart(shoot, context);
  if (!previousShoot || !hasCallAndWrap(previousShoot) || shoot.callTime === null) {
    return false;
  }
  const dayCount = countDaysBetween(previousShoot.date, shoot.date);
  const clockMinutes =
    getClockMinute(previousShoot, shoot.callTime, dayCount) - getWrapClockMinute(previousShoot);
  return (
    previousShoot.timeZone !== shoot.timeZone ||
    isShortRest({ restMinutes: clockMinutes - MINUTES_PER_HOUR, weeklyRestHours })
  );
}
