import { getCurrentClockMinute, partitionMeals, wrapAtMinute } from './currentMinute';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '../dates';
import { calculatePay } from '../pay/calculatePay';
import { clipIntervals } from '../pay/intervals';
import { getNextPenaltyThreshold } from '../pay/mealPenalties';
import { listTiers, listTierSegments } from '../pay/tiers';
import { buildWorkday } from '../pay/workday';
import { getCallTimestamp } from '../shoots/shootTimes';

const MIN_TIMELINE_MINUTES = 14 * MINUTES_PER_HOUR;
const TIMELINE_MARGIN_MINUTES = MINUTES_PER_HOUR;
const LONG_DAY_MINUTES = 14 * MINUTES_PER_HOUR;

/** Returns contiguous segments from call to the workday's wrap. */
function listDaySegments(shoot, workday) {
  const { goldenStartMinute, unpaidIntervals, wrapMinute } = workday;
  const meals = unpaidIntervals.map((interval) => ({ ...interval, tier: 'meal', factor: null }));
  const goldenTime = {
    tier: 'golden_time',
    factor: null,
    startMinute: goldenStartMinute,
    endMinute: wrapMinute,
  };
  return [
    ...listTierSegments(shoot, workday),
    ...clipIntervals(meals, 0, goldenStartMinute),
    ...clipIntervals([goldenTime], 0, wrapMinute),
  ].sort((first, second) => first.startMinute - second.startMinute);
}

/** During a meal, the current tier is the one in which work resumes. */
function findCurrentTier(shoot, segments, elapsedMinutes) {
  const paidSegments = segments.filter(({ tier }) => tier !== 'meal');
  const remainingSegments = paidSegments.filter(({ endMinute }) => endMinute > elapsedMinutes);
  // After 24 hours no segment remains, and a meal left open from call leaves no paid one.
  const { tier, factor } = remainingSegments[0] ?? paidSegments.at(-1) ?? listTiers(shoot)[0];
  return { tier, factor, nextSegment: remainingSegments.find((segment) => segment.tier !== tier) };
}

function findNextEvent(elapsedMinutes, { meals }, nextSegment) {
  const intervalMinutes = elapsedMinutes - (meals.at(-1)?.endMinute ?? 0);
  // At the threshold itself the penalty starts with the following minute.
  const penaltyMinutes = Math.max(1, getNextPenaltyThreshold(intervalMinutes) - intervalMinutes);
  const tierMinutes = (nextSegment?.startMinute ?? Infinity) - elapsedMinutes;
  if (tierMinutes < penaltyMinutes) {
    return { type: nextSegment.tier, minutes: tierMinutes };
  }
  return { type: 'meal_penalty', minutes: penaltyMinutes };
}

/**
 * Returns the state of a shoot with no wrap time at the timestamp `now`. Before call it is
 * `{ phase: 'before_call', minutesUntilCall }`, and from call on:
 * - `phase`: 'working' or 'meal'
 * - `pay`: the result of `calculatePay` for a wrap at this minute
 * - `tier`: straight_time, overtime, double_time or golden_time, and its `factor` (golden: null)
 * - `isLongDay`: true from 14 hours after call, when the actor may have forgotten to wrap
 * - `mealMinutes`: the current meal's length, or null
 * - `nextEvent`: `{ type, minutes }` for the next tier or 'meal_penalty'; null during a meal
 * - `timeline`: `{ totalMinutes, segments: [{ tier or 'meal', startMinute, endMinute }] }`
 */
export function getPayClock(shoot, now) {
  const minutesUntilCall = Math.ceil((getCallTimestamp(shoot) - now) / MS_PER_MINUTE);
  if (minutesUntilCall > 0) {
    return { phase: 'before_call', minutesUntilCall };
  }

  const clockMinute = Math.min(getCurrentClockMinute(shoot, now), MINUTES_PER_DAY);
  const { currentMeal } = partitionMeals(shoot, clockMinute);
  const wrappedShoot = wrapAtMinute(shoot, clockMinute);
  // The longest possible day with no further meal shows where each later tier would start.
  const projectedDay = buildWorkday(wrapAtMinute(wrappedShoot, MINUTES_PER_DAY));
  const { toElapsedMinute } = projectedDay;
  const elapsedMinutes = toElapsedMinute(clockMinute);
  const segments = listDaySegments(shoot, projectedDay);
  const { tier, factor, nextSegment } = findCurrentTier(shoot, segments, elapsedMinutes);

  return {
    phase: currentMeal ? 'meal' : 'working',
    pay: calculatePay(wrappedShoot),
    tier,
    factor,
    isLongDay: elapsedMinutes >= LONG_DAY_MINUTES,
    mealMinutes: currentMeal
      ? Math.max(0, elapsedMinutes - toElapsedMinute(currentMeal.startMinute))
      : null,
    nextEvent: currentMeal ? null : findNextEvent(elapsedMinutes, projectedDay, nextSegment),
    timeline: {
      totalMinutes: Math.max(MIN_TIMELINE_MINUTES, elapsedMinutes + TIMELINE_MARGIN_MINUTES),
      segments: clipIntervals(segments, 0, elapsedMinutes),
    },
  };
}
