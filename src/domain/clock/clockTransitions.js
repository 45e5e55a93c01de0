// Each transition takes the shoot and the timestamp of the tap. It returns `{ shoot }` with valid
// times, or `{ errorCode }`: shoot_canceled, shoot_on_hold, already_wrapped, before_call,
// over_24_hours, meal_in_progress, no_meal_in_progress, or a code of `validateShootTimes`.
import { closeMealBreaks, partitionMeals, wrapAtMinute } from './actualTimes';
import { MS_PER_MINUTE } from '../dates';
import { deriveId } from '../derivedId';
import { markMealQuestion } from '../pay/mealQuestion';
import { MEAL_BREAK_DEFAULTS } from '../recordDefaults';
import { hasActualWrap, markPlannedTimes } from '../times/plannedTimes';
import {
  getElapsedMinute,
  getLocalTime,
  getWrapTimestamp,
  resolveShootTimes,
} from '../times/shootTimes';
import { validateShootTimes } from '../times/timeValidation';

const NO_WRAP = {
  wrapTime: null,
  isWrapSecondOccurrence: false,
  wrapsNextDay: false,
  isWrapPlanned: false,
  isMealUnanswered: false,
  timesBeforeWrap: null,
};
// A meal inherits `isPaid` from the planned meal that it replaces only within this delay.
const MAX_BREAKFAST_DELAY_MINUTES = 120;

function findStateErrorCode(shoot) {
  if (shoot.isCanceled) {
    return 'shoot_canceled';
  }
  if (shoot.isTentative) {
    return 'shoot_on_hold';
  }
  if (shoot.callTime === null) {
    return 'call_required';
  }
  return hasActualWrap(shoot) ? 'already_wrapped' : null;
}

function applyTransition(shoot, now, transition) {
  const errorCode = findStateErrorCode(shoot);
  if (errorCode) {
    return { errorCode };
  }
  const minute = getElapsedMinute(shoot, now);
  if (minute >= resolveShootTimes(shoot).maxMinute) {
    return { errorCode: 'over_24_hours' };
  }
  const result = transition(minute);
  const [error] = result.shoot ? validateShootTimes(result.shoot) : [];
  return error ? { errorCode: error.code } : result;
}

/** Returns `shoot` with `mealBreaks`, keeping only the pending meals and wrap after `minute`. */
function setActualMeals(shoot, minute, { mealBreaks, pendingMeals }) {
  const laterMeals = pendingMeals.filter(
    ({ mealBreak, startMinute }) => startMinute > minute && mealBreak.end !== null,
  );
  const { wrapMinute } = resolveShootTimes(shoot);
  return {
    ...shoot,
    ...(wrapMinute !== null && wrapMinute <= minute && NO_WRAP),
    mealBreaks: [...mealBreaks, ...laterMeals.map((meal) => meal.mealBreak)],
  };
}

/** Records the arrival. Pay runs from call whenever the actor checks in. */
export function recordCheckIn(shoot, now) {
  return applyTransition(shoot, now, () => ({
    shoot: { ...shoot, checkInAt: shoot.checkInAt ?? new Date(now).toISOString() },
  }));
}

/** Starts a meal, which replaces the first planned meal. */
export function startMeal(shoot, now) {
  return applyTransition(shoot, now, (minute) => {
    if (minute < 0) {
      return { errorCode: 'before_call' };
    }
    const { currentMeal, pendingMeals } = partitionMeals(shoot, minute);
    if (currentMeal) {
      return { errorCode: 'meal_in_progress' };
    }
    const [replacedMeal, ...otherMeals] = pendingMeals;
    const { clockTime, isSecondOccurrence } = getLocalTime(shoot, now);
    const openMeal = {
      ...MEAL_BREAK_DEFAULTS,
      id: deriveId(shoot.id, now),
      start: clockTime,
      isStartSecondOccurrence: isSecondOccurrence,
      isPaid:
        Boolean(replacedMeal?.mealBreak.isPaid) &&
        minute <= replacedMeal.startMinute + MAX_BREAKFAST_DELAY_MINUTES,
    };
    const mealBreaks = [...closeMealBreaks(shoot, minute), openMeal];
    return { shoot: setActualMeals(shoot, minute, { mealBreaks, pendingMeals: otherMeals }) };
  });
}

