// A time within a shoot has two measures, both counted from call. A clock minute is what the wall
// clock shows. An elapsed minute is real time. They differ after a daylight-saving transition.
// Every function that counts from call needs a `callTime`.
import {
  addClockMinutes,
  addDays,
  countClockMinutes,
  getClockTimeInZone,
  getDateInZone,
  getMinuteOfDay,
  getTimestamp,
  isKnownTimeZone,
  isNearOffsetChange,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
} from '../dates';

export const DEFAULT_MEAL_MINUTES = 30;

const TIME_FIELDS = [
  'date',
  'timeZone',
  'callTime',
  'isCallSecondOccurrence',
  'wrapTime',
  'isWrapSecondOccurrence',
  'wrapsNextDay',
  'isWrapPlanned',
  'mealBreaks',
  'travelMinutes',
  'changeOutMinutes',
];

/** Returns the shoot's zone, or the device's zone if this device does not know the synced one. */
function getKnownTimeZone({ timeZone }) {
  return isKnownTimeZone(timeZone) ? timeZone : 'system';
}

export function hasCallAndWrap({ callTime, wrapTime }) {
  return callTime !== null && wrapTime !== null;
}

/** Returns the timestamp at which the wall clock is `clockMinute` minutes past call. */
export function getShootTimestamp(shoot, clockMinute, isSecondOccurrence = false) {
  const { date, callTime } = shoot;
  const dayCount = Math.floor((getMinuteOfDay(callTime) + clockMinute) / MINUTES_PER_DAY);
  return getTimestamp(
    addDays(date, dayCount),
    addClockMinutes(callTime, clockMinute),
    getKnownTimeZone(shoot),
    isSecondOccurrence,
  );
}

export function getCallTimestamp(shoot) {
  return getShootTimestamp(shoot, 0, shoot.isCallSecondOccurrence);
}

/** Returns the clock minute of `clockTime` on the day `dayCount` days after the shoot's date. */
export function getClockMinute({ callTime }, clockTime, dayCount) {
  return dayCount * MINUTES_PER_DAY + getMinuteOfDay(clockTime) - getMinuteOfDay(callTime);
}

export function getWrapClockMinute(shoot) {
  return getClockMinute(shoot, shoot.wrapTime, shoot.wrapsNextDay ? 1 : 0);
}

export function getWrapTimestamp(shoot) {
  return getShootTimestamp(shoot, getWrapClockMinute(shoot), shoot.isWrapSecondOccurrence);
}

/** Returns the elapsed minute that contains `timestamp`, which is negative before call. */
export function getElapsedMinute(shoot, timestamp) {
  return Math.floor((timestamp - getCallTimestamp(shoot)) / MS_PER_MINUTE);
}

/** Returns `timestamp` as `{ date, clockTime, isSecondOccurrence }` in the shoot's zone. */
export function getLocalTime(shoot, timestamp) {
  const timeZone = getKnownTimeZone(shoot);
  const date = getDateInZone(timestamp, timeZone);
  const clockTime = getClockTimeInZone(timestamp, timeZone);
  const isSecondOccurrence = timestamp - getTimestamp(date, clockTime, timeZone) >= MS_PER_MINUTE;
  return { date, clockTime, isSecondOccurrence };
}

/** Returns true if the shoot's date has not started in its time zone at `timestamp`. */
export function isFutureShoot(shoot, timestamp) {
  return shoot.date > getLocalTime(shoot, timestamp).date;
}

/** Returns the `getLocalTime` of an elapsed minute. */
export function getLocalTimeAtMinute(shoot, elapsedMinute) {
  return getLocalTime(shoot, getCallTimestamp(shoot) + elapsedMinute * MS_PER_MINUTE);
}

/** Returns true if `clockTime` occurs twice within 24 hours of call, as daylight saving ends. */
export function isRepeatedTime(shoot, clockTime) {
  if (!isNearOffsetChange(shoot.date, shoot.timeZone)) {
    return false;
  }
  const isRepeated = (minute) =>
    getShootTimestamp(shoot, minute) !== getShootTimestamp(shoot, minute, true);
  const clockMinute = countClockMinutes(shoot.callTime, clockTime);
  return isRepeated(clockMinute) || (isRepeated(0) && isRepeated(clockMinute - MINUTES_PER_DAY));
}

