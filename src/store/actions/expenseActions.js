import { saveFormEdit } from './recordActions';
import { isLinkedCommission } from '../../domain/earnings/commissions';

/**
 * Saves the FormEdit of an expense and returns the expense. A removed receipt stays in Files. A
 * commission whose date is changed stops following the date of its payment.
 * @param {{ addedIds?: string[], removedIds?: string[] }} receiptChanges Attachment ids.
 */
export function saveExpense(transaction, edit, { addedIds = [], removedIds = [] }) {
  const { initialRecord, fields } = edit;
  const setsOwnDate =
    isLinkedCommission(initialRecord) && (fields.date ?? initialRecord.date) !== initialRecord.date;
  const expense = saveFormEdit(
    transaction,
    setsOwnDate ? { ...edit, fields: { ...fields, hasOwnDate: true } } : edit,
  );
  // Another device may have deleted or moved a receipt while the form was open.
  for (const id of addedIds) {
    if (transaction.getRecord('attachments', id)) {
      transaction.updateRecord('attachments', id, { expenseId: expense.id });
    }
  }
  for (const id of removedIds) {
    if (transaction.getRecord('attachments', id)?.expenseId === expense.id) {
      transaction.updateRecord('attachments', id, { expenseId: null });
    }
  }
  return expense;
}

/** Creates those results of `buildCommissionExpense` that are not saved yet, on any device. */
export function addCommissions(transaction, expenses) {
  for (const expense of expenses) {
    transaction.requireRecord('payments', expense.paymentId);
    transaction.createRecordIfAbsent('expenses', expense);
  }
}
