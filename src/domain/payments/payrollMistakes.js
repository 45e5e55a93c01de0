// Lists the ways in which payroll can underpay one day, each with the amount that it would lose.
import { weakMapMemoize } from 'reselect';

import { groupBy } from '../collections';
import { addClockMinutes, getMinuteOfDay, MINUTES_PER_DAY } from '../dates';
import { applyShootChanges, getDayPay, sumGrossCents } from '../pay/dayPay';
import { getPayLineType, sumPayLines } from '../pay/payLines';

/**
 * @typedef {object} Mistake One way in which payroll underpays a day.
 * @property {string} type 'day', 'line', 'kind', 'meal_penalties', 'bump_rate', 'double_time_rate'
 *   or 'early_wrap'.
 * @property {string} key Equal for the same mistake on any day.
 * @property {number} amountCents
 * @property {?string} [soleLineKey] Set on a 'kind' mistake if the day has only one line of that
 *   kind: the `key` of that line's mistake.
 */

const TIME_AND_A_HALF_FACTOR = 1.5;
const WRAP_STEP_MINUTES = 6;
const MAX_WRAP_DIFFERENCE_MINUTES = 120;

/**
 * Returns how much less `days` pay once `shootChanges` is applied to `days[0]`, or Infinity if that
 * makes its times invalid. The other days share its weekly rate, so their overtime can change too.
 */
function calculateLossCents(days, shootChanges) {
  const changedDays = applyShootChanges(days, [days[0].shoot.id], shootChanges);
  const hasSameBasis = getDayPay(changedDays[0]).basis === getDayPay(days[0]).basis;
  return hasSameBasis ? sumGrossCents(days) - sumGrossCents(changedDays) : Infinity;
}

function getLineKey(line) {
  return `line_${line.label ?? getPayLineType(line)}`;
}

function buildLineMistake(line, amountCents) {
  return { type: 'line', key: getLineKey(line), line, amountCents };
}

function buildKindMistake(kind, lines, amountCents) {
  const soleLineKey = lines.length === 1 ? getLineKey(lines[0]) : null;
  return { type: 'kind', key: `kind_${kind}`, kind, soleLineKey, amountCents };
}

function hasPenaltySteps({ quantities, isEdited }) {
  return Boolean(quantities.stepsCents?.length) && !isEdited;
}

/**
 * Returns one Mistake for each sum of a subset of the day's meal penalties. Penalties of $25 and $35
 * give $0, $25, $35 and $60. `penaltyCount` is null if subsets of different sizes have that sum.
 */
function listMissingPenalties(payLines) {
  const stepsCents = payLines.filter(hasPenaltySteps).flatMap((line) => line.quantities.stepsCents);
  const countsBySum = new Map([[0, 0]]);
  for (const stepCents of stepsCents) {
    for (const [sumCents, count] of [...countsBySum]) {
      const nextSumCents = sumCents + stepCents;
      const nextCount = count === null ? null : count + 1;
      const isAmbiguous =
        countsBySum.has(nextSumCents) && countsBySum.get(nextSumCents) !== nextCount;
      countsBySum.set(nextSumCents, isAmbiguous ? null : nextCount);
    }
  }
  return [...countsBySum].map(([amountCents, penaltyCount]) => ({
    type: 'meal_penalties',
    key: 'kind_meal_penalty',
    penaltyCount,
    amountCents,
  }));
}

/** Returns a Mistake for each line and each kind of line, unless it equals the 'day' mistake. */
function listMissingLines({ payLines, grossCents }) {
  const lines = payLines.filter((line) => !hasPenaltySteps(line));
  const kindMistakes = [...groupBy(lines, (line) => line.kind)].map(([kind, kindLines]) =>
    buildKindMistake(kind, kindLines, sumPayLines(kindLines)),
  );
  return [...lines.map((line) => buildLineMistake(line, line.amountCents)), ...kindMistakes].filter(
    ({ amountCents }) => amountCents !== grossCents,
  );
}

/**
 * Returns the mistakes of bumps that raise the base rate: omitted, or paid but left out of the
 * overtime rate. Each is recalculated, because omitting such a bump loses more than its own line.
 */
