// A time within a shoot has two measures, both counted from call. A clock minute is what the wall
// clock shows. An elapsed minute is real time. They differ after a daylight-saving transition.
import {
  addClockMinutes,
  addDays,
  countClockMinutes,
  getClockTimeInZone,
  getMinuteOfDay,
  getTimestamp,
  isNearOffsetChange,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
} from '../dates';

export function getCallTimestamp({ date, callTime, timeZone }) {
  return getTimestamp(date, callTime, timeZone);
}

/** Returns the timestamp at which the wall clock is `clockMinute` minutes past call. */
export function getShootTimestamp({ date, callTime, timeZone }, clockMinute) {
  const dayCount = Math.floor((getMinuteOfDay(callTime) + clockMinute) / MINUTES_PER_DAY);
  return getTimestamp(addDays(date, dayCount), addClockMinutes(callTime, clockMinute), timeZone);
}

/** Returns the clock minute of `clockTime` on the day `dayCount` days after the shoot's date. */
export function getClockMinute({ callTime }, clockTime, dayCount) {
  return dayCount * MINUTES_PER_DAY + getMinuteOfDay(clockTime) - getMinuteOfDay(callTime);
}

export function getWrapClockMinute(shoot) {
  return getClockMinute(shoot, shoot.wrapTime, shoot.wrapsNextDay ? 1 : 0);
}

/** The end is the next occurrence after the start, so equal times are 24 hours apart. */
function countMealMinutes(start, end) {
  return countClockMinutes(start, end) || MINUTES_PER_DAY;
}

/**
 * Returns the meals in chronological order as `{ mealBreak, index, startMinute, endMinute }`, in
 * clock minutes. A time earlier than call is on the next day; an open meal's `endMinute` is null.
 */
export function listMealIntervals({ callTime, mealBreaks }) {
  return mealBreaks
    .map((mealBreak, index) => {
      const { start, end } = mealBreak;
      const startMinute = countClockMinutes(callTime, start);
      const endMinute = end === null ? null : startMinute + countMealMinutes(start, end);
      return { mealBreak, index, startMinute, endMinute };
    })
    .sort((first, second) => first.startMinute - second.startMinute);
}

/** Returns a function that converts a clock minute of `shoot` to an elapsed minute. */
export function createElapsedMinuteConverter(shoot) {
  // Zone lookups dominate a pay calculation, and all but a few days a year need no more of them.
  if (!isNearOffsetChange(shoot.date, shoot.timeZone)) {
    return (clockMinute) => clockMinute;
  }
  const callTimestamp = getCallTimestamp(shoot);
  return (clockMinute) => (getShootTimestamp(shoot, clockMinute) - callTimestamp) / MS_PER_MINUTE;
}

/** Returns the `checkInAt` for an edited check-in time: its occurrence nearest to call. */
export function getCheckInInstant(shoot, clockTime) {
  const minutesAfterCall = countClockMinutes(shoot.callTime, clockTime);
  const minutesBeforeCall = countClockMinutes(clockTime, shoot.callTime);
  const clockMinute = minutesBeforeCall < minutesAfterCall ? -minutesBeforeCall : minutesAfterCall;
  return new Date(getShootTimestamp(shoot, clockMinute)).toISOString();
}

/** Returns the shoot's check-in as `HH:mm` in its own zone, or null. */
export function getCheckInTime({ checkInAt, timeZone }) {
  return checkInAt && getClockTimeInZone(Date.parse(checkInAt), timeZone);
}

/** Returns the fields of `shoot` that `validateShootTimes` checks. */
export function pickShootTimes({ date, timeZone, callTime, wrapTime, wrapsNextDay, mealBreaks }) {
  return { date, timeZone, callTime, wrapTime, wrapsNextDay, mealBreaks };
}
