// Every `minute` parameter is the elapsed minutes since call.
import { endMealBreak } from '../times/plannedTimes';
import { getLocalTimeAtMinute, resolveShootTimes } from '../times/shootTimes';

/**
 * Splits the meals of `resolveShootTimes` by what has happened at `minute`. `currentMeal` is the
 * actual meal in progress, or null. `pendingMeals` are the planned meals, even if their time has
 * passed, and the actual meals after `currentMeal` or `minute`.
 */
export function partitionMeals(shoot, minute) {
  const { meals } = resolveShootTimes(shoot);
  const startedMeals = meals.filter(
    ({ mealBreak, startMinute }) => !mealBreak.isPlanned && startMinute <= minute,
  );
  const currentIndex = startedMeals.findIndex(
    ({ mealBreak, endMinute }) => mealBreak.end === null || endMinute > minute,
  );
  const currentMeal = startedMeals[currentIndex] ?? null;
  const pastMeals = currentMeal ? startedMeals.slice(0, currentIndex) : startedMeals;
  const pendingMeals = meals.filter((meal) => meal !== currentMeal && !pastMeals.includes(meal));
  return { pastMeals, currentMeal, pendingMeals };
}

/** Returns the past meal breaks, plus the current one ended at `minute` if its length is not 0. */
export function closeMealBreaks(shoot, minute) {
  const { pastMeals, currentMeal } = partitionMeals(shoot, minute);
  const mealBreaks = pastMeals.map((meal) => meal.mealBreak);
  if (currentMeal === null || currentMeal.startMinute === minute) {
    return mealBreaks;
  }
  return [...mealBreaks, endMealBreak(currentMeal.mealBreak, shoot, minute)];
}

/** Returns `shoot` wrapped at `minute`, with only the meals that happened. */
export function wrapAtMinute(shoot, minute) {
  const { date, clockTime, isSecondOccurrence } = getLocalTimeAtMinute(shoot, minute);
  return {
    ...shoot,
    wrapTime: clockTime,
    isWrapSecondOccurrence: isSecondOccurrence,
    wrapsNextDay: date > shoot.date,
    isWrapPlanned: false,
    mealBreaks: closeMealBreaks(shoot, minute),
  };
}
