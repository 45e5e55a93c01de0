import { isPaid } from './paycheckStatus';
import { groupBy } from '../collections';
import { sumPayLines } from '../pay/payLines';

// Payroll systems round differently.
const TOLERANCE_CENTS = 5;

function findMatchingLines(payLines, shortfallCents) {
  const singleLines = payLines.map((line) => [line]);
  const candidates = [...singleLines, ...groupBy(payLines, (line) => line.kind).values()];
  const differences = candidates.map((lines) => Math.abs(sumPayLines(lines) - shortfallCents));
  const smallestDifference = Math.min(...differences);
  if (smallestDifference > TOLERANCE_CENTS) {
    return [];
  }
  return candidates[differences.indexOf(smallestDifference)];
}

/**
 * Compares a paid check's stub gross with the calculated gross, and returns null unless it is
 * short. `matchingLines` is the one line, or all lines of the one kind, that equal the difference.
 * @returns {{ shortfallCents: number, matchingLines: object[], isDismissed: boolean } | null}
 */
export function findShortfall(paycheck, payment) {
  if (!isPaid(payment) || payment.payStubGrossCents === null) {
    return null;
  }
  const shortfallCents = paycheck.grossCents - payment.payStubGrossCents;
  if (shortfallCents <= TOLERANCE_CENTS) {
    return null;
  }
  return {
    shortfallCents,
    matchingLines: findMatchingLines(paycheck.payLines, shortfallCents),
    isDismissed: payment.isShortfallDismissed,
  };
}

/** Returns the shortfall of a shoot row, or null when it has none or the actor dismissed it. */
export function findOpenShortfall({ paycheck, payment }) {
  const shortfall = findShortfall(paycheck, payment);
  return shortfall?.isDismissed ? null : shortfall;
}
