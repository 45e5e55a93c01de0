import { getAdjustedRateCents } from './dayRate';
import { getHourlyRate, getHourlyRateCents } from './hourlyRate';
import { createPayLine } from './payLines';
import { listTierSegments } from './tiers';
import { multiplyCents, PERCENT } from '../arithmetic';
import { groupBy, sumBy } from '../collections';
import { clipIntervals, countIntervalMinutes } from '../times/intervals';
import { getClockMinute } from '../times/shootTimes';

const NIGHT_START_TIME = '20:00';
const LATE_NIGHT_START_TIME = '01:00';
const NIGHT_END_TIME = '06:00';
// A shoot can overlap the nights that start the day before, on, and the day after its date.
const NIGHT_DAY_OFFSETS = [-1, 0, 1];

function listNightWindows(shoot, { toElapsedMinute }) {
  const { nightPremiumPct, lateNightPremiumPct } = shoot.payRules;
  const getMinute = (clockTime, dayCount) =>
    toElapsedMinute(getClockMinute(shoot, clockTime, dayCount));
  return NIGHT_DAY_OFFSETS.flatMap((dayOffset) => {
    const startMinute = getMinute(NIGHT_START_TIME, dayOffset);
    const lateMinute = getMinute(LATE_NIGHT_START_TIME, dayOffset + 1);
    const endMinute = getMinute(NIGHT_END_TIME, dayOffset + 1);
    return [
      { pct: nightPremiumPct, startMinute, endMinute: lateMinute },
      { pct: lateNightPremiumPct, startMinute: lateMinute, endMinute },
    ];
  }).filter(({ pct }) => pct > 0);
}

/** Returns the worked night minutes for each distinct pair of percentage and factor. */
function listPremiumTerms(shoot, workday) {
  const tierSegments = listTierSegments(shoot, workday);
  const terms = listNightWindows(shoot, workday).flatMap(({ pct, startMinute, endMinute }) =>
    clipIntervals(tierSegments, startMinute, endMinute).map((segment) => ({
      minutes: countIntervalMinutes(segment),
      pct,
      factor: shoot.payRules.nightPremiumIncludesOvertime ? segment.factor : 1,
    })),
  );
  const groups = groupBy(terms, ({ pct, factor }) => `${pct}:${factor}`);
  return [...groups.values()].map((group) => ({
    ...group[0],
    minutes: sumBy(group, (term) => term.minutes),
  }));
}

/** `termMinutes`, `termPcts` and `termFactors` are parallel arrays. The line sums their products. */
export function calculateNightPremiumLine(shoot, workday) {
  const hourlyRate = getHourlyRate(shoot, getAdjustedRateCents(shoot));
  const terms = listPremiumTerms(shoot, workday);
  const weightedMinutes = sumBy(terms, ({ minutes, pct, factor }) => minutes * pct * factor);
  return createPayLine({
    id: 'night_premium',
    kind: 'night_premium',
    amountCents: multiplyCents(hourlyRate.cents, [weightedMinutes], hourlyRate.minutes * PERCENT),
    quantities: {
      minutes: sumBy(terms, (term) => term.minutes),
      hourlyRateCents: getHourlyRateCents(hourlyRate),
      termMinutes: terms.map((term) => term.minutes),
      termPcts: terms.map((term) => term.pct),
      termFactors: terms.map((term) => term.factor),
    },
  });
}
