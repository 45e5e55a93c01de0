import { requiresTimes } from './contracts';
import { isFurtherDay, sumBaseRateAdjustments } from './dayRate';
import { buildWorkday } from './workday';
import { memoizeByIdentity, sumBy } from '../collections';
import { MINUTES_PER_HOUR } from '../dates';
import { compareShoots } from '../times/shootOrder';
import { hasCallAndWrap } from '../times/shootTimes';
import { validateShootTimes } from '../times/timeValidation';

export const WEEKLY_DOUBLE_AFTER_HOURS = 10;

const EXTRA_DAY_TYPES = ['sixth_day', 'seventh_day'];

/** Returns false for a sixth, seventh or further day, whose hours the period does not count. */
export function isInWorkWeek(shoot) {
  return !EXTRA_DAY_TYPES.includes(shoot.dayType) && !isFurtherDay(shoot);
}

/** Returns the worked minute at which double time starts on a period rate, under any contract. */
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

// Memoized, because every later day of a period needs the minutes of each earlier day.
const getWeekMinutes = memoizeByIdentity(countWeekMinutes);

/**
 * Returns what the `otherShoots` of a period contribute to the pay of `shoot`. The engine
 * reads it from `shoot.weekTotals`, and without it prices the shoot as its period's only day.
 */
export function calculateWeekTotals(shoot, otherShoots) {
  const earlierShoots = otherShoots.filter((other) => compareShoots(other, shoot) < 0);
  return {
    earlierDayCount: earlierShoots.length,
    earlierMinutes: sumBy(earlierShoots, getWeekMinutes),
    otherAdjustmentCents: sumBy(otherShoots, sumBaseRateAdjustments),
  };
}
