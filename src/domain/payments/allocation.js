import { findShortfallCauses } from './shortfallCauses';
import { multiplyCents, PERCENT } from '../arithmetic';
import { sumBy } from '../collections';
import { calculateTakeHome } from '../pay/takeHome';

/**
 * @typedef {object} Balance A day as a payment finds it.
 * @property {object} day
 * @property {number} dueCents What earlier payments have left owed.
 * @property {boolean} isVerified False when an earlier payment has no stub gross.
 * @property {number} remainderCents The most that the stubs of later payments pay of it.
 */

const UNTAXED_FORMS = ['1099', 'cash'];

/** Returns the tax rate that estimates what was withheld: none from a 1099 or cash payment. */
export function getWithholdingPct({ taxForm, taxRatePct }) {
  return UNTAXED_FORMS.includes(taxForm) ? 0 : taxRatePct;
}

function estimateGrossCents({ receivedCents, taxRatePct, taxForm }, dueCents) {
  if (receivedCents === null) {
    return dueCents;
  }
  if (UNTAXED_FORMS.includes(taxForm)) {
    return receivedCents;
  }
  if (dueCents > 0 || taxRatePct === PERCENT) {
    return Math.max(dueCents, receivedCents);
  }
  return Math.round((receivedCents * PERCENT) / (PERCENT - taxRatePct));
}

/** Returns both amounts of a payment whose days were owed `dueCents`, estimating a missing one. */
function resolveAmounts(payment, dueCents) {
  const grossCents = payment.payStubGrossCents ?? estimateGrossCents(payment, dueCents);
  const taxRatePct = getWithholdingPct(payment);
  return {
    grossCents,
    isGrossEstimated: payment.payStubGrossCents === null,
    receivedCents: payment.receivedCents ?? calculateTakeHome(grossCents, taxRatePct).takeHomeCents,
    isReceivedEstimated: payment.receivedCents === null,
  };
}

function getVerdict({ payStubGrossCents }, balances, dueCents, toleranceCents) {
  if (payStubGrossCents === null || balances.length === 0) {
    return 'unchecked';
  }
  if (Math.abs(dueCents - payStubGrossCents) <= toleranceCents) {
    return 'correct';
  }
  if (payStubGrossCents < dueCents) {
    return balances.some((balance) => balance.isVerified) ? 'short' : 'unchecked';
  }
  // The excess may be the remainder of an earlier check whose stub is unknown.
  return balances.every((balance) => balance.isVerified) ? 'overpaid' : 'correct';
}

function findOnlyExplainingDay(balances, shortfallCents) {
  const causes = findShortfallCauses(balances, shortfallCents);
  const days = new Set(causes.flatMap(({ mistakes }) => mistakes.map(({ day }) => day)));
  return days.size === 1 ? [...days][0] : null;
}

/**
 * Takes `differenceCents`, which is negative for an excess, from `explainingDay` and then from the
 * last day backward. What later stubs pay for a day is taken first: correcting another day can
 * change which day explains the difference, and must not detach a remainder from its day.
 */
function divideGross(balances, differenceCents, explainingDay) {
  const shares = new Map(balances.map(({ day, dueCents }) => [day, dueCents]));
  const orderedBalances = [
    ...balances.filter(({ day }) => day === explainingDay),
    ...balances.filter(({ day }) => day !== explainingDay).reverse(),
  ];
  const deductions = [
    ...orderedBalances.map(({ day, remainderCents }) => ({ day, maxCents: remainderCents })),
    ...orderedBalances.map(({ day }) => ({ day, maxCents: Infinity })),
  ];
  let remainingCents = differenceCents;
  for (const { day, maxCents } of deductions) {
    const deductedCents = Math.min(remainingCents, shares.get(day), maxCents);
    shares.set(day, shares.get(day) - deductedCents);
    remainingCents -= deductedCents;
  }
  return [...shares.values()];
}

/** Divides `totalCents` in proportion to `weights`. Rounding the running total loses no cent. */
function divideProportionally(totalCents, weights) {
  const totalWeight = sumBy(weights, (weight) => weight);
  let runningWeight = 0;
  let dividedCents = 0;
  return weights.map((weight, index) => {
    runningWeight += weight;
    const previousCents = dividedCents;
    dividedCents =
      index === weights.length - 1
        ? totalCents
        : multiplyCents(totalCents, [runningWeight], Math.max(1, totalWeight));
    return dividedCents - previousCents;
  });
}

/**
 * Compares a payment with what its days are owed, and divides both of its amounts among them.
 * @param {Balance[]} balances In date order.
 * @param {number} [options.toleranceCents] The largest difference that is only rounding.
 * @param {number} [options.remainderCents] The most that later stubs pay of all the balances. An
 *   estimated gross leaves it out.
 */
export function allocatePayment(payment, balances, options = {}) {
  const { toleranceCents = 0, remainderCents = 0 } = options;
  const dueCents = sumBy(balances, (balance) => balance.dueCents);
  const laterCents = Math.min(
    remainderCents,
    sumBy(balances, (balance) => balance.remainderCents),
  );
  const amounts = resolveAmounts(payment, dueCents - laterCents);
  const verdict = getVerdict(payment, balances, dueCents, toleranceCents);
  const differenceCents = dueCents - amounts.grossCents;
  const needsCause = verdict === 'short' && balances.length > 1;
  const explainingDay = needsCause ? findOnlyExplainingDay(balances, differenceCents) : null;
  const grossShares = divideGross(balances, differenceCents, explainingDay);
  const receivedShares = divideProportionally(amounts.receivedCents, grossShares);
  const allocations = balances.map((balance, index) => ({
    ...balance,
    grossCents: grossShares[index],
    receivedCents: receivedShares[index],
    balanceCents: verdict === 'correct' ? 0 : Math.max(0, balance.dueCents - grossShares[index]),
  }));
  return { ...amounts, dueCents, verdict, allocations };
}
