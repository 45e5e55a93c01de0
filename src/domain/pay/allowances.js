import {
  BASE_DAY_HOURS,
  BASE_DAY_MINUTES,
  getAdjustedRateCents,
  getDayFactor,
  getDayRateCents,
} from './dayRate';
import { createPayLine } from './payLines';
import { multiplyCents, roundUpToMultiple } from '../arithmetic';

const ROUND_TRIP_FACTOR = 2;

function getPayableFittingMinutes({ fittingMinutes, payRules }) {
  const { fittingHourly, fittingMinimumMinutes, fittingIncrementMinutes } = payRules;
  if (fittingMinutes === 0) {
    return 0;
  }
  if (!fittingHourly) {
    return fittingMinimumMinutes;
  }
  return roundUpToMultiple(
    Math.max(fittingMinutes, fittingMinimumMinutes),
    fittingIncrementMinutes,
  );
}

export function calculateFittingLine(shoot) {
  const minutes = getPayableFittingMinutes(shoot);
  const dayRateCents = getDayRateCents(shoot);
  return createPayLine({
    id: 'fitting',
    kind: 'fitting',
    amountCents: multiplyCents(dayRateCents, [minutes], BASE_DAY_MINUTES),
    quantities: { minutes, hourlyRateCents: dayRateCents / BASE_DAY_HOURS },
  });
}

/** Needs no wrap time, so the zone map can show the amount for a booking. */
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

/** A draft pin, a paid paycheck and an edited line each leave the row's pay with another amount. */
export function isMileageInPay(line, { shoot, paycheck }) {
  const savedLines = paycheck?.payLines ?? [calculateMileageLine(shoot)];
  return savedLines.some(
    ({ id, amountCents }) => id === line.id && amountCents === line.amountCents,
  );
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

export function calculateForcedCallLine(shoot) {
  const capCents = shoot.payRules.forcedCallCapCents ?? 0;
  const dayRateCents = getAdjustedRateCents(shoot);
  return createPayLine({
    id: 'forced_call',
    kind: 'other',
    amountCents: shoot.isForcedCall ? Math.min(dayRateCents, capCents) : 0,
    quantities: { dayRateCents, capCents },
  });
}