/** Ends the current meal. One that ends in the minute it started is removed as an accidental tap. */
export function endMeal(shoot, now) {
  return applyTransition(shoot, now, (minute) => {
    const { currentMeal, pendingMeals } = partitionMeals(shoot, minute);
    if (!currentMeal) {
      return { errorCode: 'no_meal_in_progress' };
    }
    const mealBreaks = closeMealBreaks(shoot, minute);
    return { shoot: setActualMeals(shoot, minute, { mealBreaks, pendingMeals }) };
  });
}

/** Answers "Still on set?" with yes, at the start of the current minute. */
export function confirmStillOnSet(shoot, now) {
  const stillOnSetAt = new Date(now - (now % MS_PER_MINUTE)).toISOString();
  return applyTransition(shoot, now, () => ({ shoot: { ...shoot, stillOnSetAt } }));
}

/** Returns the wrap and meals that wrapping at `minute` replaces, or null if there are none. */
function pickTimesBeforeWrap(shoot, minute) {
  const { currentMeal, pendingMeals } = partitionMeals(shoot, minute);
  const mealBreaks = [currentMeal, ...pendingMeals].filter(Boolean).map((meal) => meal.mealBreak);
  const { wrapTime, isWrapSecondOccurrence, wrapsNextDay } = shoot;
  return wrapTime === null && mealBreaks.length === 0
    ? null
    : { wrapTime, isWrapSecondOccurrence, wrapsNextDay, mealBreaks };
}

/** Sets the wrap, ends the current meal, replaces the planned times and opens the meal question. */
export function wrapShoot(shoot, now) {
  return applyTransition(shoot, now, (minute) => {
    if (minute <= 0) {
      return { errorCode: 'before_call' };
    }
    const timesBeforeWrap = pickTimesBeforeWrap(shoot, minute);
    return { shoot: markMealQuestion({ ...wrapAtMinute(shoot, minute), timesBeforeWrap }) };
  });
}

function applyIfValid(shoot, changes) {
  const changedShoot = { ...shoot, ...changes };
  return validateShootTimes(changedShoot).length === 0 ? changedShoot : shoot;
}

/** Removes the wrap and restores each of `timesBeforeWrap` that fits the times entered since. */
function restoreTimesBeforeWrap(shoot) {
  const { mealBreaks: replacedMeals = [], ...wrap } = shoot.timesBeforeWrap ?? {};
  let runningShoot = { ...shoot, ...NO_WRAP };
  for (const replacedMeal of replacedMeals) {
    const savedMeal = shoot.mealBreaks.find(({ id }) => id === replacedMeal.id);
    const isEndedByWrap = !replacedMeal.isPlanned && savedMeal?.end === shoot.wrapTime;
    if (!savedMeal || isEndedByWrap) {
      const otherMeals = runningShoot.mealBreaks.filter((mealBreak) => mealBreak !== savedMeal);
      runningShoot = applyIfValid(runningShoot, { mealBreaks: [...otherMeals, replacedMeal] });
    }
  }
  return wrap.wrapTime
    ? applyIfValid(runningShoot, { ...wrap, isWrapPlanned: true })
    : runningShoot;
}

function removeWrap(shoot, now) {
  // Version 2 could confirm a wrap that is still in the future. It becomes planned again.
  return getWrapTimestamp(shoot) > now
    ? markPlannedTimes(shoot, null, now)
    : restoreTimesBeforeWrap(shoot);
}

/** Removes the wrap, and restores the planned times and the open meal that a Wrap tap replaced. */
export function undoWrap(shoot, now) {
  const isWrapped = hasActualWrap(shoot) && shoot.callTime !== null;
  const runningShoot = isWrapped ? removeWrap(shoot, now) : shoot;
  return applyTransition(runningShoot, now, () => ({ shoot: runningShoot }));
}
