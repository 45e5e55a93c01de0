import { sumBy } from '../collections';
import { MINUTES_PER_HOUR } from '../dates';

export const BASE_DAY_HOURS = 8;
export const BASE_DAY_MINUTES = BASE_DAY_HOURS * MINUTES_PER_HOUR;

const DAY_FACTORS = { regular: 1, sixth_day: 1.5, seventh_day: 2, holiday: 2 };

export function getDayRateCents({ rateCents, rateUnit }) {
  return rateUnit === 'hourly' ? rateCents * BASE_DAY_HOURS : rateCents;
}

/** Returns the day rate plus the adjustments that raise it. */
export function getAdjustedRateCents(shoot) {
  const baseRateAdjustments = shoot.adjustments.filter(
    (adjustment) => adjustment.isBaseRateAdjustment,
  );
  const adjustmentCents = sumBy(baseRateAdjustments, (adjustment) => adjustment.amountCents);
  return Math.max(0, getDayRateCents(shoot) + adjustmentCents);
}

export function getDayFactor({ dayType }) {
  return DAY_FACTORS[dayType];
}

/** True for a union contract whose day rate is below scale. */
export function isBelowScale(shoot) {
  return (
    shoot.contractType !== 'standard' && getDayRateCents(shoot) < shoot.payRules.scaleRateCents
  );
}
