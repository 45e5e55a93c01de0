import { findOrCreateProduction } from './productionActions';
import { listSavedCommissions } from '../../domain/earnings/commissions';
import { addDistinctIds } from '../../domain/payments/duplicatePayments';
import { prepareFormEdit } from '../formEdits';
import { selectLedger, selectProfile } from '../selectors';

/**
 * Creates a payment at the profile's tax rate, or changes the one with `fields.id`, and returns it.
 * `productionTitle` links it to the existing or new production with that title.
 */
export function savePayment(transaction, { productionTitle, ...fields }) {
  const { taxRatePct } =
    transaction.getRecord('payments', fields.id) ?? selectProfile(transaction.state);
  const productionFields = productionTitle && {
    productionId: findOrCreateProduction(transaction, productionTitle).id,
  };
  return transaction.saveRecord('payments', { taxRatePct, ...fields, ...productionFields });
}

/** Records that `otherPayments` are not duplicates of a payment, and returns that payment. */
export function markPaymentsDistinct(transaction, paymentId, otherPayments) {
  const payment = transaction.requireRecord('payments', paymentId);
  const distinctPaymentIds = addDistinctIds(payment, otherPayments);
  return transaction.updateRecord('payments', paymentId, { distinctPaymentIds });
}

/** Saves the check editor's FormEdit, marks `distinctPayments`, and returns the payment. */
export function savePaymentEdit(transaction, edit, { productionTitle, distinctPayments }) {
  const fields = prepareFormEdit(transaction, edit);
  const payment = savePayment(transaction, { ...fields, productionTitle });
  return distinctPayments.length > 0
    ? markPaymentsDistinct(transaction, payment.id, distinctPayments)
    : payment;
}

/** Deletes a payment and its commissions. Its stub photos stay in Files. */
export function deletePayment(transaction, paymentId) {
  for (const { id } of listSavedCommissions(transaction.state.expenses, paymentId)) {
    transaction.deleteRecord('expenses', id);
  }
  transaction.deleteRecord('payments', paymentId);
}

/** Sets `expectedDate`, `dueDays` or both on each day of an expected check. */
export function setCheckDueDate(transaction, shootIds, changes) {
  for (const id of shootIds) {
    transaction.restoreRecord('shoots', { id });
    transaction.saveRecord('paychecks', { id, ...changes });
  }
}

function listAllocations({ state }, paymentId) {
  return selectLedger(state).getCheck(state.payments[paymentId]).allocations;
}

/** Hides a check's current shortfall. A larger one shows again, in full. */
export function dismissShortfall(transaction, paymentId) {
  for (const { day, shortfallCents } of listAllocations(transaction, paymentId)) {
    if (shortfallCents > 0) {
      const fields = { id: day.shoot.id, dismissedShortfallCents: shortfallCents };
      transaction.saveRecord('paychecks', fields);
    }
  }
}

export function restoreShortfall(transaction, paymentId) {
  for (const { day, dismissedCents } of listAllocations(transaction, paymentId)) {
    if (dismissedCents > 0) {
      transaction.saveRecord('paychecks', { id: day.shoot.id, dismissedShortfallCents: 0 });
    }
  }
}
