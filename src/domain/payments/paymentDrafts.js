// Defaults and warnings for a payment that is being entered.
import { getExpectedDepositCents } from './expectedChecks';
import { isWages } from './incomeKinds';
import { getDefaultTaxForm } from './invoices';
import { getPaymentProductionId } from './paymentProduction';
import { deductFromDeposit } from './reimbursements';

// Unrecorded overtime can triple a guarantee. A misplaced decimal point multiplies it by more.
const MAX_PLAUSIBLE_PAY_MULTIPLE = 4;
// A typed amount fits a check if it differs from that check's by at most this fraction.
const MAX_FIT_DIFFERENCE = 0.2;
const WARNING_FIELD_NAMES = [
  'payStubGrossCents',
  'receivedCents',
  'reimbursedCents',
  'receivedDate',
  'shootIds',
];

export function hasAmount({ payStubGrossCents, receivedCents }) {
  return payStubGrossCents !== null || receivedCents !== null;
}

/** Returns the payment without a date that covers any of `shootIds`, or undefined. */
export function findUndatedPayment(paymentsById, shootIds) {
  return Object.values(paymentsById).find(
    (payment) =>
      payment.receivedDate === null && payment.shootIds.some((id) => shootIds.includes(id)),
  );
}

/**
 * Returns a new `draft` as a change to the undated payment of its days, if they have one. That
 * payment keeps its id, and each field that `draft` leaves empty.
 */
export function mergeUndatedPayment(paymentsById, draft) {
  const undatedPayment = findUndatedPayment(paymentsById, draft.shootIds);
  if (!undatedPayment) {
    return draft;
  }
  const entries = Object.entries(draft).filter(([, value]) => value !== null && value !== '');
  const { id, taxRatePct, distinctPaymentIds } = undatedPayment;
  return { ...undatedPayment, ...Object.fromEntries(entries), id, taxRatePct, distinctPaymentIds };
}

/**
 * Returns the `payerName` and `taxForm` of a new `draft`. Wages take those of the production's
 * latest wages, but an invoice is a 1099.
 */
export function getDefaultPayer({ datedPayments, shootsById, productionsById }, draft) {
  const { productionId } = draft;
  if (!isWages(draft)) {
    return { payerName: null, taxForm: null };
  }
  const latestPayment = datedPayments
    .filter(
      (payment) => isWages(payment) && getPaymentProductionId(payment, shootsById) === productionId,
    )
    .at(-1);
  return {
    payerName: latestPayment?.payerName ?? null,
    taxForm: getDefaultTaxForm(productionsById[productionId]) ?? latestPayment?.taxForm ?? null,
  };
}

/**
 * Returns the default payer once `changes` to its kind or production apply to `draft`, or null if
 * the actor has replaced the draft's default payer or tax form.
 */
export function findNextDefaultPayer(history, draft, changes) {
  const { payerName, taxForm } = getDefaultPayer(history, draft);
  const hasDefaultPayer = (draft.payerName || null) === payerName && draft.taxForm === taxForm;
  return hasDefaultPayer ? getDefaultPayer(history, { ...draft, ...changes }) : null;
}

/**
 * Returns true if `draft` is dated and `changes` has an amount, the date or the days. Other edits
 * do not repeat the warnings that the actor confirmed at the last save.
 */
export function needsSaveWarnings(draft, changes) {
  return draft.receivedDate !== null && WARNING_FIELD_NAMES.some((name) => name in changes);
}

/**
 * Returns the warning about an implausible amount of a draft's ReceivedCheck, or null.
 * @returns {?{ type: 'farAbovePay' | 'abovePay' | 'aboveGross', amountCents: number, expectedCents: number }}
 */
export function findAmountWarning({ payment, dueCents, reimbursedCents }) {
  const { payStubGrossCents, receivedCents } = deductFromDeposit(payment, reimbursedCents);
  const largestCents = Math.max(payStubGrossCents ?? 0, receivedCents ?? 0);
  if (dueCents > 0 && largestCents > dueCents * MAX_PLAUSIBLE_PAY_MULTIPLE) {
    return { type: 'farAbovePay', amountCents: largestCents, expectedCents: dueCents };
  }
  const hasGross = payStubGrossCents !== null || dueCents > 0;
  const grossCents = payStubGrossCents ?? dueCents;
  if (hasGross && receivedCents !== null && receivedCents > grossCents) {
    const type = payStubGrossCents === null ? 'abovePay' : 'aboveGross';
    return { type, amountCents: receivedCents, expectedCents: grossCents };
  }
  return null;
}

/** Returns the `production`, `grossCents` and `reimbursementCents` that an open check still owes. */
function getOwedAmounts(check) {
  return check.type === 'expected'
    ? check
    : { production: check.production, grossCents: check.shortfallCents, reimbursementCents: 0 };
}

/** Returns the difference between a draft's amount and `owed`, as a fraction of the gross owed. */
function getFitDifference({ payStubGrossCents, receivedCents, taxRatePct }, owed) {
  const { grossCents, reimbursementCents } = owed;
  if (payStubGrossCents !== null) {
    return Math.abs(payStubGrossCents - grossCents) / grossCents;
  }
  // Nothing was withheld if the whole pay arrived, and more than the pay does not fit.
  const totalCents = grossCents + reimbursementCents;
  if (receivedCents >= totalCents) {
    return receivedCents === totalCents ? 0 : Infinity;
  }
  return Math.abs(receivedCents - getExpectedDepositCents(owed, taxRatePct)) / grossCents;
}

/** Returns the first of the expected or short `checks` that best fits a draft's amount, or null. */
export function findFittingCheck(checks, draft) {
  if (!hasAmount(draft)) {
    return null;
  }
  const [bestFit] = checks
    .map((check) => ({ check, difference: getFitDifference(draft, getOwedAmounts(check)) }))
    .filter(({ difference }) => difference <= MAX_FIT_DIFFERENCE)
    .sort((first, second) => first.difference - second.difference);
  return bestFit?.check ?? null;
}
