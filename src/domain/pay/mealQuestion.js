// A Wrap tap cannot tell a missed meal from a forgotten meal tap. `isMealUnanswered` keeps that
// question open, and the day earns no meal penalties until the actor answers it.
import { hasFixedPay } from './contracts';
import { MEAL_DEADLINE_MINUTES } from './mealPenalties';
import { countIntervalMinutes, invertIntervals } from '../times/intervals';
import { hasActualWrap } from '../times/plannedTimes';
import { resolveShootTimes } from '../times/shootTimes';

/** Returns the intervals of more than six hours without a meal, if times affect a wrapped shoot's pay. */
export function listMeallessIntervals(shoot) {
  if (shoot.callTime === null || !hasActualWrap(shoot) || hasFixedPay(shoot)) {
    return [];
  }
  const { meals, wrapMinute } = resolveShootTimes(shoot);
  return invertIntervals(meals, wrapMinute).filter(
    (interval) => countIntervalMinutes(interval) > MEAL_DEADLINE_MINUTES,
  );
}

export function hasOpenMealQuestion(shoot) {
  return Boolean(shoot.isMealUnanswered) && listMeallessIntervals(shoot).length > 0;
}

/**
 * Returns `shoot` with the question open if a mealless interval has no answer.
 * @param {number[]} [answeredMinutes] The `startMinute` of each interval that the actor answered.
 */
export function markMealQuestion(shoot, answeredMinutes = []) {
  const isMealUnanswered = listMeallessIntervals(shoot).some(
    ({ startMinute }) => !answeredMinutes.includes(startMinute),
  );
  return { ...shoot, isMealUnanswered };
}
