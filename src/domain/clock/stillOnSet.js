import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../dates';
import { isBookedShoot } from '../pay/cancellation';
import { hasActualWrap } from '../times/plannedTimes';
import { getCallTimestamp, getWrapTimestamp } from '../times/shootTimes';

const MS_PER_HOUR = MINUTES_PER_HOUR * MS_PER_MINUTE;
const DELAY_AFTER_CALL_MS = 16 * MS_PER_HOUR;
const DELAY_AFTER_PLANNED_WRAP_MS = 4 * MS_PER_HOUR;
const DELAY_AFTER_ANSWER_MS = 4 * MS_PER_HOUR;

/** Returns the first call of a booked shoot after `timestamp` among `shoots`, or Infinity. */
export function findLaterCallTimestamp(shoot, shoots, timestamp = getCallTimestamp(shoot)) {
  const callTimestamps = shoots
    .filter((other) => other.callTime !== null && other.workType !== 'idle')
    .filter(isBookedShoot)
    .map(getCallTimestamp);
  return Math.min(...callTimestamps.filter((callTimestamp) => callTimestamp > timestamp));
}

/**
 * Returns when the clock asks "Still on set?": the earliest of 16 hours after call, 4 hours after a
 * planned wrap, and a later call among `shoots`. An answer postpones the first two until 4 hours
 * after it, and dismisses the calls before it. Infinity for a shoot with no call or an actual wrap.
 */
export function getStillOnSetTimestamp(shoot, shoots) {
  if (shoot.callTime === null || hasActualWrap(shoot)) {
    return Infinity;
  }
  const callTimestamp = getCallTimestamp(shoot);
  const answerTimestamp = shoot.stillOnSetAt ? Date.parse(shoot.stillOnSetAt) : -Infinity;
  const limitTimestamp = Math.min(
    callTimestamp + DELAY_AFTER_CALL_MS,
    shoot.wrapTime === null ? Infinity : getWrapTimestamp(shoot) + DELAY_AFTER_PLANNED_WRAP_MS,
  );
  return Math.min(
    Math.max(limitTimestamp, answerTimestamp + DELAY_AFTER_ANSWER_MS),
    findLaterCallTimestamp(shoot, shoots, Math.max(callTimestamp, answerTimestamp)),
  );
}
