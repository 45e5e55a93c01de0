// A meal or wrap that is entered before it happens is planned. It stays so after its time passes,
// until a tap on the pay clock replaces it or the actor confirms it.
import {
  DEFAULT_MEAL_MINUTES,
  getElapsedMinute,
  getLocalTimeAtMinute,
  hasCallAndWrap,
  resolveShootTimes,
} from './shootTimes';
import { addClockMinutes } from '../dates';

const WRAP_FIELDS = ['wrapTime', 'wrapsNextDay', 'isWrapSecondOccurrence'];
const MEAL_FIELDS = ['start', 'isStartSecondOccurrence', 'end', 'isEndSecondOccurrence'];

function hasSameFields(record, savedRecord, fields) {
  return fields.every((field) => record[field] === savedRecord?.[field]);
}

export function hasActualWrap(shoot) {
  return shoot.wrapTime !== null && !shoot.isWrapPlanned;
}

export function hasPlannedTimes(shoot) {
  return shoot.isWrapPlanned || shoot.mealBreaks.some((mealBreak) => mealBreak.isPlanned);
}

/**
 * Returns `shoot` with its planned flags updated at the timestamp `now`.
 * - A time that differs from `savedShoot` (null for a new shoot) is planned if it is in the future.
 * - A wrap that is changed to a past time also confirms the past meals.
 * - A change of date makes each future time planned.
 */
export function markPlannedTimes(shoot, savedShoot, now) {
  if (shoot.callTime === null) {
    return { ...shoot, isWrapPlanned: false };
  }
  const { wrapMinute, meals } = resolveShootTimes(shoot);
  const currentMinute = getElapsedMinute(shoot, now);
  const isDateChanged = shoot.date !== savedShoot?.date;
  function isPlannedTime({ minute, isEdited, wasPlanned }) {
    const isFuture = minute > currentMinute;
    return isEdited ? isFuture : wasPlanned || (isDateChanged && isFuture);
  }

  const isWrapEdited = wrapMinute !== null && !hasSameFields(shoot, savedShoot, WRAP_FIELDS);
  const isWrapPlanned =
    wrapMinute !== null &&
    isPlannedTime({ minute: wrapMinute, isEdited: isWrapEdited, wasPlanned: shoot.isWrapPlanned });
  const shouldConfirmMeals = isWrapEdited && !isWrapPlanned;
  const mealBreaks = shoot.mealBreaks.map((mealBreak, index) => {
    const savedMeal = savedShoot?.mealBreaks.find(({ id }) => id === mealBreak.id);
    const isPlanned = isPlannedTime({
      minute: meals.find((meal) => meal.index === index).startMinute,
      isEdited: shouldConfirmMeals || !hasSameFields(mealBreak, savedMeal, MEAL_FIELDS),
      wasPlanned: mealBreak.isPlanned,
    });
    return { ...mealBreak, isPlanned };
  });
  return { ...shoot, isWrapPlanned, mealBreaks };
}

/** Returns `mealBreak` ended at an elapsed minute of `shoot`. */
export function endMealBreak(mealBreak, shoot, elapsedMinute) {
  const { clockTime, isSecondOccurrence } = getLocalTimeAtMinute(shoot, elapsedMinute);
  return { ...mealBreak, end: clockTime, isEndSecondOccurrence: isSecondOccurrence };
}

/**
 * Returns `shoot` with its planned times as actual ones, and an open meal ended at its default
 * length. A shoot without a call or a wrap is returned unchanged.
 */
export function confirmPlannedTimes(shoot) {
  if (!hasCallAndWrap(shoot) || !hasPlannedTimes(shoot)) {
    return shoot;
  }
  const mealBreaks = resolveShootTimes(shoot).meals.map(({ mealBreak, endMinute }) => ({
    ...(mealBreak.end === null ? endMealBreak(mealBreak, shoot, endMinute) : mealBreak),
    isPlanned: false,
  }));
  return { ...shoot, isWrapPlanned: false, mealBreaks };
}

/** Returns the times of a new meal that starts `intervalMinutes` after call or the last meal. */
export function getNextMealTimes(shoot, intervalMinutes) {
  const lastMeal = resolveShootTimes(shoot).meals.at(-1)?.mealBreak;
  const previousTime = lastMeal?.end ?? lastMeal?.start ?? shoot.callTime;
  const start = addClockMinutes(previousTime, intervalMinutes);
  return { start, end: addClockMinutes(start, DEFAULT_MEAL_MINUTES) };
}
