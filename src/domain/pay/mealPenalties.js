import { hasFixedPay } from './contracts';
import { getAdjustedRateCents } from './dayRate';
import { getHourlyRate, getHourlyRateCents, priceMinutes } from './hourlyRate';
import { createPayLine } from './payLines';
import { sumBy } from '../collections';
import { MINUTES_PER_HOUR } from '../dates';
import { countIntervalMinutes, invertIntervals } from '../times/intervals';

export const MEAL_DEADLINE_MINUTES = 360;
export const MEAL_PENALTY_STEP_MINUTES = 30;
export const MEAL_GRACE_MINUTES = 12;

function countPenaltySteps(intervalMinutes) {
  if (intervalMinutes <= MEAL_DEADLINE_MINUTES) {
    return 0;
  }
  return Math.ceil((intervalMinutes - MEAL_DEADLINE_MINUTES) / MEAL_PENALTY_STEP_MINUTES);
}

/**
 * Returns the minutes at the end of a work interval that are exempt from penalties.
 * @param {object} [meal] The meal that ends the interval; undefined if the wrap ends it.
 */
function countExemptMinutes({ changeOutMinutes, payRules }, intervalMinutes, meal) {
  if (!meal) {
    return changeOutMinutes <= payRules.changeOutExemptMinutes ? changeOutMinutes : 0;
  }
  const isWithinGrace = intervalMinutes <= MEAL_DEADLINE_MINUTES + MEAL_GRACE_MINUTES;
  return meal.isGrace && isWithinGrace ? MEAL_GRACE_MINUTES : 0;
}

/** Returns `{ intervalMinutes, stepCount }` for each interval without a meal, from call on. */
function listWorkIntervals(shoot, { meals, wrapMinute }) {
  return invertIntervals(meals, wrapMinute).map((interval, index) => {
    const intervalMinutes = countIntervalMinutes(interval);
    const exemptMinutes = countExemptMinutes(shoot, intervalMinutes, meals[index]);
    return { intervalMinutes, stepCount: countPenaltySteps(intervalMinutes - exemptMinutes) };
  });
}

function hasLateMeal(shoot, workday) {
  return listWorkIntervals(shoot, workday).some(({ stepCount }) => stepCount > 0);
}

/** A line or null for each interval without a meal; `intervalIndex` 0 is the interval from call. */
export function calculateMealPenaltyLines(shoot, workday) {
  const { mealPenaltyStepsCents } = shoot.payRules;
  const lastStepCents = mealPenaltyStepsCents.at(-1) ?? 0;
  return listWorkIntervals(shoot, workday).map(({ intervalMinutes, stepCount }, intervalIndex) => {
    if (stepCount === 0) {
      return null;
    }
    const stepsCents = Array.from(
      { length: stepCount },
      (_step, stepIndex) => mealPenaltyStepsCents[stepIndex] ?? lastStepCents,
    );
    return createPayLine({
      id: `meal_penalty_${intervalIndex}`,
      kind: 'meal_penalty',
      amountCents: sumBy(stepsCents, (stepCents) => stepCents),
      quantities: { intervalIndex, intervalMinutes, stepsCents },
    });
  });
}

export function calculateMealPremiumLine(shoot, workday) {
  const { mealPremiumHours } = shoot.payRules;
  if (mealPremiumHours === 0 || !hasLateMeal(shoot, workday)) {
    return null;
  }
  const minutes = mealPremiumHours * MINUTES_PER_HOUR;
  const hourlyRate = getHourlyRate(shoot, getAdjustedRateCents(shoot));
  return createPayLine({
    id: 'meal_premium',
    kind: 'meal_penalty',
    amountCents: priceMinutes(hourlyRate, minutes),
    quantities: { minutes, hourlyRateCents: getHourlyRateCents(hourlyRate) },
  });
}

function hasPenaltySteps({ payRules }) {
  return payRules.mealPenaltyStepsCents.some((stepCents) => stepCents > 0);
}

/** Returns true if a late meal earns a penalty or a premium on this day. */
export function canEarnMealPenalty(shoot) {
  return !hasFixedPay(shoot) && (hasPenaltySteps(shoot) || shoot.payRules.mealPremiumHours > 0);
}

/**
 * Returns the minute after which the next meal penalty or premium is earned, or null if none can be.
 * The result and `elapsedMinute`, the current time, are in minutes from call.
 */
export function getNextPenaltyMinute(shoot, { meals }, elapsedMinute) {
  const isOnlyPremiumEarned =
    !hasPenaltySteps(shoot) && hasLateMeal(shoot, { meals, wrapMinute: elapsedMinute });
  if (!canEarnMealPenalty(shoot) || isOnlyPremiumEarned) {
    return null;
  }
  const startMinute = meals.at(-1)?.endMinute ?? 0;
  const stepCount = countPenaltySteps(elapsedMinute - startMinute);
  return startMinute + MEAL_DEADLINE_MINUTES + stepCount * MEAL_PENALTY_STEP_MINUTES;
}

/** Counts the penalty steps in `payLines`. A meal premium counts as one step. */
export function countMealPenalties(payLines) {
  return sumBy(payLines, ({ id, quantities }) =>
    id === 'meal_premium' ? 1 : (quantities.penaltyCount ?? quantities.stepsCents?.length ?? 0),
  );
}
