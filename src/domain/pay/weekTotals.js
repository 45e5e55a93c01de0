import { requiresTimes } from './contracts';
import { sumBaseRateAdjustments } from './dayRate';
import { buildWorkday, hasCallAndWrap } from './workday';
import { sumBy } from '../collections';
import { MINUTES_PER_HOUR } from '../dates';
import { compareShoots } from '../times/shootOrder';
import { validateShootTimes } from '../times/timeValidation';

export const WEEKLY_DOUBLE_AFTER_HOURS = 10;

const EXTRA_DAY_TYPES = ['sixth_day', 'seventh_day'];

// Each later day of a period reads the same earlier days.
const weekMinutesByShoot = new WeakMap();

/** False for a sixth or seventh day, whose hours do not count toward weekly overtime. */
export function isInWorkWeek({ dayType }) {
  return !EXTRA_DAY_TYPES.includes(dayType);
}

/** A weekly rate has its own threshold under every contract, unless the actor overrides it. */
export function getWeeklyDoubleTimeMinute({ ruleOverrides = {} }) {
  const { doubleAfterHours = WEEKLY_DOUBLE_AFTER_HOURS } = ruleOverrides;
  return (doubleAfterHours ?? Infinity) * MINUTES_PER_HOUR;
}

function countWeekMinutes(shoot) {
  const isCounted =
    isInWorkWeek(shoot) &&
    requiresTimes(shoot) &&
    hasCallAndWrap(shoot) &&
    validateShootTimes(shoot).length === 0;
  return isCounted
    ? Math.min(buildWorkday(shoot).payableMinutes, getWeeklyDoubleTimeMinute(shoot))
    : 0;
}

function getWeekMinutes(shoot) {
  if (!weekMinutesByShoot.has(shoot)) {
    weekMinutesByShoot.set(shoot, countWeekMinutes(shoot));
  }
  return weekMinutesByShoot.get(shoot);
}

/**
 * Returns what the `otherShoots` of a weekly period contribute to the pay of `shoot`. The engine
 * reads it from `shoot.weekTotals`, and without it prices the shoot as its period's only day.
 */
export function calculateWeekTotals(shoot, otherShoots) {
  const earlierShoots = otherShoots.filter((other) => compareShoots(other, shoot) < 0);
  return {
    earlierMinutes: sumBy(earlierShoots, getWeekMinutes),
    otherAdjustmentCents: sumBy(otherShoots, sumBaseRateAdjustments),
  };
}
