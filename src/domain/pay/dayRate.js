import { hasFixedPay, isNonUnionContract } from './contracts';
import { getPeriodUnit } from './periodUnits';
import { getShareCents, multiplyCents } from '../arithmetic';
import { sumBy } from '../collections';
import { isWeekend, MINUTES_PER_HOUR } from '../dates';

export const BASE_DAY_HOURS = 8;
export const BASE_DAY_MINUTES = BASE_DAY_HOURS * MINUTES_PER_HOUR;
export const WORK_WEEK_DAYS = 5;

const DAY_FACTORS = { regular: 1, sixth_day: 1.5, seventh_day: 2, holiday: 2 };

/** Returns true for the fourth or a later day of a three-day period. */
export function isFurtherDay(shoot) {
  return shoot.rateUnit === 'three_day' && getPeriodIndex(shoot) >= getPeriodUnit(shoot).dayCount;
}

function getPeriodIndex({ weekTotals }) {
  return weekTotals?.earlierDayCount ?? 0;
}

/**
 * Returns one day's rate × each multiplier ÷ `divisor`, rounded once. The first three days of a
 * three-day period sum to the rate exactly.
 */
export function multiplyDayRate(shoot, multipliers, divisor = 1) {
  const { rateCents, rateUnit } = shoot;
  const daysPerUnit = getPeriodUnit(shoot)?.dayCount ?? 1;
  if (rateUnit === 'three_day' && !isFurtherDay(shoot)) {
    const shareCents = getShareCents(rateCents, daysPerUnit, getPeriodIndex(shoot));
    return multiplyCents(shareCents, multipliers, divisor);
  }
  const unitsPerDay = rateUnit === 'hourly' ? BASE_DAY_HOURS : 1;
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

/** Returns true if the contract's weekend factor applies to the date and exceeds the day type's. */
export function hasWeekendPay({ payRules, dayType, date }) {
  return payRules.weekendFactor > DAY_FACTORS[dayType] && isWeekend(date);
}

export function getDayFactor(shoot) {
  if (hasFixedPay(shoot)) {
    return 1;
  }
  return hasWeekendPay(shoot) ? shoot.payRules.weekendFactor : DAY_FACTORS[shoot.dayType];
}

/** Returns true for a non-union daily rate, which is quoted with its hours: "187/10". */
export function hasQuotedHours({ contractType, rateUnit }) {
  return rateUnit === 'daily' && isNonUnionContract(contractType);
}

/** Returns the number of hours that the day rate covers. */
export function getGuaranteedHours(shoot) {
  return hasQuotedHours(shoot) ? (shoot.guaranteedHours ?? BASE_DAY_HOURS) : BASE_DAY_HOURS;
}

/** Returns true if a quoted rate includes the overtime of its guarantee. */
export function includesGuaranteeOvertime({ ruleOverrides, payRules }) {
  return ruleOverrides?.guaranteeIncludesOvertime ?? payRules.guaranteeIncludesOvertime;
}

/** Returns the lowest `overtimeAfterHours` at which no hour earns both the day rate and overtime. */
export function getMinOvertimeHours(shoot) {
  return shoot.rateUnit === 'daily' && !hasQuotedHours(shoot) ? BASE_DAY_HOURS : 0;
}
