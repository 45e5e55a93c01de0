import { ExpenseEditor } from './ExpenseEditor';
import { useRetainedSelector } from '../../../common/forms/useRecordForm';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { isTrip } from '../../../domain/earnings/expenses';
import { useStore } from '../../../hooks/useStore';
import { selectExpense, selectReceipts } from '../../../store/selectors';

export function EditExpenseScreen({ expenseId, returnsToList }) {
  const expense = useRetainedSelector((state) => selectExpense(state, expenseId));
  const receipts = useStore((state) => selectReceipts(state, expenseId));

  if (!expense || isTrip(expense)) {
    return <NotFoundScreen />;
  }
  return <ExpenseEditor expense={expense} receipts={receipts} returnsToList={returnsToList} />;
}
