import { hasFixedPay } from './contracts';
import {
  BASE_DAY_MINUTES,
  getAdjustedRateCents,
  getDayFactor,
  getDayRateCents,
  getGuaranteedHours,
  hasWeekendPay,
  multiplyDayRate,
} from './dayRate';
import { getHourlyRate, getHourlyRateCents, getOvertimeRate, priceMinutes } from './hourlyRate';
import { createPayLine } from './payLines';
import { getPeriodUnit, hasPeriodRate } from './periodUnits';
import { countStraightTimeMinutes, listOvertimeTiers } from './tiers';
import { isInWorkWeek } from './weekTotals';
import { PERCENT } from '../arithmetic';
import { MINUTES_PER_HOUR } from '../dates';
import { countIntervalMinutes } from '../times/intervals';

function priceHourlyBase(shoot, minutes, factor) {
  return {
    amountCents: multiplyDayRate(shoot, [minutes, factor], BASE_DAY_MINUTES),
    quantities: { minutes, hourlyRateCents: shoot.rateCents, factor },
  };
}

function pricePeriodBase(shoot, factor) {
  return {
    amountCents: multiplyDayRate(shoot, [factor]),
    quantities: { periodRateCents: shoot.rateCents, rateUnit: shoot.rateUnit, factor },
  };
}

/** Straight time between the guarantee and overtime is added at the hourly rate. */
function priceDailyBase(shoot, straightMinutes, factor) {
  const dayRateCents = shoot.rateCents;
  const minutes = getGuaranteedHours(shoot) * MINUTES_PER_HOUR;
  const extraMinutes = Math.max(0, straightMinutes - minutes);
  const hourlyRate = getHourlyRate(shoot, dayRateCents);
  const extraTime = { extraMinutes, hourlyRateCents: getHourlyRateCents(hourlyRate) };
  return {
    amountCents: priceMinutes(hourlyRate, hourlyRate.minutes + extraMinutes, factor),
    quantities: { minutes, dayRateCents, factor, ...(extraMinutes > 0 && extraTime) },
  };
}

function priceBase(shoot, workday) {
  const { rateUnit, workType } = shoot;
  if (hasFixedPay(shoot)) {
    const fixedPayType = rateUnit === 'flat' ? rateUnit : workType;
    return { amountCents: getDayRateCents(shoot), quantities: { fixedPayType } };
  }
  const factor = getDayFactor(shoot);
  if (hasPeriodRate(shoot)) {
    return pricePeriodBase(shoot, factor);
  }
  const straightMinutes = workday
    ? countStraightTimeMinutes(shoot, workday.payableMinutes)
    : getGuaranteedHours(shoot) * MINUTES_PER_HOUR;
  return rateUnit === 'hourly'
    ? priceHourlyBase(shoot, straightMinutes, factor)
    : priceDailyBase(shoot, straightMinutes, factor);
}

/** With a null `workday` the line pays the guaranteed hours. */
export function calculateBaseLine(shoot, workday) {
  const { amountCents, quantities } = priceBase(shoot, workday);
  const dayType = hasWeekendPay(shoot) ? 'weekend' : shoot.dayType;
  const dayTypeFields = getDayFactor(shoot) > 1 && { dayType };
  return createPayLine({
    id: 'base',
    kind: 'base',
    amountCents,
    quantities: { ...quantities, ...dayTypeFields },
  });
}

export function calculateCancellationLine(shoot) {
  const pct = shoot.cancellationPayPct ?? 0;
  return createPayLine({
    id: 'cancellation',
    kind: 'base',
    amountCents: multiplyDayRate(shoot, [pct], PERCENT),
    quantities: { pct, dayRateCents: getDayRateCents(shoot) },
  });
}

/** Splits up to `travelMinutes` off a 'double_time' term, as a 'travel_overtime' term. */
function splitTravelTerm(shoot, term) {
  const { travelOvertimeFactor } = shoot.payRules;
  if (term.id !== 'double_time' || !travelOvertimeFactor || !shoot.travelMinutes) {
    return [term];
  }
  const minutes = Math.min(shoot.travelMinutes, term.minutes);
  const factor = Math.max(travelOvertimeFactor, getDayFactor(shoot));
  return [
    { ...term, minutes: term.minutes - minutes },
    { id: 'travel_overtime', minutes, factor },
  ];
}

export function calculateOvertimeLines(shoot, { payableMinutes }) {
  const tiers = listOvertimeTiers(shoot, payableMinutes);
  if (tiers.length === 0) {
    return [];
  }
  const hourlyRate = getOvertimeRate(shoot);
  const rateQuantities = {
    hourlyRateCents: getHourlyRateCents(hourlyRate),
    ...(hasPeriodRate(shoot) && isInWorkWeek(shoot) && { periodHours: getPeriodUnit(shoot).hours }),
  };
  return tiers
    .map((tier) => ({ id: tier.tier, minutes: countIntervalMinutes(tier), factor: tier.factor }))
    .flatMap((term) => splitTravelTerm(shoot, term))
    .map(({ id, minutes, factor }) =>
      createPayLine({
        id,
        kind: 'overtime',
        amountCents: priceMinutes(hourlyRate, minutes, factor),
        quantities: { minutes, ...rateQuantities, factor },
      }),
    );
}

export function calculateGoldenTimeLine(shoot, { wrapMinute, goldenStartMinute }) {
  if (wrapMinute <= goldenStartMinute) {
    return null;
  }
  const hourCount = Math.ceil((wrapMinute - goldenStartMinute) / MINUTES_PER_HOUR);
  const dayRateCents = getAdjustedRateCents(shoot);
  return createPayLine({
    id: 'golden_time',
    kind: 'overtime',
    amountCents: hourCount * dayRateCents,
    quantities: { hourCount, dayRateCents },
  });
}
