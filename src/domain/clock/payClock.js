import { partitionMeals, wrapAtMinute } from './actualTimes';
import { MINUTES_PER_HOUR } from '../dates';
import { requiresTimes } from '../pay/contracts';
import { getDayPay, resolveDayShoot } from '../pay/dayPay';
import { getNextPenaltyMinute } from '../pay/mealPenalties';
import { listTiers, listTierSegments } from '../pay/tiers';
import { buildWorkday } from '../pay/workday';
import { clipIntervals } from '../times/intervals';
import { getElapsedMinute, resolveShootTimes } from '../times/shootTimes';
import { validateShootTimes } from '../times/timeValidation';

export const LONG_DAY_MINUTES = 14 * MINUTES_PER_HOUR;

const MIN_TIMELINE_MINUTES = 14 * MINUTES_PER_HOUR;
const TIMELINE_MARGIN_MINUTES = MINUTES_PER_HOUR;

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
function findCurrentTier(shoot, segments, minute) {
  const paidSegments = segments.filter(({ tier }) => tier !== 'meal');
  const remainingSegments = paidSegments.filter(({ endMinute }) => endMinute > minute);
  // `remainingSegments` is empty after 24 hours; `paidSegments` is empty if a meal began at call.
  const { tier, factor } = remainingSegments[0] ?? paidSegments.at(-1) ?? listTiers(shoot)[0];
  return { tier, factor, nextSegment: remainingSegments.find((segment) => segment.tier !== tier) };
}

function findNextEvent(minute, penaltyMinute, nextSegment) {
  // A penalty starts one minute after its threshold, so the countdown is never 0.
  const penaltyMinutes = penaltyMinute === null ? Infinity : Math.max(1, penaltyMinute - minute);
  const tierMinutes = (nextSegment?.startMinute ?? Infinity) - minute;
  if (tierMinutes < penaltyMinutes) {
    return { type: nextSegment.tier, minutes: tierMinutes };
  }
  return penaltyMinute === null ? null : { type: 'meal_penalty', minutes: penaltyMinutes };
}

/** Returns the `timeline` of `getPayClock` for a `shoot` whose wrap is set to `minute`. */
function buildTimeline(shoot, minute, maxMinute) {
  // Extends the day to `maxMinute` with no further meal, to find the start of each later tier.
  const workday = buildWorkday(wrapAtMinute(shoot, maxMinute));
  const segments = listDaySegments(shoot, workday);
  const { tier, factor, nextSegment } = findCurrentTier(shoot, segments, minute);
  return {
    tier,
    factor,
    nextEvent: findNextEvent(minute, getNextPenaltyMinute(shoot, workday, minute), nextSegment),
    totalMinutes: Math.max(MIN_TIMELINE_MINUTES, minute + TIMELINE_MARGIN_MINUTES),
    segments: clipIntervals(segments, 0, minute),
  };
}

/**
 * Returns the state of a Day with no actual wrap at the timestamp `now`, ignoring planned times.
 * Before it runs, `phase` is 'invalid_times', 'no_call', or 'before_call' with `minutesUntilCall`.
 * From call on:
 * - `phase`: 'working' or 'meal'
 * - `pay`: the result of `getDayPay` for a wrap at this minute
 * - `isLongDay`: true from 14 hours after call, when the actor may have forgotten to wrap
 * - `mealMinutes`: the current meal's length, or null
 * - `timeline`: null for a day without overtime tiers, such as a flat fee. Otherwise the current
 *   `tier` and `factor` (golden time: null), `nextEvent` as `{ type, minutes }` for the next tier
 *   or 'meal_penalty' (or null), `totalMinutes`, and `segments` of a tier or 'meal'.
 */
export function getPayClock(day, now) {
  const { shoot } = day;
  if (validateShootTimes(shoot).length > 0) {
    return { phase: 'invalid_times' };
  }
  if (shoot.callTime === null) {
    return { phase: 'no_call' };
  }
  const { maxMinute } = resolveShootTimes(shoot);
  const minute = Math.min(getElapsedMinute(shoot, now), maxMinute);
  if (minute < 0) {
    return { phase: 'before_call', minutesUntilCall: -minute };
  }

  const { currentMeal } = partitionMeals(shoot, minute);
  const wrappedDay = { ...day, shoot: wrapAtMinute(shoot, minute) };
  return {
    phase: currentMeal ? 'meal' : 'working',
    pay: getDayPay(wrappedDay),
    isLongDay: minute >= LONG_DAY_MINUTES,
    mealMinutes: currentMeal && minute - currentMeal.startMinute,
    timeline: requiresTimes(shoot)
      ? buildTimeline(resolveDayShoot(wrappedDay), minute, maxMinute)
      : null,
  };
}

/** Returns true if the actor has checked in or taken a meal, or `payClock` reports a long day. */
export function hasArrived(shoot, payClock) {
  const hasActualMeal = shoot.mealBreaks.some((mealBreak) => !mealBreak.isPlanned);
  return shoot.checkInAt !== null || hasActualMeal || payClock.isLongDay === true;
}
