import { hasActualWrap } from './plannedTimes';
import { getLocalTimeAtMinute, getWrapClockMinute, resolveShootTimes } from './shootTimes';
import { isKnownTimeZone, MINUTES_PER_DAY } from '../dates';
import { MAX_MEAL_COUNT, MAX_SHOOT_DATE, MIN_DATE } from '../limits';
import { countIntervalMinutes } from './intervals';

const LONG_MEAL_THRESHOLD_MINUTES = 90;

function findWrapErrors(shoot, wrapMinute, maxMinute) {
  if (wrapMinute === null) {
    return [];
  }
  if (wrapMinute <= 0) {
    return [{ path: ['wrapTime'], code: 'wrap_not_after_call' }];
  }
  // Both measures must exceed the limit, since a time that daylight saving skips moves forward.
  if (wrapMinute > maxMinute && getWrapClockMinute(shoot) > MINUTES_PER_DAY) {
    return [{ path: ['wrapTime'], code: 'wrap_over_24_hours' }];
  }
  return [];
}

function isOpenMeal({ mealBreak }) {
  return mealBreak.end === null;
}

/** An open meal may precede planned meals, but not another open one. */
function isOverlapping(earlierMeal, meal) {
  if (isOpenMeal(earlierMeal)) {
    return isOpenMeal(meal) || meal.startMinute === earlierMeal.startMinute;
  }
  return earlierMeal.endMinute > meal.startMinute;
}

/** Returns true if the meal's end precedes its start. Such an end resolves to the next day. */
function isReversed(meal, maxMinute) {
  const mealMinutes = countIntervalMinutes(meal);
  const isOnNextDay = meal.endMinute > maxMinute || meal.mealBreak.end === meal.mealBreak.start;
  return mealMinutes <= 0 || (isOnNextDay && mealMinutes > MINUTES_PER_DAY / 2);
}

function findMealErrors(meal, earlierMeals, { lastMinute, maxMinute, isWrapped }) {
  const buildErrors = (field, code) => [{ path: ['mealBreaks', meal.index, field], code }];
  const isOpen = isOpenMeal(meal);
  if (meal.startMinute < 0 || meal.startMinute >= lastMinute) {
    return buildErrors('start', 'meal_outside_shoot');
  }
  if (isOpen && isWrapped) {
    return buildErrors('end', 'meal_end_required');
  }
  if (!isOpen && isReversed(meal, maxMinute)) {
    return buildErrors('end', 'meal_end_not_after_start');
  }
  if (!isOpen && meal.endMinute > lastMinute) {
    return buildErrors('end', 'meal_outside_shoot');
  }
  const hasOverlap = earlierMeals.some((earlierMeal) => isOverlapping(earlierMeal, meal));
  return hasOverlap ? buildErrors('start', 'meals_overlap') : [];
}

function findSequenceErrors(shoot, { wrapMinute, maxMinute, meals }) {
  const wrapErrors = findWrapErrors(shoot, wrapMinute, maxMinute);
  // Ignores an invalid wrap as a bound, so that it does not cause an error on every meal.
  const hasValidWrap = wrapMinute !== null && wrapErrors.length === 0;
  const bounds = {
    lastMinute: hasValidWrap ? wrapMinute : maxMinute,
    maxMinute,
    isWrapped: hasValidWrap && hasActualWrap(shoot),
  };
  return [
    ...wrapErrors,
    ...meals.flatMap((meal, sortedIndex) =>
      findMealErrors(meal, meals.slice(0, sortedIndex), bounds),
    ),
  ];
}

function findSkippedTimeErrors(shoot, { wrapMinute, meals }) {
  const times = [
    { path: ['callTime'], clockTime: shoot.callTime, minute: 0 },
    ...meals.flatMap(({ mealBreak, index, startMinute, endMinute }) => [
      { path: ['mealBreaks', index, 'start'], clockTime: mealBreak.start, minute: startMinute },
      { path: ['mealBreaks', index, 'end'], clockTime: mealBreak.end, minute: endMinute },
    ]),
    { path: ['wrapTime'], clockTime: shoot.wrapTime, minute: wrapMinute },
  ];
  return times
    .filter(({ clockTime }) => clockTime !== null)
    .filter(({ clockTime, minute }) => getLocalTimeAtMinute(shoot, minute).clockTime !== clockTime)
    .map(({ path }) => ({ path, code: 'time_skipped_by_clock_change' }));
}

/**
 * Checks the fields of `pickShootTimes` together. It never throws.
 * @returns {{ path: (string | number)[], code: string }[]} Empty when valid. The codes are
 *   date_out_of_range, unknown_time_zone, too_many_meals, call_required, wrap_not_after_call,
 *   wrap_over_24_hours, meal_outside_shoot, meal_end_required, meal_end_not_after_start,
 *   meals_overlap and time_skipped_by_clock_change.
 */
export function validateShootTimes(shoot) {
  if (shoot.date < MIN_DATE || shoot.date > MAX_SHOOT_DATE) {
    return [{ path: ['date'], code: 'date_out_of_range' }];
  }
  if (!isKnownTimeZone(shoot.timeZone)) {
    return [{ path: ['timeZone'], code: 'unknown_time_zone' }];
  }
  if (shoot.mealBreaks.length > MAX_MEAL_COUNT) {
    return [{ path: ['mealBreaks'], code: 'too_many_meals' }];
  }
  if (shoot.callTime === null) {
    const hasLaterTimes = shoot.wrapTime !== null || shoot.mealBreaks.length > 0;
    return hasLaterTimes ? [{ path: ['callTime'], code: 'call_required' }] : [];
  }
  const times = resolveShootTimes(shoot);
  const sequenceErrors = findSequenceErrors(shoot, times);
  if (sequenceErrors.length === 0) {
    return [];
  }
  // A skipped clock time moves forward an hour, which can put it after the following time.
  const skippedTimeErrors = findSkippedTimeErrors(shoot, times);
  return skippedTimeErrors.length > 0 ? skippedTimeErrors : sequenceErrors;
}

/** Returns the length of the longest meal if it exceeds 90 minutes, and otherwise null. */
export function findLongMealMinutes(shoot) {
  const meals = shoot.callTime === null ? [] : resolveShootTimes(shoot).meals;
  const longestMinutes = Math.max(0, ...meals.map(countIntervalMinutes));
  return longestMinutes > LONG_MEAL_THRESHOLD_MINUTES ? longestMinutes : null;
}
