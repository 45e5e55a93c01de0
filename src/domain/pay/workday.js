import { clipIntervals, invertIntervals, sumIntervalMinutes } from './intervals';
import { roundUpToMultiple } from '../arithmetic';
import { MINUTES_PER_HOUR } from '../dates';
import {
  createElapsedMinuteConverter,
  getWrapClockMinute,
  listMealIntervals,
} from '../shoots/shootTimes';

function resolveMeals(shoot, toElapsedMinute, wrapMinute) {
  const meals = listMealIntervals(shoot).map(({ mealBreak, startMinute, endMinute }) => ({
    isPaid: mealBreak.isPaid,
    startMinute: toElapsedMinute(startMinute),
    endMinute: endMinute === null ? wrapMinute : toElapsedMinute(endMinute),
  }));
  return clipIntervals(meals, 0, wrapMinute);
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
  if (wrapTime === null || getWrapClockMinute(shoot) < 0) {
    throw new RangeError(`wrapTime must not precede callTime ${callTime}, received ${wrapTime}`);
  }
  const toElapsedMinute = createElapsedMinuteConverter(shoot);
  const wrapMinute = toElapsedMinute(getWrapClockMinute(shoot));
  const meals = resolveMeals(shoot, toElapsedMinute, wrapMinute);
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
