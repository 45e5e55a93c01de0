import { findOrCreateProduction } from './productionActions';
import { listSavedCommissions } from '../../domain/earnings/commissions';
import { addDistinctIds } from '../../domain/payments/duplicatePayments';
import { getInvoiceNumber } from '../../domain/payments/invoices';
import { mergeUndatedPayment } from '../../domain/payments/paymentDrafts';
import { isNewRecord, prepareFormEdit } from '../formEdits';
import { selectDays, selectLedger, selectProfile, selectShootPayments } from '../selectors';

const NO_DISMISSAL = { dismissedShortfallCents: 0, dismissedPaymentId: null };

/**
 * Clears the dismissals that name no payment on the days that only `payment` covers. The ledger
 * ignores the others once their payment is gone.
 */
function clearUnlinkedDismissals(transaction, payment) {
  for (const id of payment.shootIds) {
    const paycheck = transaction.getRecord('paychecks', id);
    const isUnlinked =
      paycheck?.dismissedShortfallCents > 0 && paycheck.dismissedPaymentId === null;
    if (
      isUnlinked &&
      selectShootPayments(transaction.state, id).every((other) => other.id === payment.id)
    ) {
      transaction.updateRecord('paychecks', id, NO_DISMISSAL);
    }
  }
}

/** Clears the dismissals of a payment that loses its date, so that a new date does not revive them. */
function clearDismissals(transaction, payment) {
  clearUnlinkedDismissals(transaction, payment);
  for (const id of payment.shootIds) {
    if (transaction.getRecord('paychecks', id)?.dismissedPaymentId === payment.id) {
      transaction.updateRecord('paychecks', id, NO_DISMISSAL);
    }
  }
}

/** Makes the commissions that have the date of `payment` follow it, before that date changes. */
function linkCommissionDates(transaction, payment) {
  for (const expense of listSavedCommissions(transaction.state.expenses, payment.id)) {
    if (expense.hasOwnDate && expense.date === payment.receivedDate) {
      transaction.updateRecord('expenses', expense.id, { hasOwnDate: false });
    }
  }
}

/**
 * Creates a payment at the profile's tax rate, or changes the one with `fields.id`, and returns it.
 * `productionTitle` links it to the existing or new production with that title.
 */
export function savePayment(transaction, { productionTitle, ...fields }) {
  const savedPayment = transaction.getRecord('payments', fields.id);
  if (savedPayment?.receivedDate && fields.receivedDate === null) {
    clearDismissals(transaction, savedPayment);
  }
  if (savedPayment && ![undefined, savedPayment.receivedDate].includes(fields.receivedDate)) {
    linkCommissionDates(transaction, savedPayment);
  }
  const { taxRatePct } = savedPayment ?? selectProfile(transaction.state);
  const productionFields = productionTitle && {
    productionId: findOrCreateProduction(transaction, productionTitle).id,
  };
  return transaction.saveRecord('payments', { taxRatePct, ...fields, ...productionFields });
}

/** Records that `otherPayments` are not duplicates of a payment, and returns that payment. */
function markPaymentsDistinct(transaction, paymentId, otherPayments) {
  const payment = transaction.requireRecord('payments', paymentId);
  const distinctPaymentIds = addDistinctIds(payment, otherPayments);
  return transaction.updateRecord('payments', paymentId, { distinctPaymentIds });
}

/** Applies `mergeUndatedPayment` to a new payment, and moves its stub photos to the resulting id. */
function prepareNewPayment(transaction, draft) {
  const { payments, attachments } = transaction.state;
  const fields = mergeUndatedPayment(payments, draft);
  if (fields.id !== draft.id) {
    Object.values(attachments)
      .filter(({ paymentId }) => paymentId === draft.id)
      .forEach(({ id }) => transaction.updateRecord('attachments', id, { paymentId: fields.id }));
  }
  return fields;
}

/** Saves the check editor's FormEdit, marks `distinctPayments`, and returns the payment. */
export function savePaymentEdit(transaction, edit, { productionTitle, distinctPayments }) {
  const editedFields = prepareFormEdit(transaction, edit);
  const fields = isNewRecord(edit.initialRecord)
    ? prepareNewPayment(transaction, editedFields)
    : editedFields;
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
  const payment = transaction.getRecord('payments', paymentId);
  if (payment) {
    clearUnlinkedDismissals(transaction, payment);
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

/** Stores the number of the invoice for `shootIds` on those days, and returns it. */
export function assignInvoiceNumber(transaction, shootIds) {
  const { state } = transaction;
  const days = selectLedger(state).listDays(shootIds);
  const invoiceNumber = getInvoiceNumber(days, selectDays(state));
  for (const { shoot } of days) {
    transaction.saveRecord('paychecks', { id: shoot.id, invoiceNumber });
  }
  return invoiceNumber;
}

function listAllocations({ state }, paymentId) {
  return selectLedger(state).getCheck(state.payments[paymentId]).allocations;
}

/** Hides a check's current shortfall. A larger one shows again, in full. */
export function dismissShortfall(transaction, paymentId) {
  for (const { day, shortfallCents } of listAllocations(transaction, paymentId)) {
    if (shortfallCents > 0) {
      const dismissal = { dismissedShortfallCents: shortfallCents, dismissedPaymentId: paymentId };
      transaction.saveRecord('paychecks', { id: day.shoot.id, ...dismissal });
    }
  }
}

export function restoreShortfall(transaction, paymentId) {
  for (const { day, dismissedCents } of listAllocations(transaction, paymentId)) {
    if (dismissedCents > 0) {
      transaction.saveRecord('paychecks', { id: day.shoot.id, ...NO_DISMISSAL });
    }
  }
}
