// `clock` is `{ today, now }`: the device's date and the current timestamp.
import { lruMemoize, weakMapMemoize } from 'reselect';

import { addDays, MINUTES_PER_DAY, MS_PER_MINUTE } from '../dates';
import { isPayableShoot } from '../pay/cancellation';
import { requiresTimes } from '../pay/contracts';
import { hasActualWrap, hasPlannedTimes } from '../times/plannedTimes';
import {
  getCallTimestamp,
  getShootTimestamp,
  getWrapTimestamp,
  hasCallAndWrap,
} from '../times/shootTimes';
import { validateShootTimes } from '../times/timeValidation';

// The largest difference between a running shoot's date and the device's date, in any two zones.
const MAX_ACTIVE_DAY_COUNT = 3;
const CHECK_IN_LEAD_MS = 180 * MS_PER_MINUTE;
const RECENT_WRAP_MS = 60 * MS_PER_MINUTE;

/** Returns the first and last date of a shoot that can be running `today`. */
export const getActiveDateRange = lruMemoize((today) => ({
  firstDate: addDays(today, -MAX_ACTIVE_DAY_COUNT),
  lastDate: addDays(today, MAX_ACTIVE_DAY_COUNT),
}));

// Memoized because the zone lookups would otherwise repeat for every row each minute.
const getRunningRange = weakMapMemoize((shoot) => ({
  startTimestamp: getCallTimestamp(shoot),
  endTimestamp: getShootTimestamp(shoot, MINUTES_PER_DAY),
}));

/** Returns true if the shoot has a call in the active date range, so its status depends on `now`. */
function hasCallNearToday({ date, callTime, workType }, { today }) {
  const { firstDate, lastDate } = getActiveDateRange(today);
  return date >= firstDate && date <= lastDate && callTime !== null && workType !== 'idle';
}

/** Returns true from the call, or from the end of the shoot's date, until 24 hours after call. */
function isInRunningRange(shoot, clock) {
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
  if (shoot.date === clock.today || isInRunningRange(shoot, clock)) {
    return hasActualWrap(shoot) ? 'wrapped' : 'shooting_today';
  }
  return shoot.date > clock.today ? 'scheduled' : 'wrapped';
}

/** Returns true if the status is 'scheduled' or 'shooting_today', which excludes holds. */
export function isUpcomingShoot(shoot, clock) {
  const status = getShootStatus(shoot, clock);
  return status === 'scheduled' || status === 'shooting_today';
}

/** Returns true if the shoot's pay is earned: it is wrapped, or canceled with pay and not future. */
export function isWorkedShoot(shoot, clock) {
  if (shoot.isCanceled) {
    return isPayableShoot(shoot) && shoot.date <= clock.today;
  }
  return getShootStatus(shoot, clock) === 'wrapped';
}

/** Returns true for a past shoot whose pay depends on times that are missing or only planned. */
export function needsTimes(shoot, clock) {
  const isIncomplete = !hasCallAndWrap(shoot) || hasPlannedTimes(shoot);
  return isIncomplete && requiresTimes(shoot) && getShootStatus(shoot, clock) === 'wrapped';
}

/**
 * Returns true if the shoot accepts clock transitions at `clock.now`: while it is shooting, and on
 * the previous date from 3 hours before its call.
 */
export function hasOpenClock(shoot, clock) {
  const status = getShootStatus(shoot, clock);
  if (status === 'scheduled' && hasCallNearToday(shoot, clock)) {
    return clock.now >= getRunningRange(shoot).startTimestamp - CHECK_IN_LEAD_MS;
  }
  return status === 'shooting_today';
}

/** Returns true for a working day with valid times whose call is not set or after `clock.now`. */
export function isBeforeCall(shoot, clock) {
  if (shoot.workType === 'idle' || hasActualWrap(shoot) || validateShootTimes(shoot).length > 0) {
    return false;
  }
  return shoot.callTime === null || clock.now < getRunningRange(shoot).startTimestamp;
}

/** Returns true during the hour after an actual wrap. */
export function isRecentlyWrapped(shoot, clock) {
  return (
    hasActualWrap(shoot) &&
    hasCallNearToday(shoot, clock) &&
    getShootStatus(shoot, clock) === 'wrapped' &&
    clock.now < getWrapTimestamp(shoot) + RECENT_WRAP_MS
  );
}

/** Returns true for a wrapped shoot that is dated today, ended today, or ended within the last hour. */
export function isWrappedToday(shoot, clock) {
  if (!hasActualWrap(shoot) || getShootStatus(shoot, clock) !== 'wrapped') {
    return false;
  }
  const endsToday = shoot.wrapsNextDay && addDays(shoot.date, 1) === clock.today;
  return shoot.date === clock.today || endsToday || isRecentlyWrapped(shoot, clock);
}
