import { createElapsedMinuteConverter, getWrapClockMinute, listMealIntervals } from './shootTimes';
import { MINUTES_PER_DAY } from '../dates';
import { MAX_AMOUNT_CENTS, MAX_MEAL_COUNT } from '../limits';
import { getDayRateCents } from '../pay/dayRate';
import { countIntervalMinutes } from '../pay/intervals';

const MAX_USUAL_MEAL_MINUTES = 90;
const MIN_SHOOT_DATE = '2000-01-01';
const MAX_SHOOT_DATE = '2099-12-31';

function findWrapErrors(wrapMinute) {
  if (wrapMinute === null) {
    return [];
  }
  if (wrapMinute <= 0) {
    return [{ path: ['wrapTime'], code: 'wrap_not_after_call' }];
  }
  if (wrapMinute > MINUTES_PER_DAY) {
    return [{ path: ['wrapTime'], code: 'wrap_over_24_hours' }];
  }
  return [];
}

/** An open meal may precede planned meals, but not another open one. */
function isOverlapping(earlierMeal, meal) {
  if (earlierMeal.endMinute !== null) {
    return earlierMeal.endMinute > meal.startMinute;
  }
  return meal.endMinute === null || meal.startMinute === earlierMeal.startMinute;
}

/** An end before the start resolves to the next day, more than 24 hours after call. */
function isReversed({ mealBreak, startMinute, endMinute }) {
  if (endMinute === null) {
    return false;
  }
  if (mealBreak.end === mealBreak.start) {
    return true;
  }
  return endMinute > MINUTES_PER_DAY && endMinute - startMinute > MINUTES_PER_DAY / 2;
}

function findMealErrors(meal, earlierMeals, wrapMinute) {
  const buildErrors = (field, code) => [{ path: ['mealBreaks', meal.index, field], code }];
  const lastMinute = wrapMinute ?? MINUTES_PER_DAY;
  const isOpen = meal.endMinute === null;
  if (meal.startMinute >= lastMinute) {
    return buildErrors('start', 'meal_outside_shoot');
  }
  if (isOpen && wrapMinute !== null) {
    return buildErrors('end', 'meal_end_required');
  }
  if (isReversed(meal)) {
    return buildErrors('end', 'meal_end_not_after_start');
  }
  if (!isOpen && meal.endMinute > lastMinute) {
    return buildErrors('end', 'meal_outside_shoot');
  }
  const hasOverlap = earlierMeals.some((earlierMeal) => isOverlapping(earlierMeal, meal));
  return hasOverlap ? buildErrors('start', 'meals_overlap') : [];
}

function findOrderErrors(wrapMinute, meals) {
  const wrapErrors = findWrapErrors(wrapMinute);
  // An invalid wrap would put every meal outside the shoot, which is not the cause.
  const validWrapMinute = wrapErrors.length === 0 ? wrapMinute : null;
  return [
    ...wrapErrors,
    ...meals.flatMap((meal, order) => findMealErrors(meal, meals.slice(0, order), validWrapMinute)),
  ];
}

/** A skipped clock time moves forward an hour, which can put it at or after the following time. */
function findSkippedTimeErrors(shoot, wrapMinute, meals) {
  const toElapsedMinute = createElapsedMinuteConverter(shoot);
  const times = [
    { path: ['callTime'], minute: 0 },
    ...meals.flatMap(({ index, startMinute, endMinute }) => [
      { path: ['mealBreaks', index, 'start'], minute: startMinute },
      { path: ['mealBreaks', index, 'end'], minute: endMinute },
    ]),
    { path: ['wrapTime'], minute: wrapMinute },
  ].filter(({ minute }) => minute !== null);
  return times
    .filter(({ minute }, order) => {
      const nextMinute = times[order + 1]?.minute ?? minute;
      return nextMinute > minute && toElapsedMinute(nextMinute) <= toElapsedMinute(minute);
    })
    .map(({ path }) => ({ path, code: 'time_skipped_by_clock_change' }));
}

/**
 * Checks `date`, `timeZone`, `callTime`, `wrapTime`, `wrapsNextDay` and `mealBreaks` together.
 * @returns {{ path: (string | number)[], code: string }[]} Empty when valid. The codes are
 *   date_out_of_range, too_many_meals, wrap_not_after_call, wrap_over_24_hours, meal_outside_shoot,
 *   meal_end_required, meal_end_not_after_start, meals_overlap and time_skipped_by_clock_change.
 */
export function validateShootTimes(shoot) {
  if (shoot.date < MIN_SHOOT_DATE || shoot.date > MAX_SHOOT_DATE) {
    return [{ path: ['date'], code: 'date_out_of_range' }];
  }
  if (shoot.mealBreaks.length > MAX_MEAL_COUNT) {
    return [{ path: ['mealBreaks'], code: 'too_many_meals' }];
  }
  const wrapMinute = shoot.wrapTime === null ? null : getWrapClockMinute(shoot);
  const meals = listMealIntervals(shoot);
  const orderErrors = findOrderErrors(wrapMinute, meals);
  return orderErrors.length > 0 ? orderErrors : findSkippedTimeErrors(shoot, wrapMinute, meals);
}

/** Returns 'rate_not_positive', 'rate_too_large' (a day rate above the amount limit) or null. */
export function validateRate({ rateCents, rateUnit }) {
  if (rateCents <= 0) {
    return 'rate_not_positive';
  }
  return getDayRateCents({ rateCents, rateUnit }) > MAX_AMOUNT_CENTS ? 'rate_too_large' : null;
}

/** Returns the length of the longest meal if it is unusually long, and otherwise null. */
export function findLongMealMinutes(shoot) {
  const longestMinutes = Math.max(0, ...listMealIntervals(shoot).map(countIntervalMinutes));
  return longestMinutes > MAX_USUAL_MEAL_MINUTES ? longestMinutes : null;
}
