import { COMMISSION_CATEGORY } from './expenses';
import { clampNumber, multiplyCents, PERCENT } from '../arithmetic';
import { sumBy } from '../collections';
import { deriveId } from '../derivedId';
import { getAdjustmentLineId } from '../pay/allowances';
import { isPerformer } from '../pay/contracts';
import { getDayPay } from '../pay/dayPay';
import { sumPayLines } from '../pay/payLines';
import { isOtherIncome } from '../payments/incomeKinds';

/** The profile's field with each representative's percentage. */
export const COMMISSION_FIELDS = { agent: 'agentCommissionPct', manager: 'managerCommissionPct' };

const WAGE_LINE_KINDS = ['base', 'overtime', 'night_premium', 'fitting'];

export function deriveCommissionId(paymentId, representative) {
  return deriveId('commission', paymentId, representative);
}

/** Sums the day's wage lines, including the adjustments that raise its base rate. */
function sumWageCents(day) {
  const wageAdjustmentIds = day.shoot.adjustments
    .filter((adjustment) => adjustment.isBaseRateAdjustment)
    .map((adjustment) => getAdjustmentLineId(adjustment.id));
  return sumPayLines(
    getDayPay(day).payLines.filter(
      ({ id, kind }) => WAGE_LINE_KINDS.includes(kind) || wageAdjustmentIds.includes(id),
    ),
  );
}

/**
 * Returns the wages in one allocation. A day's payments count toward its wages first, so a later
 * payment of only a penalty contains none.
 */
function getPaidWageCents({ day, dueCents, grossCents }) {
  const previouslyPaidCents = getDayPay(day).grossCents - dueCents;
  return clampNumber(sumWageCents(day) - previouslyPaidCents, 0, grossCents);
}

/** Returns the performer's wages in a ReceivedCheck, or the whole gross of other taxable income. */
function getBasisCents({ payment, allocations, grossCents }) {
  const performerAllocations = allocations.filter(({ day }) => isPerformer(day.shoot.roleType));
  return isOtherIncome(payment) ? grossCents : sumBy(performerAllocations, getPaidWageCents);
}

/**
 * Returns the agent's and the manager's commission on the `basisCents` of a ReceivedCheck.
 * `amountCents` is 0 where none is due. Every device derives the same `expenseId`.
 */
export function listCommissions(check, profile) {
  const basisCents = getBasisCents(check);
  return Object.entries(COMMISSION_FIELDS).map(([representative, field]) => ({
    representative,
    expenseId: deriveCommissionId(check.payment.id, representative),
    percent: profile[field],
    basisCents,
    amountCents: multiplyCents(basisCents, [profile[field]], PERCENT),
  }));
}

/** Returns the commissions of `check` that are above 0 and are not among `savedExpenses`. */
export function listUnsavedCommissions(check, profile, savedExpenses) {
  return listCommissions(check, profile).filter(
    ({ expenseId, amountCents }) =>
      amountCents > 0 && !savedExpenses.some(({ id }) => id === expenseId),
  );
}

/** Returns the fields of the expense that saves a result of `listCommissions` for `payment`. */
export function buildCommissionExpense({ expenseId, amountCents }, payment, note) {
  const { id: paymentId, receivedDate: date } = payment;
  return {
    id: expenseId,
    date,
    category: COMMISSION_CATEGORY,
    amountCents,
    note,
    paymentId,
    hasOwnDate: false,
  };
}

/** Returns true if `expense` is a commission that was added from a check. */
export function isLinkedCommission({ category, paymentId }) {
  return category === COMMISSION_CATEGORY && paymentId !== null;
}

/** Returns the commissions that were saved as expenses for the payment with `paymentId`. */
export function listSavedCommissions(expensesById, paymentId) {
  return Object.values(expensesById).filter(
    (expense) => expense.paymentId === paymentId && isLinkedCommission(expense),
  );
}

/**
 * Returns `expense` as it counts in totals. A linked commission has `paymentDate` unless
 * `hasOwnDate` is true, and is null without it.
 * @param {string} [paymentDate] Undefined while the linked payment is deleted or has no date.
 */
export function resolveExpense(expense, paymentDate) {
  if (!isLinkedCommission(expense)) {
    return expense;
  }
  if (!paymentDate) {
    return null;
  }
  return expense.hasOwnDate || expense.date === paymentDate
    ? expense
    : { ...expense, date: paymentDate };
}

/** Returns the id that a commission has on the payment with `paymentId`. Other expenses keep theirs. */
export function getRelinkedExpenseId(expense, paymentId) {
  const representative = Object.keys(COMMISSION_FIELDS).find(
    (name) => deriveCommissionId(expense.paymentId, name) === expense.id,
  );
  return representative ? deriveCommissionId(paymentId, representative) : expense.id;
}
