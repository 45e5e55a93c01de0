import {
  BASE_DAY_HOURS,
  BASE_DAY_MINUTES,
  getAdjustedRateCents,
  getDayFactor,
  getDayRateCents,
} from './dayRate';
import { clipIntervals, countIntervalMinutes } from './intervals';
import { createPayLine } from './payLines';
import { getOvertimeRateCents, listTiers } from './tiers';
import { multiplyCents } from '../arithmetic';
import { MINUTES_PER_HOUR } from '../dates';

export function calculateBaseLine(shoot, { payableMinutes }) {
  const isHourly = shoot.rateUnit === 'hourly';
  const dayRateCents = getDayRateCents(shoot);
  const minutes = isHourly ? Math.min(payableMinutes, BASE_DAY_MINUTES) : BASE_DAY_MINUTES;
  const factor = getDayFactor(shoot);
  const rate = isHourly ? { hourlyRateCents: shoot.rateCents } : { dayRateCents };
  return createPayLine({
    id: 'base',
    kind: 'base',
    amountCents: multiplyCents(dayRateCents, [minutes, factor], BASE_DAY_MINUTES),
    quantities: { minutes, ...rate, factor },
  });
}

export function calculateOvertimeLines(shoot, { payableMinutes }) {
  const rateCents = getOvertimeRateCents(shoot);
  const overtimeTiers = listTiers(shoot).filter(({ tier }) => tier !== 'straight_time');
  return clipIntervals(overtimeTiers, 0, payableMinutes).map(({ tier, factor, ...interval }) => {
    const minutes = countIntervalMinutes(interval);
    return createPayLine({
      id: tier,
      kind: 'overtime',
      amountCents: multiplyCents(rateCents, [minutes, factor], BASE_DAY_MINUTES),
      quantities: { minutes, hourlyRateCents: rateCents / BASE_DAY_HOURS, factor },
    });
  });
}

export function calculateGoldenTimeLine(shoot, { wrapMinute, goldenStartMinute }) {
  const hourCount = Math.ceil(Math.max(0, wrapMinute - goldenStartMinute) / MINUTES_PER_HOUR);
  const dayRateCents = getAdjustedRateCents(shoot);
  return createPayLine({
    id: 'golden_time',
    kind: 'overtime',
    amountCents: hourCount * dayRateCents,
    quantities: { hourCount, dayRateCents },
  });
}
