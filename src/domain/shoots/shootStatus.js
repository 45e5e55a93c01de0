import { getCallTimestamp } from './shootTimes';
import { compareStrings } from '../collections';
import { countDaysBetween, MS_PER_DAY } from '../dates';

// Between any two zones, 24 hours after call is at most this many dates after the shoot's date.
const MAX_ACTIVE_DAY_COUNT = 3;

function isStillCheckedIn(shoot, { today, now }) {
  if (shoot.checkInAt === null) return false;
  if (countDaysBetween(shoot.date, today) > MAX_ACTIVE_DAY_COUNT) return false;
  return now < getCallTimestamp(shoot) + MS_PER_DAY;
}

/**
 * A future booking is scheduled even with a wrap time, which can only be an estimate.
 * @param {{ today: string, now: number }} clock The device's date and the current timestamp.
 * @returns {'scheduled' | 'shooting_today' | 'wrapped' | 'canceled'}
 */
export function getShootStatus(shoot, clock) {
  if (shoot.isCanceled) return 'canceled';
  if (shoot.date > clock.today) return 'scheduled';
  if (shoot.wrapTime !== null) return 'wrapped';
  return shoot.date === clock.today || isStillCheckedIn(shoot, clock)
    ? 'shooting_today'
    : 'wrapped';
}

/** True for a shoot that Home shows: dated today, wrapped or not, or running past midnight. */
export function isTodayShoot(shoot, clock) {
  if (shoot.isCanceled) return false;
  return shoot.date === clock.today || getShootStatus(shoot, clock) === 'shooting_today';
}

/** True for a shoot that is scheduled or shooting today. */
export function isUpcomingShoot(shoot, clock) {
  const status = getShootStatus(shoot, clock);
  return status === 'scheduled' || status === 'shooting_today';
}

/** Ascending comparator by date, then call time. */
export function compareShoots(first, second) {
  return compareStrings(first.date, second.date) || compareStrings(first.callTime, second.callTime);
}
