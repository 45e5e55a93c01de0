import {
  addClockMinutes,
  countDaysBetween,
  getClockTimeInZone,
  getDateInZone,
  getMinuteOfDay,
  MINUTES_PER_DAY,
} from '../dates';
import { getClockMinute, getShootTimestamp, listMealIntervals } from '../shoots/shootTimes';

/** Returns the latest clock minute of `shoot` that is not after the timestamp `now`. */
export function getCurrentClockMinute(shoot, now) {
  const dayCount = countDaysBetween(shoot.date, getDateInZone(now, shoot.timeZone));
  let clockMinute = getClockMinute(shoot, getClockTimeInZone(now, shoot.timeZone), dayCount);
  // A stored time means its first occurrence. During the second occurrence of a repeated hour this
  // advances to the hour's last minute, so that times stay in order and pay never decreases.
  while (getShootTimestamp(shoot, clockMinute + 1) <= now) {
    clockMinute += 1;
  }
  return clockMinute;
}

/**
 * Splits the meal intervals around `clockMinute`. `currentMeal` is an open meal that has started,
 * a planned meal that contains the minute, or null.
 */
export function partitionMeals(shoot, clockMinute) {
  const meals = listMealIntervals(shoot);
  const unfinishedIndex = meals.findIndex(({ endMinute }) => (endMinute ?? Infinity) > clockMinute);
  if (unfinishedIndex === -1) {
    return { pastMeals: meals, currentMeal: null, laterMeals: [] };
  }
  const hasStarted = meals[unfinishedIndex].startMinute <= clockMinute;
  return {
    pastMeals: meals.slice(0, unfinishedIndex),
    currentMeal: hasStarted ? meals[unfinishedIndex] : null,
    laterMeals: meals.slice(hasStarted ? unfinishedIndex + 1 : unfinishedIndex),
  };
}

/** Returns the past meals, and the current one ended at `clockMinute` unless it would be empty. */
export function closeMealBreaks(shoot, clockMinute) {
  const { pastMeals, currentMeal } = partitionMeals(shoot, clockMinute);
  const mealBreaks = pastMeals.map((meal) => meal.mealBreak);
  if (currentMeal === null || currentMeal.startMinute === clockMinute) {
    return mealBreaks;
  }
  return [
    ...mealBreaks,
    { ...currentMeal.mealBreak, end: addClockMinutes(shoot.callTime, clockMinute) },
  ];
}

/** Returns `shoot` wrapped at `clockMinute`, without its later meals. */
export function wrapAtMinute(shoot, clockMinute) {
  return {
    ...shoot,
    wrapTime: addClockMinutes(shoot.callTime, clockMinute),
    wrapsNextDay: getMinuteOfDay(shoot.callTime) + clockMinute >= MINUTES_PER_DAY,
    mealBreaks: closeMealBreaks(shoot, clockMinute),
  };
}
