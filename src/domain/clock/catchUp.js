// Catching up enters a past day's times as a CatchUpDraft: `{ shoot, answeredMinutes }`, the shoot
// with its unsaved times and the `startMinute` of each interval that the actor left without a meal.
import { findMealOffer } from './mealOffer';
import { addClockMinutes } from '../dates';
import { BASE_DAY_MINUTES } from '../pay/dayRate';
import { listMeallessIntervals } from '../pay/mealQuestion';
import { confirmPlannedTimes, hasActualWrap } from '../times/plannedTimes';
import { hasCallAndWrap, resolveShootTimes } from '../times/shootTimes';

/**
 * Returns the clock times at which the call and wrap pickers start: the call and length of the
 * production's latest earlier day with actual times, else `defaultCallTime` and a base day.
 * @param {object[]} productionShoots Latest first.
 */
export function suggestTimes(shoot, productionShoots, defaultCallTime) {
  const sample = productionShoots.find(
    (other) => other.date < shoot.date && hasCallAndWrap(other) && hasActualWrap(other),
  );
  const callTime = shoot.callTime ?? sample?.callTime ?? defaultCallTime;
  const dayMinutes = sample ? resolveShootTimes(sample).wrapMinute : BASE_DAY_MINUTES;
  return { callTime, wrapTime: shoot.wrapTime ?? addClockMinutes(callTime, dayMinutes) };
}

function replaceMeals(draft, mealBreaks) {
  return { ...draft, shoot: { ...draft.shoot, mealBreaks } };
}

function buildPlannedMealQuestion(draft, now) {
  const { mealBreaks } = draft.shoot;
  const plannedIds = mealBreaks.filter(({ isPlanned }) => isPlanned).map(({ id }) => id);
  const confirmedMeals = confirmPlannedTimes(draft.shoot, now).mealBreaks;
  const declinedDraft = replaceMeals(
    draft,
    mealBreaks.filter(({ isPlanned }) => !isPlanned),
  );
  const intervals = listMeallessIntervals(declinedDraft.shoot);
  return {
    offeredMeals: confirmedMeals.filter(({ id }) => plannedIds.includes(id)),
    acceptedDraft: replaceMeals(draft, confirmedMeals),
    declinedDraft: { ...declinedDraft, answeredMinutes: intervals.map((item) => item.startMinute) },
  };
}

/**
 * Returns the next open meal question of a CatchUpDraft with a valid call and wrap, or null.
 * @returns {?{ offeredMeals: object[], acceptedDraft: ?object, declinedDraft: object }}
 *   `acceptedDraft` is null if no meal can be offered.
 */
export function findMealQuestion(draft, productionShoots, now) {
  const { shoot, answeredMinutes } = draft;
  if (shoot.mealBreaks.some(({ isPlanned }) => isPlanned)) {
    return buildPlannedMealQuestion(draft, now);
  }
  const interval = listMeallessIntervals(shoot).find(
    ({ startMinute }) => !answeredMinutes.includes(startMinute),
  );
  if (!interval) {
    return null;
  }
  const meal = findMealOffer(shoot, interval, productionShoots);
  return {
    offeredMeals: meal ? [meal] : [],
    acceptedDraft: meal && replaceMeals(draft, [...shoot.mealBreaks, meal]),
    declinedDraft: { shoot, answeredMinutes: [...answeredMinutes, interval.startMinute] },
  };
}
