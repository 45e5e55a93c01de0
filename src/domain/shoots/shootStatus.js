import { getCallTimestamp, getShootTimestamp, getWrapClockMinute } from './shootTimes';
import { compareStrings } from '../collections';
import { countDaysBetween, MS_PER_DAY, MS_PER_MINUTE } from '../dates';

// Between any two zones, 24 hours after call is at most this many dates after the shoot's date.
const MAX_ACTIVE_DAY_COUNT = 3;
const RECENT_WRAP_MINUTES = 60;

function isStillCheckedIn(shoot, { today, now }) {
  if (shoot.checkInAt === null) {
    return false;
  }
  if (countDaysBetween(shoot.date, today) > MAX_ACTIVE_DAY_COUNT) {
    return false;
  }
  return now < getCallTimestamp(shoot) + MS_PER_DAY;
}

/**
 * A future booking is scheduled even with a wrap time, which can only be an estimate.
 * @param {{ today: string, now: number }} clock The device's date and the current timestamp.
 * @returns {'scheduled' | 'shooting_today' | 'wrapped' | 'canceled'}
 */
export function getShootStatus(shoot, clock) {
  if (shoot.isCanceled) {
    return 'canceled';
  }
  if (shoot.date > clock.today) {
    return 'scheduled';
  }
  if (shoot.wrapTime !== null) {
    return 'wrapped';
  }
  return shoot.date === clock.today || isStillCheckedIn(shoot, clock)
    ? 'shooting_today'
    : 'wrapped';
}

/**
 * Returns 'estimated' before the shoot's wrap time, 'recent' for an hour after it, then 'final'.
 * It is null without a wrap time.
 */
export function getWrapPhase(shoot, now) {
  if (shoot.wrapTime === null) {
    return null;
  }
  const elapsedMinutes =
    (now - getShootTimestamp(shoot, getWrapClockMinute(shoot))) / MS_PER_MINUTE;
  if (elapsedMinutes < 0) {
    return 'estimated';
  }
  return elapsedMinutes < RECENT_WRAP_MINUTES ? 'recent' : 'final';
}

function isBeforeOvernightWrap(shoot, { today, now }) {
  return (
    shoot.wrapsNextDay &&
    countDaysBetween(shoot.date, today) === 1 &&
    getWrapPhase(shoot, now) === 'estimated'
  );
}

/** True for a shoot that Home shows: dated today, wrapped or not, or running past midnight. */
export function isTodayShoot(shoot, clock) {
  if (shoot.isCanceled) {
    return false;
  }
  return (
    shoot.date === clock.today ||
    getShootStatus(shoot, clock) === 'shooting_today' ||
    isBeforeOvernightWrap(shoot, clock)
  );
}

/** True for a shoot that is scheduled or shooting today. */
export function isUpcomingShoot(shoot, clock) {
  const status = getShootStatus(shoot, clock);
  return status === 'scheduled' || status === 'shooting_today';
}

export function isWrappedShoot(shoot, clock) {
  return getShootStatus(shoot, clock) === 'wrapped';
}

/** Ascending comparator by date, then call time. */
export function compareShoots(first, second) {
  return compareStrings(first.date, second.date) || compareStrings(first.callTime, second.callTime);
}
