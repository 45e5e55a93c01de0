// Defaults and warnings for a payment that is being entered.

// Unrecorded overtime can triple a guarantee. A misplaced decimal point multiplies it by more.
const MAX_PLAUSIBLE_PAY_MULTIPLE = 4;
const WARNING_FIELD_NAMES = ['payStubGrossCents', 'receivedCents', 'receivedDate', 'shootIds'];

/** Returns the `payerName` and `taxForm` of new wages: those of the production's latest wages. */
export function getDefaultPayer(datedPayments, { kind, productionId }) {
  const latestPayment = datedPayments
    .filter((payment) => payment.kind === 'wages' && payment.productionId === productionId)
    .at(-1);
  return kind === 'wages' && latestPayment
    ? { payerName: latestPayment.payerName, taxForm: latestPayment.taxForm }
    : { payerName: null, taxForm: null };
}

/**
 * Returns the default payer once `changes` to its kind or production apply to `draft`, or null if
 * the actor has replaced the draft's default payer or tax form.
 */
export function findNextDefaultPayer(datedPayments, draft, changes) {
  const { payerName, taxForm } = getDefaultPayer(datedPayments, draft);
  const hasDefaultPayer = (draft.payerName || null) === payerName && draft.taxForm === taxForm;
  return hasDefaultPayer ? getDefaultPayer(datedPayments, { ...draft, ...changes }) : null;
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
 * @returns {?{ type: 'farAbovePay' | 'aboveGross', amountCents: number, expectedCents: number }}
 */
export function findAmountWarning({ payment: { payStubGrossCents, receivedCents }, dueCents }) {
  const largestCents = Math.max(payStubGrossCents ?? 0, receivedCents ?? 0);
  if (dueCents > 0 && largestCents > dueCents * MAX_PLAUSIBLE_PAY_MULTIPLE) {
    return { type: 'farAbovePay', amountCents: largestCents, expectedCents: dueCents };
  }
  const hasGross = payStubGrossCents !== null || dueCents > 0;
  const grossCents = payStubGrossCents ?? dueCents;
  if (hasGross && receivedCents !== null && receivedCents > grossCents) {
    return { type: 'aboveGross', amountCents: receivedCents, expectedCents: grossCents };
  }
  return null;
}
