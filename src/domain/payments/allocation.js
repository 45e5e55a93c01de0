import { isPaidByInvoice } from './invoices';
import { findShortfallCauses } from './shortfallCauses';
import { multiplyCents, PERCENT } from '../arithmetic';
import { sumBy } from '../collections';
import { calculateTakeHome } from '../pay/takeHome';

/**
 * @typedef {object} Balance The state of one day just before a payment.
 * @property {object} day
 * @property {number} dueCents The day's pay, less what earlier payments were allocated.
 * @property {boolean} isComparable False if an earlier payment was assumed to pay the day in full.
 * @property {boolean} isEstimate True if an earlier payment's gross is an estimate.
 * @property {number} laterPaidCents The most that later payments pay of `dueCents`.
 */

const UNTAXED_FORMS = ['1099', 'cash'];

/** Returns true for a 1099 or cash payment, from which nothing is withheld. */
export function isUntaxed({ taxForm }) {
  return UNTAXED_FORMS.includes(taxForm);
}

/** Returns the tax rate that estimates what was withheld from `payment`. */
function getWithholdingPct(payment) {
  return isUntaxed(payment) ? 0 : payment.taxRatePct;
}

/** Returns the tax rate of a ReceivedCheck's take-home. An invoice is paid in full, but is taxed later. */
export function getTakeHomeTaxPct({ payment, production }) {
  return isPaidByInvoice(production) ? payment.taxRatePct : getWithholdingPct(payment);
}

/** Returns `getTakeHomeTaxPct` of the Day's last payment, or `defaultPct` if it has none. */
export function getDayWithholdingPct({ payments, production }, defaultPct) {
  return payments.length > 0
    ? getTakeHomeTaxPct({ payment: payments.at(-1), production })
    : defaultPct;
}

/** Returns the stub's gross, else the amount received if nothing was withheld from it, else null. */
export function getKnownGrossCents({ payStubGrossCents, receivedCents, taxForm }) {
  return payStubGrossCents ?? (isUntaxed({ taxForm }) ? receivedCents : null);
}

export function hasKnownGross(payment) {
  return getKnownGrossCents(payment) !== null;
}

/** Returns the amount received with its tax added back: $750 at 25% was $1,000. */
export function estimatePretaxCents({ receivedCents, taxRatePct }) {
  return taxRatePct < PERCENT
    ? Math.round((receivedCents * PERCENT) / (PERCENT - taxRatePct))
    : receivedCents;
}

/** Returns true if the amount received is under half of `dueCents`, which tax does not explain. */
export function isReceivedUnderHalf({ receivedCents }, dueCents) {
  return receivedCents !== null && receivedCents * 2 < dueCents;
}

/**
 * Returns the gross of a payment for days that are owed `dueCents`. `isCompared` is false if the
 * payment is assumed to pay them in full, so that it cannot be short.
 */
function resolveGross(payment, dueCents, isRemainder) {
  const { receivedCents, isPartial } = payment;
  if (hasKnownGross(payment)) {
    return { grossCents: getKnownGrossCents(payment), isCompared: true };
  }
  if ((isRemainder || isPartial) && isReceivedUnderHalf(payment, dueCents)) {
    return { grossCents: Math.min(dueCents, estimatePretaxCents(payment)), isCompared: true };
  }
  // Nothing is owed for a residual, so only the amount received indicates its gross.
  if (dueCents <= 0 && receivedCents !== null) {
    return { grossCents: estimatePretaxCents(payment), isCompared: false };
  }
  return { grossCents: Math.max(dueCents, receivedCents ?? 0), isCompared: false };
}

/** Returns both amounts of a payment whose days were owed `dueCents`, estimating a missing one. */
function resolveAmounts(payment, dueCents, isRemainder) {
  const { grossCents, isCompared } = resolveGross(payment, dueCents, isRemainder);
  const taxRatePct = getWithholdingPct(payment);
  return {
    grossCents,
    isCompared,
    isGrossEstimated: !hasKnownGross(payment),
    receivedCents: payment.receivedCents ?? calculateTakeHome(grossCents, taxRatePct).takeHomeCents,
    isReceivedEstimated: payment.receivedCents === null,
  };
}

function getVerdict({ grossCents, isCompared }, balances, dueCents, toleranceCents) {
  if (!isCompared || balances.length === 0) {
    return 'unchecked';
  }
  if (Math.abs(dueCents - grossCents) <= toleranceCents) {
    return 'correct';
  }
  if (grossCents < dueCents) {
    return balances.some((balance) => balance.isComparable) ? 'short' : 'unchecked';
  }
  // The excess may be the remainder of an earlier check whose stub is unknown.
  return balances.every((balance) => balance.isComparable) ? 'overpaid' : 'correct';
}

