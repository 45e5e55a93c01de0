import { calculateGuarantee, calculatePay } from './calculatePay';
import { hasFixedPay, requiresTimes } from './contracts';
import { hasOpenMealQuestion } from './mealQuestion';
import { applyPayEdits, overrideLines } from './payEdits';
import { calculateGrossCents } from './payLines';
import { calculateWeekTotals } from './weekTotals';
import { memoizeByIdentity, sumBy } from '../collections';
import { hasPlannedTimes } from '../times/plannedTimes';
import { hasCallAndWrap } from '../times/shootTimes';
import { validateShootTimes } from '../times/timeValidation';

/** Returns the Day's shoot with the `fittingMinutes` and `weekTotals` that other records imply. */
export function resolveDayShoot({ shoot, hasFitting, periodShoots = [] }) {
  const derivedFittingMinutes = hasFitting ? shoot.payRules.fittingMinimumMinutes : 0;
  // A fitting day derives its duration from its times instead.
  const fittingMinutes =
    shoot.fittingMinutes ?? (shoot.workType === 'fitting' ? null : derivedFittingMinutes);
  const otherShoots = periodShoots.filter(({ id }) => id !== shoot.id);
  return { ...shoot, fittingMinutes, weekTotals: calculateWeekTotals(shoot, otherShoots) };
}

function getPayBasis(shoot) {
  if (shoot.isCanceled) {
    return 'actual';
  }
  if (validateShootTimes(shoot).length > 0) {
    return 'invalid';
  }
  if (!hasCallAndWrap(shoot)) {
    return requiresTimes(shoot) ? 'guarantee' : 'actual';
  }
  if (hasOpenMealQuestion(shoot)) {
    return 'meal_unanswered';
  }
  return hasPlannedTimes(shoot) && !hasFixedPay(shoot) ? 'planned' : 'actual';
}

/** Returns true if a day with this `basis` of `getDayPay` is priced without its times. */
export function isGuaranteeBasis(basis) {
  return basis === 'guarantee' || basis === 'invalid';
}

function editPayLines(payLines, { shoot, paycheck }) {
  if (!paycheck) {
    return payLines;
  }
  // A canceled day ignores custom lines and overrides of work lines. They stay in the Paycheck.
  return shoot.isCanceled
    ? overrideLines(payLines, paycheck.lineOverrides)
    : applyPayEdits(payLines, paycheck);
}

function calculateDayPay(day) {
  const shoot = resolveDayShoot(day);
  const basis = getPayBasis(shoot);
  const pay = isGuaranteeBasis(basis) ? calculateGuarantee(shoot) : calculatePay(shoot);
  const isWithheld = ({ kind }) => basis === 'meal_unanswered' && kind === 'meal_penalty';
  const payLines = editPayLines(
    pay.payLines.filter((line) => !isWithheld(line)),
    day,
  );
  return { ...pay, payLines, grossCents: calculateGrossCents(payLines), basis };
}

/**
 * Returns a Day's `calculatePay` result with the actor's edits, memoized by the Day's identity. A
 * draft needs only `shoot`. `basis` names the input of the calculation:
 * - 'actual': times that happened, or none where none are required
 * - 'planned': at least one planned time
 * - 'meal_unanswered': a Wrap tap left the meal question open, so meal penalties are withheld
 * - 'guarantee': a required time is missing, so the day counts at its guarantee
 * - 'invalid': the times contradict each other, with the same effect
 */
export const getDayPay = memoizeByIdentity(calculateDayPay);

export function sumGrossCents(days) {
  return sumBy(days, (day) => getDayPay(day).grossCents);
}

/** Returns copies of `days` with `changes` applied to `shootIds`, in `shoot` and `periodShoots`. */
export function applyShootChanges(days, shootIds, changes) {
  const changeShoot = (shoot) => (shootIds.includes(shoot.id) ? { ...shoot, ...changes } : shoot);
  return days.map((day) => ({
    ...day,
    shoot: changeShoot(day.shoot),
    periodShoots: day.periodShoots.map(changeShoot),
  }));
}

/** Returns true if the Day's pay has a line with the id and the amount of `line`. */
export function hasPayLine(day, line) {
  return getDayPay(day).payLines.some(
    ({ id, amountCents }) => id === line.id && amountCents === line.amountCents,
  );
}
