import { deriveId } from '../derivedId';
import { MEAL_DEADLINE_MINUTES } from '../pay/mealPenalties';
import { MEAL_BREAK_DEFAULTS } from '../recordDefaults';
import { countIntervalMinutes } from '../times/intervals';
import { endMealBreak } from '../times/plannedTimes';
import { DEFAULT_MEAL_MINUTES, getLocalTimeAtMinute, resolveShootTimes } from '../times/shootTimes';

const DEFAULT_FIRST_MEAL_MINUTES = 60;
const MAX_SAMPLE_DAY_COUNT = 10;

/** Returns the id of the meal that answers for `interval`, which is the same on every device. */
export function getIntervalMealId(shoot, interval) {
  return deriveId(shoot.id, 'meal', interval.startMinute);
}

function isInside(meal, interval) {
  return meal.startMinute >= interval.startMinute && meal.endMinute <= interval.endMinute;
}

/** Unlike `calculateMedian`, returns one of `values`, so that minutes stay whole. */
function getLowerMedian(values) {
  return [...values].sort((first, second) => first - second)[Math.floor((values.length - 1) / 2)];
}

function listUnpaidMeals(shoot) {
  return resolveShootTimes(shoot).meals.filter(
    ({ mealBreak }) => !mealBreak.isPaid && !mealBreak.isPlanned && mealBreak.end !== null,
  );
}

function findPlannedMeal(shoot, interval) {
  const mealBreaks = shoot.timesBeforeWrap?.mealBreaks ?? [];
  const isTaken = ({ id }) => shoot.mealBreaks.some((mealBreak) => mealBreak.id === id);
  const meal = resolveShootTimes({ ...shoot, mealBreaks }).meals.find(
    (candidate) =>
      candidate.mealBreak.isPlanned &&
      !isTaken(candidate.mealBreak) &&
      isInside(candidate, interval),
  );
  return meal && { ...endMealBreak(meal.mealBreak, shoot, meal.endMinute), isPlanned: false };
}

/**
 * Returns the elapsed minutes of the production's usual meal for `interval`: the median delay and
 * length of the same meal of the day. Without a sample, the meal starts at its deadline.
 */
function getUsualMeal(shoot, interval, productionShoots) {
  const earlierMeals = listUnpaidMeals(shoot).filter(
    ({ endMinute }) => endMinute <= interval.startMinute,
  );
  const mealIndex = earlierMeals.length;
  const getPreviousMinute = (meals) => meals[mealIndex - 1]?.endMinute ?? 0;
  const samples = productionShoots
    .filter((other) => other.id !== shoot.id && other.callTime !== null && !other.isCanceled)
    .filter((other) => other.mealBreaks.some((mealBreak) => !mealBreak.isPlanned))
    .slice(0, MAX_SAMPLE_DAY_COUNT)
    .map(listUnpaidMeals)
    .filter((meals) => meals.length > mealIndex);
  if (samples.length === 0) {
    const startMinute = interval.startMinute + MEAL_DEADLINE_MINUTES;
    const mealMinutes = mealIndex === 0 ? DEFAULT_FIRST_MEAL_MINUTES : DEFAULT_MEAL_MINUTES;
    return { startMinute, endMinute: startMinute + mealMinutes };
  }
  const delays = samples.map((meals) => meals[mealIndex].startMinute - getPreviousMinute(meals));
  const startMinute = getPreviousMinute(earlierMeals) + getLowerMedian(delays);
  const mealMinutes = getLowerMedian(
    samples.map((meals) => countIntervalMinutes(meals[mealIndex])),
  );
  return { startMinute, endMinute: startMinute + mealMinutes };
}

/**
 * Returns the meal break to offer for a mealless `interval`: the planned one that Wrap replaced, or
 * else the production's usual one. Null if neither fits in the interval.
 * @param {object[]} productionShoots Latest first.
 */
export function findMealOffer(shoot, interval, productionShoots) {
  const plannedMeal = findPlannedMeal(shoot, interval);
  if (plannedMeal) {
    return plannedMeal;
  }
  const usualMeal = getUsualMeal(shoot, interval, productionShoots);
  if (!isInside(usualMeal, interval)) {
    return null;
  }
  const { clockTime, isSecondOccurrence } = getLocalTimeAtMinute(shoot, usualMeal.startMinute);
  const openMeal = {
    ...MEAL_BREAK_DEFAULTS,
    id: getIntervalMealId(shoot, interval),
    start: clockTime,
    isStartSecondOccurrence: isSecondOccurrence,
  };
  return endMealBreak(openMeal, shoot, usualMeal.endMinute);
}
