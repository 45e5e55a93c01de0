// Each transition takes the shoot and `{ now, timeZone }`: the current timestamp and the device's
// zone, which becomes the shoot's. It returns `{ shoot }` with valid times, or `{ refusal }`:
// shoot_canceled, already_wrapped, before_call, over_24_hours, meal_in_progress,
// no_meal_in_progress, or a code of `validateShootTimes` such as too_many_meals.
import {
  closeMealBreaks,
  getCurrentClockMinute,
  partitionMeals,
  wrapAtMinute,
} from './currentMinute';
import { addClockMinutes, MINUTES_PER_DAY } from '../dates';
import { getCheckInInstant } from '../shoots/shootTimes';
import { validateShootTimes } from '../shoots/shootValidation';

function applyTransition(savedShoot, { now, timeZone }, transition) {
  if (savedShoot.isCanceled) {
    return { refusal: 'shoot_canceled' };
  }
  if (savedShoot.wrapTime !== null) {
    return { refusal: 'already_wrapped' };
  }
  const shoot = { ...savedShoot, timeZone };
  const clockMinute = getCurrentClockMinute(shoot, now);
  if (clockMinute > MINUTES_PER_DAY) {
    return { refusal: 'over_24_hours' };
  }
  const result = transition(shoot, clockMinute);
  const [error] = result.shoot ? validateShootTimes(result.shoot) : [];
  return error ? { refusal: error.code } : result;
}

function listPlannedMealBreaks(shoot, clockMinute) {
  return partitionMeals(shoot, clockMinute)
    .laterMeals.filter((meal) => meal.endMinute !== null && meal.startMinute > clockMinute)
    .map((meal) => meal.mealBreak);
}

/** Only a checked-in shoot stays on the clock after midnight. */
function ensureCheckIn(shoot) {
  return { ...shoot, checkInAt: shoot.checkInAt ?? getCheckInInstant(shoot, shoot.callTime) };
}

/** Records the arrival. Pay runs from call whenever the actor checks in. */
export function recordCheckIn(savedShoot, clock) {
  return applyTransition(savedShoot, clock, (shoot) => ({
    shoot: { ...shoot, checkInAt: shoot.checkInAt ?? new Date(clock.now).toISOString() },
  }));
}

/** Opens a meal, which replaces the next planned one so that it is not deducted twice. */
export function startMeal(savedShoot, clock) {
  return applyTransition(savedShoot, clock, (shoot, clockMinute) => {
    if (clockMinute < 0) {
      return { refusal: 'before_call' };
    }
    if (clockMinute === MINUTES_PER_DAY) {
      return { refusal: 'over_24_hours' };
    }
    if (partitionMeals(shoot, clockMinute).currentMeal) {
      return { refusal: 'meal_in_progress' };
    }
    const [replacedMeal, ...plannedMeals] = listPlannedMealBreaks(shoot, clockMinute);
    const start = addClockMinutes(shoot.callTime, clockMinute);
    const openMeal = { start, end: null, isPaid: replacedMeal?.isPaid ?? false };
    return {
      shoot: {
        ...ensureCheckIn(shoot),
        mealBreaks: [...closeMealBreaks(shoot, clockMinute), openMeal, ...plannedMeals],
      },
    };
  });
}

/** Ends the current meal. One that ends in the minute it started is removed as an accidental tap. */
export function endMeal(savedShoot, clock) {
  return applyTransition(savedShoot, clock, (shoot, clockMinute) => {
    if (!partitionMeals(shoot, clockMinute).currentMeal) {
      return { refusal: 'no_meal_in_progress' };
    }
    const mealBreaks = [
      ...closeMealBreaks(shoot, clockMinute),
      ...listPlannedMealBreaks(shoot, clockMinute),
    ];
    return { shoot: { ...shoot, mealBreaks } };
  });
}

/** Sets the wrap time and `wrapsNextDay`, ends the current meal and removes later ones. */
export function wrapShoot(savedShoot, clock) {
  return applyTransition(savedShoot, clock, (shoot, clockMinute) =>
    clockMinute > 0 ? { shoot: wrapAtMinute(shoot, clockMinute) } : { refusal: 'before_call' },
  );
}

/** Removes an estimated or accidental wrap time, so that the clock runs. */
export function clearWrap(savedShoot, clock) {
  const unwrappedShoot = { ...savedShoot, wrapTime: null, wrapsNextDay: false };
  return applyTransition(unwrappedShoot, clock, (shoot, clockMinute) => ({
    shoot: clockMinute < 0 ? shoot : ensureCheckIn(shoot),
  }));
}
