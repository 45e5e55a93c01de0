import { findMissingReimbursement, findRepeatedReimbursement } from './reimbursementRules';
import { estimatePretaxCents, isReceivedUnderHalf } from '../payments/allocation';
import { isRecentPayment } from '../payments/checkStatus';
import { findDaylessDuplicate, findRepeatedPayment } from '../payments/duplicatePayments';
import { isEarlierPayment } from '../payments/paymentOrder';
import { deductFromDeposit } from '../payments/reimbursements';
import { TOLERANCE_CENTS_PER_DAY } from '../payments/shortfallCauses';

function pickAmounts({ payStubGrossCents, receivedCents }) {
  return [payStubGrossCents, receivedCents];
}

/** Finds a second check for days that are paid, or two checks that are alike. */
function findDuplicateCheck(check, { ledger, payments }) {
  const { payment, days, grossCents, dueCents, allocations } = check;
  const otherPayment =
    findRepeatedPayment(check, ledger) ?? findDaylessDuplicate(check, payments, ledger);
  if (!otherPayment) {
    return null;
  }
  return {
    ruleId: 'duplicate_check',
    days,
    payment,
    facts: { otherPaymentId: otherPayment.id, amounts: [payment, otherPayment].map(pickAmounts) },
    amountCents: grossCents > 0 ? grossCents : null,
    otherPayment,
    isPaidInFull: allocations.length > 0 && dueCents === 0,
  };
}

function listShortChecks(production, { daysByProductionId, ledger, today }) {
  const payments = daysByProductionId.get(production.id).flatMap((day) => day.payments.slice(-1));
  return [...new Set(payments)]
    .filter((payment) => isRecentPayment(payment, today))
    .map(ledger.getCheck)
    .filter(({ shortfallCents }) => shortfallCents > 0);
}

/** Returns the short allocations of `shortCheck` that equal `excessCents`: all, one, or none. */
function listMatchingShortfalls(shortCheck, excessCents, dayCount) {
  const toleranceCents = TOLERANCE_CENTS_PER_DAY * (dayCount + shortCheck.days.length);
  const isMatch = ({ shortfallCents }) => Math.abs(shortfallCents - excessCents) <= toleranceCents;
  const allocations = shortCheck.allocations.filter(({ shortfallCents }) => shortfallCents > 0);
  return isMatch(shortCheck) ? allocations : allocations.filter(isMatch).slice(0, 1);
}

/** Finds a stub whose excess equals an earlier check's shortfall. The fix adds the short days to it. */
function findUnlinkedRemainder(check, context) {
  const { payment, days, production, verdict, grossCents, dueCents } = check;
  if (verdict !== 'overpaid') {
    return null;
  }
  const excessCents = grossCents - dueCents;
  const match = listShortChecks(production, context)
    .filter((shortCheck) => isEarlierPayment(shortCheck.payment, payment))
    .map((shortCheck) => ({
      shortCheck,
      allocations: listMatchingShortfalls(shortCheck, excessCents, days.length),
    }))
    .find(({ allocations }) => allocations.length > 0);
  if (!match) {
    return null;
  }
  const shortIds = match.allocations.map(({ day }) => day.shoot.id);
  const fields = { id: payment.id, shootIds: [...payment.shootIds, ...shortIds] };
  return {
    ruleId: 'unlinked_remainder',
    days,
    payment,
    facts: { shortIds, excessCents },
    amountCents: -excessCents,
    fixes: [{ action: 'savePayment', parameters: [fields] }],
    otherPayment: match.shortCheck.payment,
  };
}

/** Finds a check that is assumed to pay its days in full, although under half of that arrived. */
function findPartialPayment({ payment, days, isCompared, grossCents, reimbursedCents }) {
  const wages = deductFromDeposit(payment, reimbursedCents);
  if (isCompared || days.length === 0 || !isReceivedUnderHalf(wages, grossCents)) {
    return null;
  }
  const restCents = grossCents - estimatePretaxCents(wages);
  if (restCents <= 0) {
    return null;
  }
  return {
    ruleId: 'partial_payment',
    days,
    payment,
    facts: { receivedCents: payment.receivedCents, grossCents },
    amountCents: restCents,
    fixes: [{ action: 'savePayment', parameters: [{ id: payment.id, isPartial: true }] }],
  };
}

/** Each rule takes `(check, context)`: see reviewItems.js. */
export const PAYMENT_RULES = [
  findDuplicateCheck,
  findUnlinkedRemainder,
  findPartialPayment,
  findRepeatedReimbursement,
  findMissingReimbursement,
];
