// `clock` is `{ today, now }`: the device's date and the current timestamp.
import { lruMemoize, weakMapMemoize } from 'reselect';

import { addDays, MINUTES_PER_DAY, MS_PER_MINUTE } from '../dates';
import { isPayableShoot } from '../pay/cancellation';
import { requiresTimes } from '../pay/contracts';
import { hasActualWrap, hasPlannedTimes } from '../times/plannedTimes';
import { getCallTimestamp, getShootTimestamp, getWrapTimestamp } from '../times/shootTimes';

// Between any two zones, a running shoot's date is at most this many dates from the device's.
const MAX_ACTIVE_DAY_COUNT = 3;
const EARLY_CHECK_IN_MS = 180 * MS_PER_MINUTE;
const RECENT_WRAP_MS = 60 * MS_PER_MINUTE;

/** Returns the first and last date of a shoot that can be running `today`. */
export const getActiveDateRange = lruMemoize((today) => ({
  firstDate: addDays(today, -MAX_ACTIVE_DAY_COUNT),
  lastDate: addDays(today, MAX_ACTIVE_DAY_COUNT),
}));

// Every selector and row asks again each minute.
const getRunningRange = weakMapMemoize((shoot) => ({
  startTimestamp: getCallTimestamp(shoot),
  endTimestamp: getShootTimestamp(shoot, MINUTES_PER_DAY),
}));

/** Only such a shoot needs a zone lookup to find its status. */
function hasCallNearToday({ date, callTime, workType }, { today }) {
  const { firstDate, lastDate } = getActiveDateRange(today);
  return date >= firstDate && date <= lastDate && callTime !== null && workType !== 'idle';
}

/** True until the call's clock time on the next day. In another zone, the call can be on any date. */
function isShootingPeriod(shoot, clock) {
  if (!hasCallNearToday(shoot, clock)) {
    return false;
  }
  const { startTimestamp, endTimestamp } = getRunningRange(shoot);
  return (shoot.date < clock.today || clock.now >= startTimestamp) && clock.now < endTimestamp;
}

/**
 * A day is shooting from midnight until its actual wrap. Without one, it ends with its date or 24
 * hours after call, whichever is later.
 * @returns {'scheduled' | 'on_hold' | 'shooting_today' | 'wrapped' | 'canceled'}
 */
export function getShootStatus(shoot, clock) {
  if (shoot.isCanceled) {
    return 'canceled';
  }
  if (shoot.isTentative) {
    return 'on_hold';
  }
  if (shoot.date === clock.today || isShootingPeriod(shoot, clock)) {
    return hasActualWrap(shoot) ? 'wrapped' : 'shooting_today';
  }
  return shoot.date > clock.today ? 'scheduled' : 'wrapped';
}

/** True for a booking that is scheduled or shooting today. A hold is neither. */
export function isUpcomingShoot(shoot, clock) {
  const status = getShootStatus(shoot, clock);
  return status === 'scheduled' || status === 'shooting_today';
}

/** True for a day that is earned and owed: wrapped, past, or canceled with pay from its date on. */
export function isWorkedShoot(shoot, clock) {
  if (shoot.isCanceled) {
    return isPayableShoot(shoot) && shoot.date <= clock.today;
  }
  return getShootStatus(shoot, clock) === 'wrapped';
}

/** True for a past day whose pay depends on times that are missing or only planned. */
export function needsTimes(shoot, clock) {
  const isIncomplete = shoot.callTime === null || shoot.wrapTime === null || hasPlannedTimes(shoot);
  return isIncomplete && requiresTimes(shoot) && getShootStatus(shoot, clock) === 'wrapped';
}

/** True while the pay clock takes taps: on the day, and shortly before a call after midnight. */
export function hasOpenClock(shoot, clock) {
  const status = getShootStatus(shoot, clock);
  if (status === 'scheduled' && hasCallNearToday(shoot, clock)) {
    return clock.now >= getRunningRange(shoot).startTimestamp - EARLY_CHECK_IN_MS;
  }
  return status === 'shooting_today';
}

/** True until an hour after an actual wrap. */
export function isRecentlyWrapped(shoot, clock) {
  return (
    hasActualWrap(shoot) &&
    hasCallNearToday(shoot, clock) &&
    getShootStatus(shoot, clock) === 'wrapped' &&
    clock.now < getWrapTimestamp(shoot) + RECENT_WRAP_MS
  );
}

/** True for a wrapped day that is dated today, ended today, or ended within the last hour. */
export function isWrappedToday(shoot, clock) {
  if (!hasActualWrap(shoot) || getShootStatus(shoot, clock) !== 'wrapped') {
    return false;
  }
  const endsToday = shoot.wrapsNextDay && addDays(shoot.date, 1) === clock.today;
  return shoot.date === clock.today || endsToday || isRecentlyWrapped(shoot, clock);
}

/** True for a shoot that has a pay clock card, open or wrapped. */
export function isTodayShoot(shoot, clock) {
  return hasOpenClock(shoot, clock) || isWrappedToday(shoot, clock);
}
