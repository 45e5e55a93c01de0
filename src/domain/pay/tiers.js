import { hasFixedPay } from './contracts';
import {
  BASE_DAY_HOURS,
  getAdjustedRateCents,
  getDayFactor,
  getGuaranteedHours,
  hasQuotedHours,
  isFurtherDay,
} from './dayRate';
import {
  DOUBLE_TIME_FACTOR,
  getDailyOvertimeCapCents,
  getOvertimeRate,
  priceMinutes,
} from './hourlyRate';
import { getPeriodUnit, hasPeriodRate } from './periodUnits';
import { getWeeklyDoubleTimeMinute, isInWorkWeek, WEEKLY_DOUBLE_AFTER_HOURS } from './weekTotals';
import { clampNumber } from '../arithmetic';
import { MINUTES_PER_HOUR } from '../dates';
import { clipIntervals, sumIntervalMinutes } from '../times/intervals';

function getDailyThresholds(shoot) {
  const { payRules } = shoot;
  const quotedHours = hasQuotedHours(shoot) ? getGuaranteedHours(shoot) : 0;
  const overtimeHour = Math.max(quotedHours, payRules.overtimeAfterHours);
  const isCapped = getAdjustedRateCents(shoot) > getDailyOvertimeCapCents(payRules);
  const doubleTimeHour = isCapped ? Infinity : (payRules.doubleAfterHours ?? Infinity);
  return {
    overtimeMinute: overtimeHour * MINUTES_PER_HOUR,
    overtimeFactor: Math.max(payRules.overtimeFactor, getDayFactor(shoot)),
    doubleTimeMinute: Math.max(overtimeHour, doubleTimeHour) * MINUTES_PER_HOUR,
  };
}

/** On a day outside the period's hours, the day's share of the rate covers a fixed number of hours. */
function getExtraDayThresholds(shoot, doubleTimeMinute) {
  const hours = isFurtherDay(shoot) ? BASE_DAY_HOURS : WEEKLY_DOUBLE_AFTER_HOURS;
  return {
    overtimeMinute: Math.min(hours * MINUTES_PER_HOUR, doubleTimeMinute),
    overtimeFactor: Math.max(shoot.payRules.overtimeFactor, getDayFactor(shoot)),
    doubleTimeMinute,
  };
}

function getPeriodThresholds(shoot) {
  const doubleTimeMinute = getWeeklyDoubleTimeMinute(shoot);
  if (!isInWorkWeek(shoot)) {
    return getExtraDayThresholds(shoot, doubleTimeMinute);
  }
  const remainingMinutes =
    getPeriodUnit(shoot).hours * MINUTES_PER_HOUR - (shoot.weekTotals?.earlierMinutes ?? 0);
  return {
    overtimeMinute: clampNumber(remainingMinutes, 0, doubleTimeMinute),
    overtimeFactor: shoot.payRules.overtimeFactor,
    doubleTimeMinute,
  };
}

/** Returns the straight-time, overtime and double-time intervals in worked minutes. Any can be empty. */
export function listTiers(shoot) {
  const { overtimeMinute, overtimeFactor, doubleTimeMinute } = hasPeriodRate(shoot)
    ? getPeriodThresholds(shoot)
    : getDailyThresholds(shoot);
  return [
    {
      tier: 'straight_time',
      factor: getDayFactor(shoot),
      startMinute: 0,
      endMinute: overtimeMinute,
    },
    {
      tier: 'overtime',
      factor: overtimeFactor,
      startMinute: overtimeMinute,
      endMinute: doubleTimeMinute,
    },
    {
      tier: 'double_time',
      factor: DOUBLE_TIME_FACTOR,
      startMinute: doubleTimeMinute,
      endMinute: Infinity,
    },
  ];
}

export function countStraightTimeMinutes(shoot, payableMinutes) {
  const [straightTime] = listTiers(shoot);
  return Math.min(payableMinutes, straightTime.endMinute);
}

/** Returns the parts of the overtime and double-time tiers that `payableMinutes` reach. */
export function listOvertimeTiers(shoot, payableMinutes) {
  const [, ...overtimeTiers] = listTiers(shoot);
  return clipIntervals(overtimeTiers, 0, payableMinutes);
}

/** Returns when the day's first overtime starts and what an hour of it pays, or null if never. */
export function getOvertimeTerms(shoot) {
  const [firstTier] = hasFixedPay(shoot) ? [] : listOvertimeTiers(shoot, Infinity);
  if (!firstTier) {
    return null;
  }
  const { startMinute, factor } = firstTier;
  return {
    afterHours: startMinute / MINUTES_PER_HOUR,
    factor,
    hourlyRateCents: priceMinutes(getOvertimeRate(shoot), MINUTES_PER_HOUR, factor),
  };
}

/** Splits the workday's payable intervals where the tier changes, in elapsed minutes from call. */
export function listTierSegments(shoot, { payableIntervals }) {
  const tiers = listTiers(shoot);
  return payableIntervals.flatMap(({ startMinute, endMinute }, index) => {
    const unpaidMinutes = startMinute - sumIntervalMinutes(payableIntervals.slice(0, index));
    const shiftedTiers = tiers.map((tier) => ({
      ...tier,
      startMinute: tier.startMinute + unpaidMinutes,
      endMinute: tier.endMinute + unpaidMinutes,
    }));
    return clipIntervals(shiftedTiers, startMinute, endMinute);
  });
}