function listBumpMistakes(days) {
  const { adjustments } = days[0].shoot;
  const rateBumps = adjustments.filter((bump) => bump.isBaseRateAdjustment);
  const calculateRemovalCents = (bumps) =>
    calculateLossCents(days, { adjustments: adjustments.filter((bump) => !bumps.includes(bump)) });
  const buildRateMistake = (bumps, label) => ({
    type: 'bump_rate',
    key: `bump_rate_${label}`,
    label,
    amountCents: calculateLossCents(days, {
      adjustments: adjustments.map((bump) =>
        bumps.includes(bump) ? { ...bump, isBaseRateAdjustment: false } : bump,
      ),
    }),
  });

  const mistakes = rateBumps.flatMap((bump) => [
    buildLineMistake({ kind: 'adjustment', label: bump.label }, calculateRemovalCents([bump])),
    buildRateMistake([bump], bump.label),
  ]);
  if (rateBumps.length > 0) {
    mistakes.push(buildKindMistake('adjustment', adjustments, calculateRemovalCents(adjustments)));
  }
  if (rateBumps.length > 1) {
    mistakes.push(buildRateMistake(rateBumps, null));
  }
  return mistakes;
}

/**
 * Returns the Mistake of paying double time at 1.5×. It prices the whole day as travel time, since
 * `travelOvertimeFactor` is the one rule that caps the overtime factor under every contract.
 */
function buildDoubleTimeMistake(day) {
  const payRules = { ...day.shoot.payRules, travelOvertimeFactor: TIME_AND_A_HALF_FACTOR };
  const amountCents = calculateLossCents([day], { payRules, travelMinutes: MINUTES_PER_DAY });
  return { type: 'double_time_rate', key: 'double_time_rate', amountCents };
}

/**
 * Returns each Mistake that leaves an item out of a Day's pay or pays it at the wrong rate.
 * `otherDays` are the check's other Days in its weekly period.
 */
export const listItemMistakes = weakMapMemoize((day, ...otherDays) => {
  const pay = getDayPay(day);
  return [
    { type: 'day', key: 'day', amountCents: pay.grossCents },
    ...listMissingPenalties(pay.payLines),
    ...listMissingLines(pay),
    ...listBumpMistakes([day, ...otherDays]),
    buildDoubleTimeMistake(day),
  ];
});

const buildEarlyWrapMistake = weakMapMemoize((stepCount, day, ...otherDays) => {
  const { wrapTime, wrapsNextDay } = day.shoot;
  const minutes = stepCount * WRAP_STEP_MINUTES;
  const amountCents = calculateLossCents([day, ...otherDays], {
    wrapTime: addClockMinutes(wrapTime, -minutes),
    wrapsNextDay: wrapsNextDay && getMinuteOfDay(wrapTime) >= minutes,
  });
  return { type: 'early_wrap', key: 'early_wrap', minutes, amountCents };
});

/**
 * Moves the wrap of `day` earlier in 6-minute steps, up to two hours, and returns the Mistake of the
 * first step that loses at least `minLossCents`, or else of the last. Its `minutes` is null if the
 * next step also loses at most `maxLossCents`. `day` must have a wrap time.
 */
export function findEarlyWrap(day, otherDays, { minLossCents, maxLossCents }) {
  // An earlier wrap never pays more, so a binary search applies.
  let minStepCount = 1;
  let maxStepCount = MAX_WRAP_DIFFERENCE_MINUTES / WRAP_STEP_MINUTES;
  while (minStepCount < maxStepCount) {
    const stepCount = Math.floor((minStepCount + maxStepCount) / 2);
    if (buildEarlyWrapMistake(stepCount, day, ...otherDays).amountCents >= minLossCents) {
      maxStepCount = stepCount;
    } else {
      minStepCount = stepCount + 1;
    }
  }
  const mistake = buildEarlyWrapMistake(minStepCount, day, ...otherDays);
  const nextMistake = buildEarlyWrapMistake(minStepCount + 1, day, ...otherDays);
  return nextMistake.amountCents <= maxLossCents ? { ...mistake, minutes: null } : mistake;
}
