import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { mergeFormFields } from '../../store/recordEdits';

/**
 * Returns the function that saves the values of a form that opened on `initialExpense`. It writes
 * only the changed fields, and restores an expense that another device deleted meanwhile.
 */
export function useExpenseSave(initialExpense) {
  const { saveExpense } = useActions();
  const storedExpense = useStore((state) => state.expenses[initialExpense.id]);
  return (values, receiptChanges) =>
    saveExpense(
      mergeFormFields('expenses', values, initialExpense, storedExpense ?? initialExpense),
      receiptChanges,
    );
}
