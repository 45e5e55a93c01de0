import { sumBy } from '../collections';

export const PAY_LINE_KINDS = [
  'base',
  'overtime',
  'meal_penalty',
  'night_premium',
  'fitting',
  'mileage',
  'adjustment',
  'other',
];

const SUFFIXED_ID_PATTERN = /^(meal_penalty|adjustment|custom)_/;

export function createPayLine({ id, kind, label = null, amountCents, quantities }) {
  return {
    id,
    kind,
    label,
    amountCents,
    isEdited: false,
    calculatedCents: amountCents,
    quantities,
  };
}

/** Returns the line's id without its suffix: 'meal_penalty' for 'meal_penalty_1'. */
export function getPayLineType({ id }) {
  return SUFFIXED_ID_PATTERN.exec(id)?.[1] ?? id;
}

export function sumPayLines(payLines) {
  return sumBy(payLines, (line) => line.amountCents);
}

export function calculateGrossCents(payLines) {
  return Math.max(0, sumPayLines(payLines));
}
