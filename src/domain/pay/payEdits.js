import { calculateGrossCents, getPayLineType } from './payLines';

// With the 47 lines that the engine can produce, this stays within a paycheck's limit of 80.
export const MAX_CUSTOM_LINE_COUNT = 30;

const MAX_TOTAL_CENTS = 2_000_000_000;

/** True for a line that the actor added. */
export function isCustomPayLine(line) {
  return line.calculatedCents === null;
}

function setLineAmount(line, amountCents) {
  return { ...line, amountCents, isEdited: amountCents !== line.calculatedCents };
}

function updatePayLine(payLines, lineId, updateLine) {
  return payLines
    .map((line) => (line.id === lineId ? updateLine(line) : line))
    .filter((line) => line.isEdited || line.amountCents !== 0);
}

/** Sets a line's amount, and an added line's label. The calculated amount counts as no edit. */
export function editPayLine(payLines, lineId, { amountCents, label }) {
  return updatePayLine(payLines, lineId, (line) => ({
    ...setLineAmount(line, amountCents),
    label: isCustomPayLine(line) && label !== undefined ? label : line.label,
  }));
}

/** Restores a line's calculated amount, or removes the line if the engine does not produce it. */
export function resetPayLine(payLines, lineId) {
  return updatePayLine(payLines, lineId, (line) => ({
    ...line,
    amountCents: line.calculatedCents ?? 0,
    isEdited: false,
  }));
}

/** Appends the actor's own line. `id` is any unique text and `amountCents` may be negative. */
export function addPayLine(payLines, { id, label, amountCents }) {
  const customLine = {
    id: `custom_${id}`,
    kind: 'other',
    label,
    amountCents,
    isEdited: true,
    calculatedCents: null,
    quantities: {},
  };
  return [...payLines, customLine];
}

/**
 * Carries the edited and added lines of `previousLines` onto a new `calculatePay` result. An edited
 * line stays when its rule no longer pays, unless it belongs to an adjustment that was removed.
 */
export function applyPayEdits(pay, previousLines) {
  const editedLines = previousLines.filter((line) => line.isEdited);
  const calculatedLines = pay.payLines.map((line) => {
    const editedLine = editedLines.find(({ id }) => id === line.id);
    return editedLine ? { ...line, amountCents: editedLine.amountCents, isEdited: true } : line;
  });
  const remainingLines = editedLines
    .filter((line) => getPayLineType(line) !== 'adjustment')
    .filter((line) => !pay.payLines.some(({ id }) => id === line.id))
    .map((line) => (isCustomPayLine(line) ? line : { ...line, calculatedCents: 0 }));
  const payLines = [...calculatedLines, ...remainingLines];
  return { ...pay, payLines, grossCents: calculateGrossCents(payLines) };
}

/** Returns 'too_many_lines' or 'pay_too_large' when a paycheck cannot store the pay, else null. */
export function validatePay({ payLines, grossCents }) {
  if (payLines.filter(isCustomPayLine).length > MAX_CUSTOM_LINE_COUNT) {
    return 'too_many_lines';
  }
  const lineAmounts = payLines.flatMap((line) => [line.amountCents, line.calculatedCents ?? 0]);
  const isTooLarge = [grossCents, ...lineAmounts].some(
    (cents) => Math.abs(cents) > MAX_TOTAL_CENTS,
  );
  return isTooLarge ? 'pay_too_large' : null;
}
