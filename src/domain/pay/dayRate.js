import { hasFixedPay, isNonUnionContract } from './contracts';
import { multiplyCents } from '../arithmetic';
import { sumBy } from '../collections';
import { MINUTES_PER_HOUR } from '../dates';

export const BASE_DAY_HOURS = 8;
export const BASE_DAY_MINUTES = BASE_DAY_HOURS * MINUTES_PER_HOUR;
export const WORK_WEEK_DAYS = 5;

const DAY_FACTORS = { regular: 1, sixth_day: 1.5, seventh_day: 2, holiday: 2 };

/** Returns one day's rate × each multiplier ÷ `divisor`, rounded once. */
export function multiplyDayRate({ rateCents, rateUnit }, multipliers, divisor = 1) {
  const unitsPerDay = rateUnit === 'hourly' ? BASE_DAY_HOURS : 1;
  const daysPerUnit = rateUnit === 'weekly' ? WORK_WEEK_DAYS : 1;
  return multiplyCents(rateCents, [unitsPerDay, ...multipliers], daysPerUnit * divisor);
}

export function getDayRateCents(shoot) {
  return multiplyDayRate(shoot, []);
}

export function sumBaseRateAdjustments({ adjustments }) {
  return sumBy(adjustments, ({ isBaseRateAdjustment, amountCents }) =>
    isBaseRateAdjustment ? amountCents : 0,
  );
}

/** Returns the day rate plus the adjustments with `isBaseRateAdjustment`. */
export function getAdjustedRateCents(shoot) {
  return Math.max(0, getDayRateCents(shoot) + sumBaseRateAdjustments(shoot));
}

export function getDayFactor(shoot) {
  return hasFixedPay(shoot) ? 1 : DAY_FACTORS[shoot.dayType];
}

/** Returns true for a non-union daily rate, which is quoted with its hours: "187/10". */
export function hasQuotedHours({ contractType, rateUnit }) {
  return rateUnit === 'daily' && isNonUnionContract(contractType);
}

/** Returns the number of hours that the day rate covers. */
export function getGuaranteedHours(shoot) {
  return hasQuotedHours(shoot) ? (shoot.guaranteedHours ?? BASE_DAY_HOURS) : BASE_DAY_HOURS;
}
