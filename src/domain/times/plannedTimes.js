// A meal or wrap that is entered before it happens is planned. It stays so after its time passes,
// until a tap on the pay clock replaces it or the actor confirms it.
import {
  DEFAULT_MEAL_MINUTES,
  getElapsedMinute,
  getLocalTime,
  getLocalTimeAtMinute,
  getWrapTimestamp,
  hasCallAndWrap,
  resolveShootTimes,
} from './shootTimes';
import { addClockMinutes, MINUTES_PER_DAY } from '../dates';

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

function hasSameMealTimes({ mealBreaks }, savedShoot) {
  return (
    mealBreaks.length === savedShoot.mealBreaks.length &&
    mealBreaks.every((meal, index) =>
      hasSameFields(meal, savedShoot.mealBreaks[index], MEAL_FIELDS),
    )
  );
}

/** Typed meals answer a Wrap tap's meal question. Without an actual wrap, the tap no longer applies. */
function updateWrapTapFields(shoot, savedShoot) {
  if (!hasActualWrap(shoot) && (shoot.isMealUnanswered || shoot.timesBeforeWrap)) {
    return { ...shoot, isMealUnanswered: false, timesBeforeWrap: null };
  }
  const isAnswered = savedShoot?.isMealUnanswered && !hasSameMealTimes(shoot, savedShoot);
  return isAnswered ? { ...shoot, isMealUnanswered: false } : shoot;
}

/**
 * Returns `shoot` with its planned flags updated at the timestamp `now`.
 * - A wrap or a meal's start that is in the future is planned.
 * - A past time that differs from `savedShoot` (null for a new shoot) is actual.
 * - A wrap that is changed to a past time also confirms the past meals.
 */
export function markPlannedTimes(shoot, savedShoot, now) {
  if (shoot.callTime === null) {
    return updateWrapTapFields({ ...shoot, isWrapPlanned: false }, savedShoot);
  }
  const { wrapMinute, meals } = resolveShootTimes(shoot);
  const currentMinute = getElapsedMinute(shoot, now);
  function isPlannedTime({ minute, isEdited, wasPlanned }) {
    return minute > currentMinute || (wasPlanned && !isEdited);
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
  return updateWrapTapFields({ ...shoot, isWrapPlanned, mealBreaks }, savedShoot);
}

/** Returns `mealBreak` ended at an elapsed minute of `shoot`. */
export function endMealBreak(mealBreak, shoot, elapsedMinute) {
  const { clockTime, isSecondOccurrence } = getLocalTimeAtMinute(shoot, elapsedMinute);
  return { ...mealBreak, end: clockTime, isEndSecondOccurrence: isSecondOccurrence };
}

/** Returns true if the shoot has a wrap, planned or actual, that is not after the timestamp `now`. */
export function hasWrapPassed(shoot, now) {
  return hasCallAndWrap(shoot) && getWrapTimestamp(shoot) <= now;
}

/** Returns true if the wrap has passed and every meal has an end. */
export function canConfirmTimes(shoot, now) {
  return hasWrapPassed(shoot, now) && shoot.mealBreaks.every(({ end }) => end !== null);
}

/** Returns `shoot` with its planned times as actual ones, or unchanged unless `canConfirmTimes`. */
export function confirmPlannedTimes(shoot, now) {
  if (!hasPlannedTimes(shoot) || !canConfirmTimes(shoot, now)) {
    return shoot;
  }
  const mealBreaks = shoot.mealBreaks.map((mealBreak) => ({ ...mealBreak, isPlanned: false }));
  return { ...shoot, isWrapPlanned: false, mealBreaks };
}

/**
 * Returns true if today's unwrapped shoot has a call over 12 hours before `now`. The next occurrence
 * is nearer, so a call that is entered at `now` may be meant for the next date.
 */
export function isCallDateAmbiguous(shoot, now) {
  if (
    shoot.callTime === null ||
    hasActualWrap(shoot) ||
    getLocalTime(shoot, now).date !== shoot.date
  ) {
    return false;
  }
  return getElapsedMinute(shoot, now) > MINUTES_PER_DAY / 2;
}

/** Returns the times of a new meal that starts `intervalMinutes` after call or the last meal. */
export function getNextMealTimes(shoot, intervalMinutes) {
  const lastMeal = resolveShootTimes(shoot).meals.at(-1)?.mealBreak;
  const previousTime = lastMeal?.end ?? lastMeal?.start ?? shoot.callTime;
  const start = addClockMinutes(previousTime, intervalMinutes);
  return { start, end: addClockMinutes(start, DEFAULT_MEAL_MINUTES) };
}
