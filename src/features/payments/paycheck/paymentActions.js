export const EMPTY_PAYMENT = {
  receivedDate: null,
  receivedCents: null,
  payStubGrossCents: null,
  isShortfallDismissed: false,
};

/** Merges `changes` into a paycheck's payment, which it creates if there is none. */
export function savePayment(transaction, paycheckId, changes) {
  transaction.requireRecord('paychecks', paycheckId);
  const savedPayment = transaction.getRecord('paycheckPayments', paycheckId) ?? EMPTY_PAYMENT;
  const payment = { ...savedPayment, ...changes, id: paycheckId };
  // A dismissal applies only to the stub gross that the actor dismissed.
  if (payment.payStubGrossCents !== savedPayment.payStubGrossCents) {
    payment.isShortfallDismissed = false;
  }
  transaction.saveRecord('paycheckPayments', payment);
}

/** Changes `expectedDate` or `dueDays`. An edited date no longer follows the shoot's date. */
export function saveDueDate(transaction, paycheckId, changes) {
  const fields = 'expectedDate' in changes ? { ...changes, isExpectedDateEdited: true } : changes;
  transaction.updateRecord('paychecks', paycheckId, fields);
}
