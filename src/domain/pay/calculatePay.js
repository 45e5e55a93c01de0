import {
  calculateAdjustmentLines,
  calculateFittingLine,
  calculateForcedCallLine,
  calculateMileageLine,
} from './allowances';
import { hasFixedPay, requiresTimes } from './contracts';
import { calculateMealPenaltyLines, calculateMealPremiumLine } from './mealPenalties';
import { calculateNightPremiumLine } from './nightPremium';
import { calculateGrossCents } from './payLines';
import {
  calculateBaseLine,
  calculateCancellationLine,
  calculateGoldenTimeLine,
  calculateOvertimeLines,
} from './wages';
import { buildWorkday } from './workday';
import { hasCallAndWrap } from '../times/shootTimes';

function listTimeLines(shoot, workday) {
  return [
    ...calculateOvertimeLines(shoot, workday),
    calculateGoldenTimeLine(shoot, workday),
    ...calculateMealPenaltyLines(shoot, workday),
    calculateMealPremiumLine(shoot, workday),
    calculateNightPremiumLine(shoot, workday),
  ];
}

/** An item is null where a rule does not apply. */
function listPayLines(shoot, workday) {
  if (shoot.isCanceled) {
    return [calculateCancellationLine(shoot)];
  }
  const allowanceLines = [calculateMileageLine(shoot), ...calculateAdjustmentLines(shoot)];
  if (hasFixedPay(shoot)) {
    return [calculateBaseLine(shoot, workday), ...allowanceLines];
  }
  const timeLines = workday ? listTimeLines(shoot, workday) : [];
  const fittingLine = calculateFittingLine(shoot, workday?.workedMinutes ?? 0);
  const wageLines =
    shoot.workType === 'fitting'
      ? [fittingLine, ...timeLines]
      : [calculateBaseLine(shoot, workday), ...timeLines, fittingLine];
  return [...wageLines, ...allowanceLines, calculateForcedCallLine(shoot)];
}

function priceWorkday(shoot, workday) {
  if (!Number.isSafeInteger(shoot.rateCents) || shoot.rateCents <= 0) {
    throw new RangeError(`rateCents must be a positive integer, received ${shoot.rateCents}`);
  }
  const payLines = listPayLines(shoot, workday).filter((line) => line && line.amountCents !== 0);
  return {
    workedMinutes: workday?.workedMinutes ?? 0,
    payLines,
    grossCents: calculateGrossCents(payLines),
  };
}

/**
 * Calculates a shoot's pay under its own `payRules`, as docs/pay-rules.md describes. The shoot must
 * pass `validateShootTimes`, and have a call and a wrap time if it `requiresTimes`. Lines of zero
 * cents are omitted.
 * @returns {{ workedMinutes: number, payLines: object[], grossCents: number }}
 */
export function calculatePay(shoot) {
  const hasWorkday = requiresTimes(shoot) || (hasCallAndWrap(shoot) && !shoot.isCanceled);
  return priceWorkday(shoot, hasWorkday ? buildWorkday(shoot) : null);
}

/** Like `calculatePay`, but ignores the times: the guaranteed hours and the allowances. */
export function calculateGuarantee(shoot) {
  return priceWorkday(shoot, null);
}