/** Returns the day whose payroll mistake equals `shortfallCents`, or null unless exactly one does. */
function findUnderpaidDay(balances, shortfallCents) {
  const causes = findShortfallCauses(balances, shortfallCents);
  const days = new Set(causes.flatMap(({ mistakes }) => mistakes.map(({ day }) => day)));
  return days.size === 1 ? [...days][0] : null;
}

/**
 * Returns each day's share of `grossCents`. Every day starts with what it is due. An excess is added
 * to the last day. A deficit is deducted from `underpaidDay`, then from the last day backward.
 */
function divideGross(grossCents, balances, underpaidDay) {
  const sharesByDay = new Map(balances.map(({ day, dueCents }) => [day, dueCents]));
  let deficitCents = sumBy(balances, ({ dueCents }) => dueCents) - grossCents;
  if (deficitCents < 0) {
    const lastIndex = balances.length - 1;
    return balances.map(
      ({ dueCents }, index) => dueCents - (index === lastIndex ? deficitCents : 0),
    );
  }

  function deductDeficit(day, maxCents) {
    const deductedCents = Math.min(deficitCents, sharesByDay.get(day), maxCents);
    sharesByDay.set(day, sharesByDay.get(day) - deductedCents);
    deficitCents -= deductedCents;
  }

  const orderedBalances = [
    ...balances.filter(({ day }) => day === underpaidDay),
    ...balances.filter(({ day }) => day !== underpaidDay).reverse(),
  ];
  // What a later payment pays for a day is deducted from that day first. Otherwise, correcting
  // another day could change `underpaidDay` and leave the later payment with nothing to pay.
  for (const { day, laterPaidCents } of orderedBalances) {
    deductDeficit(day, laterPaidCents);
  }
  for (const { day } of orderedBalances) {
    deductDeficit(day, Infinity);
  }
  return [...sharesByDay.values()];
}

/**
 * Divides `totalCents` in proportion to `weights`. It rounds the cumulative amount instead of each
 * share, so the shares add up to the total: 100 by [1, 1, 1] is [33, 34, 33].
 */
export function divideProportionally(totalCents, weights) {
  const totalWeight = Math.max(
    1,
    sumBy(weights, (weight) => weight),
  );
  let cumulativeWeight = 0;
  const cumulativeAmounts = weights.map((weight, index) => {
    cumulativeWeight += weight;
    const isLast = index === weights.length - 1;
    return isLast ? totalCents : multiplyCents(totalCents, [cumulativeWeight], totalWeight);
  });
  return cumulativeAmounts.map((cents, index) => cents - (cumulativeAmounts[index - 1] ?? 0));
}

/**
 * Compares a payment with what its days are owed, and divides both of its amounts among them. The
 * header of ledger.js has an example.
 * @param {Balance[]} balances In date order.
 * @param {number} [options.toleranceCents] The largest difference that counts as rounding.
 * @param {number} [options.laterPaidCents] The most that later payments pay of all `balances`.
 * @param {boolean} [options.isRemainder] True if each of the days has an earlier payment.
 */
export function allocatePayment(payment, balances, options = {}) {
  const { toleranceCents = 0, laterPaidCents = 0, isRemainder = false } = options;
  const dueCents = sumBy(balances, (balance) => balance.dueCents);

  // 1. Estimate a missing amount. An estimated gross leaves out what later payments pay.
  const maxLaterPaidCents = sumBy(balances, (balance) => balance.laterPaidCents);
  const openCents = dueCents - Math.min(laterPaidCents, maxLaterPaidCents);
  const amounts = resolveAmounts(payment, openCents, isRemainder);

  // 2. Compare the gross with what is due. If it is short for several days, find the underpaid one.
  const verdict = getVerdict(amounts, balances, dueCents, toleranceCents);
  const underpaidDay =
    verdict === 'short' && balances.length > 1
      ? findUnderpaidDay(balances, dueCents - amounts.grossCents)
      : null;

  // 3. Divide the gross among the days, and the amount received in the same proportions.
  const grossShares = divideGross(amounts.grossCents, balances, underpaidDay);
  const receivedShares = divideProportionally(amounts.receivedCents, grossShares);

  // 4. Each day stays owed the rest. A correct stub leaves no balance, even if it was rounded down.
  const allocations = balances.map((balance, index) => ({
    ...balance,
    grossCents: grossShares[index],
    receivedCents: receivedShares[index],
    balanceCents: verdict === 'correct' ? 0 : Math.max(0, balance.dueCents - grossShares[index]),
  }));
  return { ...amounts, dueCents, verdict, allocations };
}
