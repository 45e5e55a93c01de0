import { saveFormEdit } from './recordActions';

/**
 * Saves the FormEdit of an expense and returns the expense. A removed receipt stays in Files.
 * @param {{ addedIds?: string[], removedIds?: string[] }} receiptChanges Attachment ids.
 */
export function saveExpense(transaction, edit, { addedIds = [], removedIds = [] }) {
  const expense = saveFormEdit(transaction, edit);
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