function createElapsedMinuteConverter(shoot) {
  // Without an offset change the two measures are equal, which avoids slow zone lookups.
  if (!isNearOffsetChange(shoot.date, shoot.timeZone)) {
    return (clockMinute) => clockMinute;
  }
  const callTimestamp = getCallTimestamp(shoot);
  return (clockMinute, isSecondOccurrence) =>
    (getShootTimestamp(shoot, clockMinute, isSecondOccurrence) - callTimestamp) / MS_PER_MINUTE;
}

/** Returns the elapsed minutes of the first `start` from call, and of the first `end` after it. */
function resolveMeal(mealBreak, callTime, toElapsedMinute) {
  function resolveTime(clockMinute, isSecondOccurrence, previousMinute) {
    // When clocks go back, an earlier clock time can be on the same night: 01:50, then 01:20.
    const isSameNight =
      isSecondOccurrence && toElapsedMinute(clockMinute - MINUTES_PER_DAY, true) > previousMinute;
    const resolvedMinute = isSameNight ? clockMinute - MINUTES_PER_DAY : clockMinute;
    return {
      clockMinute: resolvedMinute,
      elapsedMinute: toElapsedMinute(resolvedMinute, isSecondOccurrence),
    };
  }

  const { start, isStartSecondOccurrence, end, isEndSecondOccurrence } = mealBreak;
  const startTime = resolveTime(countClockMinutes(callTime, start), isStartSecondOccurrence, 0);
  const startMinute = startTime.elapsedMinute;
  if (end === null) {
    return { startMinute, endMinute: null };
  }
  const endClockMinute = startTime.clockMinute + (countClockMinutes(start, end) || MINUTES_PER_DAY);
  const endTime = resolveTime(endClockMinute, isEndSecondOccurrence, startMinute);
  return { startMinute, endMinute: endTime.elapsedMinute };
}

/**
 * Resolves the times of a shoot, planned ones included, to elapsed minutes. It accepts times that
 * fail `validateShootTimes`.
 * - `wrapMinute`: null without a wrap
 * - `maxMinute`: the call time on the next day, which is the latest possible wrap
 * - `meals`: `{ mealBreak, index, startMinute, endMinute }` in chronological order. A meal without
 *   an end lasts `DEFAULT_MEAL_MINUTES`, up to the next meal or wrap.
 * - `toElapsedMinute`: converts a clock minute
 */
export function resolveShootTimes(shoot) {
  const toElapsedMinute = createElapsedMinuteConverter(shoot);
  const wrapMinute =
    shoot.wrapTime === null
      ? null
      : toElapsedMinute(getWrapClockMinute(shoot), shoot.isWrapSecondOccurrence);
  const sortedMeals = shoot.mealBreaks
    .map((mealBreak, index) => ({
      mealBreak,
      index,
      ...resolveMeal(mealBreak, shoot.callTime, toElapsedMinute),
    }))
    .sort((first, second) => first.startMinute - second.startMinute);
  const meals = sortedMeals.map((meal, sortedIndex) => {
    const nextMinute = sortedMeals[sortedIndex + 1]?.startMinute ?? wrapMinute ?? Infinity;
    const defaultEndMinute = Math.min(meal.startMinute + DEFAULT_MEAL_MINUTES, nextMinute);
    return { ...meal, endMinute: meal.endMinute ?? defaultEndMinute };
  });
  return { wrapMinute, maxMinute: toElapsedMinute(MINUTES_PER_DAY), meals, toElapsedMinute };
}

/** Returns the `checkInAt` for an edited check-in time: its occurrence nearest to call. */
export function getCheckInInstant(shoot, clockTime) {
  const callTime = shoot.callTime ?? clockTime;
  const minutesAfterCall = countClockMinutes(callTime, clockTime);
  const minutesBeforeCall = countClockMinutes(clockTime, callTime);
  const clockMinute = minutesBeforeCall < minutesAfterCall ? -minutesBeforeCall : minutesAfterCall;
  return new Date(getShootTimestamp({ ...shoot, callTime }, clockMinute)).toISOString();
}

/** Returns the shoot's check-in as `HH:mm` in its own zone, or null. */
export function getCheckInTime(shoot) {
  const { checkInAt } = shoot;
  return checkInAt && getClockTimeInZone(Date.parse(checkInAt), getKnownTimeZone(shoot));
}

/** Returns the fields of `shoot` that a times form edits. */
export function pickShootTimes(shoot) {
  return Object.fromEntries(TIME_FIELDS.map((field) => [field, shoot[field]]));
}
