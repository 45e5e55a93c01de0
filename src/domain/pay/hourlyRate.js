// An hourly rate is the fraction `{ cents, minutes }`, so that a line is rounded only once.
import {
  getAdjustedRateCents,
  getGuaranteedHours,
  includesGuaranteeOvertime,
  sumBaseRateAdjustments,
} from './dayRate';
import { getPeriodUnit, hasPeriodRate } from './periodUnits';
import { multiplyCents } from '../arithmetic';
import { MINUTES_PER_HOUR } from '../dates';

export const DOUBLE_TIME_FACTOR = 2;

/**
 * Returns the hours by which the day rate is divided. If the rate includes overtime, each guaranteed
 * hour is weighted by its factor: a 10-hour guarantee gives 8 + 2 × 1.5 = 11.
 */
function getRateDivisorHours(shoot) {
  const hours = getGuaranteedHours(shoot);
  const { overtimeAfterHours, overtimeFactor, doubleAfterHours } = shoot.payRules;
  if (!includesGuaranteeOvertime(shoot) || shoot.rateUnit !== 'daily') {
    return hours;
  }
  const straightHours = Math.min(hours, overtimeAfterHours);
  const doubleHours = Math.max(0, hours - Math.max(straightHours, doubleAfterHours ?? hours));
  const overtimeHours = hours - straightHours - doubleHours;
  return straightHours + overtimeHours * overtimeFactor + doubleHours * DOUBLE_TIME_FACTOR;
}

/** Returns the hourly rate of `dayRateCents` under the shoot's guarantee. */
export function getHourlyRate(shoot, dayRateCents) {
  return {
    cents: dayRateCents,
    minutes: Math.round(getRateDivisorHours(shoot) * MINUTES_PER_HOUR),
  };
}

function getPeriodOvertimeRate(shoot) {
  const { capRule, hours } = getPeriodUnit(shoot);
  const { rateCents, payRules, weekTotals } = shoot;
  const adjustmentCents = sumBaseRateAdjustments(shoot) + (weekTotals?.otherAdjustmentCents ?? 0);
  const adjustedCents = Math.max(0, rateCents + adjustmentCents);
  return {
    cents: Math.min(adjustedCents, payRules[capRule] ?? Infinity),
    minutes: hours * MINUTES_PER_HOUR,
  };
}

export function getDailyOvertimeCapCents({ overtimeCapScaleMultiple, scaleRateCents }) {
  return overtimeCapScaleMultiple === null
    ? Infinity
    : multiplyCents(scaleRateCents, [overtimeCapScaleMultiple]);
}

/** Returns the hourly rate for overtime: that of the adjusted rate, up to the contract's cap. */
export function getOvertimeRate(shoot) {
  if (hasPeriodRate(shoot)) {
    return getPeriodOvertimeRate(shoot);
  }
  const capCents = getDailyOvertimeCapCents(shoot.payRules);
  return getHourlyRate(shoot, Math.min(getAdjustedRateCents(shoot), capCents));
}

/** Returns the cents of one hour, not rounded. */
export function getHourlyRateCents({ cents, minutes }) {
  return (cents * MINUTES_PER_HOUR) / minutes;
}

export function priceMinutes(hourlyRate, minutes, factor = 1) {
  return multiplyCents(hourlyRate.cents, [minutes, factor], hourlyRate.minutes);
}
