import { getAdjustedRateCents } from './dayRate';
import { getHourlyRate, getHourlyRateCents } from './hourlyRate';
import { createPayLine } from './payLines';
import { listTierSegments } from './tiers';
import { multiplyCents, PERCENT } from '../arithmetic';
import { groupBy, sumBy } from '../collections';
import { getMinuteOfDay, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../dates';
import { clipIntervals, countIntervalMinutes } from '../times/intervals';

// Each window's start and end, in hours from the midnight that starts the night's date.
const NIGHT_WINDOWS = [
  { rule: 'nightPremiumPct', startHour: 20, endHour: 25 },
  { rule: 'lateNightPremiumPct', startHour: 25, endHour: 30 },
];
// A shoot can overlap the nights that start the day before, on, and the day after its date.
const SHOOT_WINDOWS = [-1, 0, 1].flatMap((dayOffset) =>
  NIGHT_WINDOWS.map(({ rule, startHour, endHour }) => ({
    rule,
    startMinute: dayOffset * MINUTES_PER_DAY + startHour * MINUTES_PER_HOUR,
    endMinute: dayOffset * MINUTES_PER_DAY + endHour * MINUTES_PER_HOUR,
  })),
);

/** Returns the windows with a premium that the shoot reaches, in elapsed minutes from call. */
function listNightWindows({ callTime, payRules }, { toElapsedMinute, wrapMinute }) {
  const callMinute = getMinuteOfDay(callTime);
  // The extra hour allows for a daylight-saving change.
  const lastMinute = callMinute + wrapMinute + MINUTES_PER_HOUR;
  return SHOOT_WINDOWS.filter(
    ({ rule, startMinute, endMinute }) =>
      payRules[rule] > 0 && endMinute > callMinute && startMinute < lastMinute,
  ).map(({ rule, startMinute, endMinute }) => ({
    pct: payRules[rule],
    startMinute: toElapsedMinute(startMinute - callMinute),
    endMinute: toElapsedMinute(endMinute - callMinute),
  }));
}

/** Returns the worked night minutes for each distinct pair of percentage and factor. */
function listPremiumTerms(shoot, workday, windows) {
  const tierSegments = listTierSegments(shoot, workday);
  const terms = windows.flatMap(({ pct, startMinute, endMinute }) =>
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
  const windows = listNightWindows(shoot, workday);
  if (windows.length === 0) {
    return null;
  }
  const hourlyRate = getHourlyRate(shoot, getAdjustedRateCents(shoot));
  const terms = listPremiumTerms(shoot, workday, windows);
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
