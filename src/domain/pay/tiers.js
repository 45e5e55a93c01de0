import { getAdjustedRateCents, getDayFactor } from './dayRate';
import { clipIntervals, sumIntervalMinutes } from './intervals';
import { multiplyCents } from '../arithmetic';
import { MINUTES_PER_HOUR } from '../dates';

const DOUBLE_TIME_FACTOR = 2;

/** Returns the day rate that overtime is based on: the adjusted rate, up to the contract's cap. */
export function getOvertimeRateCents(shoot) {
  const { overtimeCapScaleMultiple, scaleRateCents } = shoot.payRules;
  const adjustedRateCents = getAdjustedRateCents(shoot);
  if (overtimeCapScaleMultiple === null) {
    return adjustedRateCents;
  }
  return Math.min(adjustedRateCents, multiplyCents(scaleRateCents, [overtimeCapScaleMultiple]));
}

/** Returns each tier's `{ tier, factor }` as an interval of accumulated worked minutes. */
export function listTiers(shoot) {
  const { overtimeAfterHours, overtimeFactor, doubleAfterHours } = shoot.payRules;
  const dayFactor = getDayFactor(shoot);
  const isCapped = getOvertimeRateCents(shoot) < getAdjustedRateCents(shoot);
  const overtimeMinute = overtimeAfterHours * MINUTES_PER_HOUR;
  const doubleTimeMinute = isCapped ? Infinity : doubleAfterHours * MINUTES_PER_HOUR;
  return [
    { tier: 'straight_time', factor: dayFactor, startMinute: 0, endMinute: overtimeMinute },
    {
      tier: 'overtime',
      factor: Math.max(overtimeFactor, dayFactor),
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
