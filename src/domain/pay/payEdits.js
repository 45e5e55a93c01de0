// Applies a Paycheck's `lineOverrides` and `customLines` to the lines that the engine calculated.
import { countMealPenalties } from './mealPenalties';
import { createPayLine } from './payLines';
import { sumBy } from '../collections';

const MEAL_PENALTY_KEY = 'meal_penalty';

// Maps an override key to a line kind. These overrides still apply when the engine omits the line.
const RETAINED_OVERRIDE_KINDS = new Map([
  ['base', 'base'],
  ['overtime', 'overtime'],
  ['double_time', 'overtime'],
  ['travel_overtime', 'overtime'],
  ['golden_time', 'overtime'],
  [MEAL_PENALTY_KEY, 'meal_penalty'],
  ['night_premium', 'night_premium'],
  ['fitting', 'fitting'],
  ['mileage', 'mileage'],
  ['forced_call', 'other'],
]);

/** Returns true for a line that the actor added. */
export function isCustomPayLine(line) {
  return line.calculatedCents === null;
}

/** Returns true for an override whose line the engine no longer calculates. It has no `quantities`. */
export function isRetainedLine(line) {
  return line.isEdited && line.calculatedCents === 0;
}

export function getCustomLineId(customLineId) {
  return `custom_${customLineId}`;
}

/** All meal penalties share one key, because a change to the meals renumbers their lines. */
export function getOverrideKey({ id, kind }) {
  return kind === 'meal_penalty' ? MEAL_PENALTY_KEY : id;
}

/** Returns `payLines` with all meal penalties merged into one line, whose id is the override key. */
export function mergeMealPenalties(payLines) {
  const penaltyLines = payLines.filter((line) => getOverrideKey(line) === MEAL_PENALTY_KEY);
  const mergedLine = {
    ...penaltyLines[0],
    id: MEAL_PENALTY_KEY,
    amountCents: sumBy(penaltyLines, (line) => line.amountCents),
    calculatedCents: sumBy(penaltyLines, (line) => line.calculatedCents),
    quantities: { penaltyCount: countMealPenalties(penaltyLines) },
  };
  return payLines
    .map((line) => (line === penaltyLines[0] ? mergedLine : line))
    .filter((line) => !penaltyLines.includes(line));
}

/** Replaces the amount of each line whose id has an override. */
export function overrideLines(payLines, lineOverrides) {
  return payLines.map((line) => {
    const override = lineOverrides.find(({ id }) => id === line.id);
    return override ? { ...line, amountCents: override.amountCents, isEdited: true } : line;
  });
}

function listRetainedLines(payLines, overriddenKeys) {
  return [...RETAINED_OVERRIDE_KINDS]
    .filter(([id]) => overriddenKeys.includes(id) && !payLines.some((line) => line.id === id))
    .map(([id, kind]) => createPayLine({ id, kind, amountCents: 0, quantities: {} }));
}

function buildCustomLine({ id, label, amountCents }) {
  return {
    id: getCustomLineId(id),
    kind: 'other',
    label,
    amountCents,
    isEdited: true,
    calculatedCents: null,
    quantities: {},
  };
}

/** Returns the calculated `payLines` with the actor's overrides, followed by the custom lines. */
export function applyPayEdits(payLines, { lineOverrides, customLines }) {
  const overriddenKeys = lineOverrides.map(({ id }) => id);
  const keyedLines = overriddenKeys.includes(MEAL_PENALTY_KEY)
    ? mergeMealPenalties(payLines)
    : payLines;
  const retainedLines = listRetainedLines(keyedLines, overriddenKeys);
  return [
    ...overrideLines([...keyedLines, ...retainedLines], lineOverrides),
    ...customLines.map(buildCustomLine),
  ];
}

/** Returns the shoot changes that remove the calculated line `lineId`, or null if it is mandatory. */
export function getLineRemovalChanges(lineId, { shoot, hasFitting }) {
  if (lineId === 'forced_call') {
    return { isForcedCall: false };
  }
  if (lineId === 'fitting' && shoot.workType !== 'fitting') {
    // With null, a wardrobe item's fitting flag would add the line again.
    return { fittingMinutes: hasFitting ? 0 : null };
  }
  return null;
}
