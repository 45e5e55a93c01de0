import { countIntervalMinutes, invertIntervals } from './intervals';
import { createPayLine } from './payLines';
import { sumBy } from '../collections';

export const MEAL_DEADLINE_MINUTES = 360;
export const MEAL_PENALTY_STEP_MINUTES = 30;

function countPenaltySteps(intervalMinutes) {
  if (intervalMinutes <= MEAL_DEADLINE_MINUTES) {
    return 0;
  }
  return Math.ceil((intervalMinutes - MEAL_DEADLINE_MINUTES) / MEAL_PENALTY_STEP_MINUTES);
}

/** Returns the longest that an interval of `intervalMinutes` can run without a further penalty. */
export function getNextPenaltyThreshold(intervalMinutes) {
  return MEAL_DEADLINE_MINUTES + countPenaltySteps(intervalMinutes) * MEAL_PENALTY_STEP_MINUTES;
}

/** One line for each interval without a meal; `intervalIndex` 0 is the interval from call. */
export function calculateMealPenaltyLines({ payRules }, { meals, wrapMinute }) {
  const { mealPenaltyStepsCents } = payRules;
  return invertIntervals(meals, wrapMinute).map((interval, intervalIndex) => {
    const intervalMinutes = countIntervalMinutes(interval);
    const stepsCents = Array.from(
      { length: countPenaltySteps(intervalMinutes) },
      (_step, stepIndex) => mealPenaltyStepsCents[stepIndex] ?? mealPenaltyStepsCents.at(-1),
    );
    return createPayLine({
      id: `meal_penalty_${intervalIndex}`,
      kind: 'meal_penalty',
      amountCents: sumBy(stepsCents, (stepCents) => stepCents),
      quantities: { intervalIndex, intervalMinutes, stepsCents },
    });
  });
}

/** Counts the penalties in `payLines`, as a voucher states them. */
export function countMealPenalties(payLines) {
  return sumBy(payLines, (line) => line.quantities.stepsCents?.length ?? 0);
}
