import { roundUpToMultiple } from '../arithmetic';
import { MINUTES_PER_HOUR } from '../dates';
import { clipIntervals, invertIntervals, sumIntervalMinutes } from '../times/intervals';
import { hasCallAndWrap, resolveShootTimes } from '../times/shootTimes';

function listMeals({ meals, wrapMinute }) {
  const intervals = meals.map(({ mealBreak: { isPaid, isGrace }, startMinute, endMinute }) => ({
    isPaid,
    isGrace,
    startMinute,
    endMinute,
  }));
  return clipIntervals(intervals, 0, wrapMinute);
}

function listUnpaidIntervals(meals, { maxUnpaidMealMinutes }) {
  return meals
    .filter((meal) => !meal.isPaid)
    .map(({ startMinute, endMinute }) => ({
      startMinute,
      endMinute: Math.min(endMinute, startMinute + (maxUnpaidMealMinutes ?? Infinity)),
    }));
}

/**
 * Resolves a wrapped shoot's clock times to elapsed minutes from call, which is the only form of
 * time that the pay rules read. `payableIntervals` is the worked time before golden time.
 */
export function buildWorkday(shoot) {
  const { callTime, wrapTime, payRules } = shoot;
  const times = hasCallAndWrap(shoot) ? resolveShootTimes(shoot) : null;
  if (times === null || times.wrapMinute < 0) {
    throw new RangeError(`wrapTime must not precede callTime ${callTime}, received ${wrapTime}`);
  }
  const { toElapsedMinute, wrapMinute } = times;
  const meals = listMeals(times);
  const unpaidIntervals = listUnpaidIntervals(meals, payRules);
  const workedIntervals = invertIntervals(unpaidIntervals, wrapMinute);
  const goldenStartMinute = (payRules.goldenTimeAfterHours ?? Infinity) * MINUTES_PER_HOUR;
  const payableIntervals = clipIntervals(workedIntervals, 0, goldenStartMinute);
  return {
    toElapsedMinute,
    wrapMinute,
    goldenStartMinute,
    meals,
    unpaidIntervals,
    payableIntervals,
    workedMinutes: sumIntervalMinutes(workedIntervals),
    payableMinutes: roundUpToMultiple(
      sumIntervalMinutes(payableIntervals),
      payRules.roundingIncrementMinutes,
    ),
  };
}
