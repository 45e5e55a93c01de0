// Per diem and reimbursements are part of a deposit, but of no gross. The ledger deducts them from a
// payment before it compares that payment with the pay of its days.
import { isReimbursement, isWages } from './incomeKinds';
import { sumBy } from '../collections';
import { listEarlierPayments } from './paymentOrder';

/** Returns a Day's `{ id, label, amountCents }` items. A canceled day has none that count. */
export function listReimbursements({ shoot, paycheck }) {
  return paycheck && !shoot.isCanceled ? paycheck.reimbursements : [];
}

export function sumReimbursementCents(days) {
  return sumBy(days.flatMap(listReimbursements), (item) => item.amountCents);
}

/** Returns the reimbursements of each of `days`, or 0 for a day that an earlier payment covers. */
export function listDueReimbursements(days, payment) {
  return days.map((day) =>
    listEarlierPayments(day, payment).length === 0 ? sumReimbursementCents([day]) : 0,
  );
}

/**
 * Returns the part of a payment's deposit that is per diem or reimbursements. Wages contain
 * `expectedCents` unless the actor entered another amount.
 */
export function resolveReimbursedCents(payment, expectedCents) {
  const { receivedCents, reimbursedCents } = payment;
  if (isReimbursement(payment)) {
    return receivedCents ?? 0;
  }
  return isWages(payment)
    ? Math.min(reimbursedCents ?? expectedCents, receivedCents ?? Infinity)
    : 0;
}

/** Returns `payment` with `reimbursedCents` deducted from the amount received. */
export function deductFromDeposit(payment, reimbursedCents) {
  if (isReimbursement(payment)) {
    return { ...payment, payStubGrossCents: 0, receivedCents: 0 };
  }
  return reimbursedCents > 0 && payment.receivedCents !== null
    ? { ...payment, receivedCents: payment.receivedCents - reimbursedCents }
    : payment;
}

/**
 * Returns `payment` with its taxable amounts only. Some stubs print a gross that includes the
 * reimbursements, so they are deducted from a gross that exceeds `dueCents` by that amount.
 */
export function deductReimbursements(payment, reimbursedCents, { dueCents, toleranceCents }) {
  const taxablePayment = deductFromDeposit(payment, reimbursedCents);
  const stubCents = taxablePayment.payStubGrossCents;
  const isIncludedInStub =
    stubCents !== null &&
    reimbursedCents > 0 &&
    stubCents >= reimbursedCents &&
    Math.abs(stubCents - reimbursedCents - dueCents) <= toleranceCents;
  return isIncludedInStub
    ? { ...taxablePayment, payStubGrossCents: stubCents - reimbursedCents }
    : taxablePayment;
}
