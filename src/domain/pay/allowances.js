import { getAdjustedRateCents, getDayFactor, getDayRateCents } from './dayRate';
import { getHourlyRate, getHourlyRateCents, priceMinutes } from './hourlyRate';
import { createPayLine } from './payLines';
import { hasPeriodRate } from './periodUnits';
import { countStraightTimeMinutes } from './tiers';
import { multiplyCents, roundUpToMultiple } from '../arithmetic';

const ROUND_TRIP_FACTOR = 2;
const REPEATABLE_PRESET_ID = 'further_wardrobe_change';

/** Without `fittingMinutes`, a fitting day uses its straight time. Overtime lines pay the rest. */
function getPayableFittingMinutes(shoot, workedMinutes) {
  const { fittingHourly, fittingMinimumMinutes, fittingIncrementMinutes } = shoot.payRules;
  if (!fittingHourly) {
    return fittingMinimumMinutes;
  }
  const minutes = shoot.fittingMinutes || countStraightTimeMinutes(shoot, workedMinutes);
  return roundUpToMultiple(Math.max(minutes, fittingMinimumMinutes), fittingIncrementMinutes);
}

export function calculateFittingLine(shoot, workedMinutes) {
  if (!shoot.fittingMinutes && shoot.workType !== 'fitting') {
    return null;
  }
  const minutes = getPayableFittingMinutes(shoot, workedMinutes);
  const hourlyRate = getHourlyRate(shoot, getDayRateCents(shoot));
  return createPayLine({
    id: 'fitting',
    kind: 'fitting',
    amountCents: priceMinutes(hourlyRate, minutes),
    quantities: { minutes, hourlyRateCents: getHourlyRateCents(hourlyRate) },
  });
}

/** Does not depend on the shoot's times, so the zone screen can call it for a future shoot. */
export function calculateMileageLine({ inZone, milesOutside, payRules }) {
  const miles = inZone === false ? (milesOutside ?? 0) : 0;
  const centsPerMile = payRules.mileageCentsPerMile;
  return createPayLine({
    id: 'mileage',
    kind: 'mileage',
    amountCents: multiplyCents(centsPerMile, [miles, ROUND_TRIP_FACTOR]),
    quantities: { miles, factor: ROUND_TRIP_FACTOR, centsPerMile },
  });
}

/** Returns true for a preset that a day can have several times, or an adjustment made from it. */
export function isRepeatableAdjustment({ id }) {
  return id.startsWith(REPEATABLE_PRESET_ID);
}

export function getAdjustmentLineId(adjustmentId) {
  return `adjustment_${adjustmentId}`;
}

export function calculateAdjustmentLines(shoot) {
  return shoot.adjustments.map(({ id, label, amountCents, isBaseRateAdjustment }) => {
    const factor = isBaseRateAdjustment ? getDayFactor(shoot) : 1;
    return createPayLine({
      id: getAdjustmentLineId(id),
      kind: 'adjustment',
      label,
      amountCents: multiplyCents(amountCents, [factor]),
      quantities: { adjustmentCents: amountCents, factor },
    });
  });
}

/** Returns the most that a forced call pays, or null if the contract has no forced call. */
export function getForcedCallCapCents(shoot) {
  const { forcedCallCapCents, periodForcedCallCapCents } = shoot.payRules;
  return (hasPeriodRate(shoot) ? periodForcedCallCapCents : null) ?? forcedCallCapCents;
}

export function calculateForcedCallLine(shoot) {
  if (!shoot.isForcedCall) {
    return null;
  }
  const capCents = getForcedCallCapCents(shoot) ?? 0;
  const dayRateCents = getAdjustedRateCents(shoot);
  return createPayLine({
    id: 'forced_call',
    kind: 'other',
    amountCents: Math.min(dayRateCents, capCents),
    quantities: { dayRateCents, capCents },
  });
}
