// A meal or wrap that is entered before it happens is planned. It stays so after its time passes,
// until a tap on the pay clock replaces it or the actor confirms it.
import { getElapsedMinute, getLocalTimeAtMinute, resolveShootTimes } from './shootTimes';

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
 * Returns `shoot` with the planned flags of the times that were typed at the timestamp `now`: those
 * that differ from `savedShoot`, which is null for a new shoot. Typing a past wrap confirms the
 * meals, and moving a time into the future by a change of date makes it planned.
 */
export function markPlannedTimes(shoot, savedShoot, now) {
  if (shoot.callTime === null) {
    return { ...shoot, isWrapPlanned: false };
  }
  const { wrapMinute, meals } = resolveShootTimes(shoot);
  const currentMinute = getElapsedMinute(shoot, now);
  const isMoved = shoot.date !== savedShoot?.date;
  function isPlannedTime({ minute, isTyped, wasPlanned }) {
    const isFuture = minute > currentMinute;
    return isTyped ? isFuture : wasPlanned || (isMoved && isFuture);
  }

  const isWrapTyped = wrapMinute !== null && !hasSameFields(shoot, savedShoot, WRAP_FIELDS);
  const isWrapPlanned =
    wrapMinute !== null &&
    isPlannedTime({ minute: wrapMinute, isTyped: isWrapTyped, wasPlanned: shoot.isWrapPlanned });
  const confirmsMeals = isWrapTyped && !isWrapPlanned;
  const mealBreaks = shoot.mealBreaks.map((mealBreak, index) => {
    const savedMeal = savedShoot?.mealBreaks.find(({ id }) => id === mealBreak.id);
    const isPlanned = isPlannedTime({
      minute: meals.find((meal) => meal.index === index).startMinute,
      isTyped: confirmsMeals || !hasSameFields(mealBreak, savedMeal, MEAL_FIELDS),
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
 * Returns `shoot` with its planned times as actual ones, and an open meal ended as in the estimate.
 * A shoot without call and wrap has no estimate to confirm, and is returned unchanged.
 */
export function confirmPlannedTimes(shoot) {
  if (shoot.callTime === null || shoot.wrapTime === null || !hasPlannedTimes(shoot)) {
    return shoot;
  }
  const mealBreaks = resolveShootTimes(shoot).meals.map(({ mealBreak, endMinute }) => ({
    ...(mealBreak.end === null ? endMealBreak(mealBreak, shoot, endMinute) : mealBreak),
    isPlanned: false,
  }));
  return { ...shoot, isWrapPlanned: false, mealBreaks };
}
