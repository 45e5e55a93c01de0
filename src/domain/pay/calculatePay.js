import {
  calculateAdjustmentLines,
  calculateFittingLine,
  calculateForcedCallLine,
  calculateMileageLine,
} from './allowances';
import { calculateMealPenaltyLines } from './mealPenalties';
import { calculateNightPremiumLine } from './nightPremium';
import { calculateGrossCents } from './payLines';
import { calculateBaseLine, calculateGoldenTimeLine, calculateOvertimeLines } from './wages';
import { buildWorkday } from './workday';

/**
 * Calculates a shoot's pay under its own `payRules`, as docs/pay-rules.md describes. The shoot must
 * have a wrap time and pass `validateShootTimes`. Lines of zero cents are omitted.
 * @returns {{ workedMinutes: number, payLines: object[], grossCents: number }}
 */
export function calculatePay(shoot) {
  if (!Number.isSafeInteger(shoot.rateCents) || shoot.rateCents <= 0) {
    throw new RangeError(`rateCents must be a positive integer, received ${shoot.rateCents}`);
  }
  const workday = buildWorkday(shoot);
  const payLines = [
    calculateBaseLine(shoot, workday),
    ...calculateOvertimeLines(shoot, workday),
    calculateGoldenTimeLine(shoot, workday),
    ...calculateMealPenaltyLines(shoot, workday),
    calculateNightPremiumLine(shoot, workday),
    calculateFittingLine(shoot),
    calculateMileageLine(shoot),
    ...calculateAdjustmentLines(shoot),
    calculateForcedCallLine(shoot),
  ].filter((line) => line.amountCents !== 0);
  return {
    workedMinutes: workday.workedMinutes,
    payLines,
    grossCents: calculateGrossCents(payLines),
  };
}
