import { useState } from 'react';

import { ExpenseEditor } from './ExpenseEditor';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { isTrip } from '../../../domain/earnings/expenses';
import { useStore } from '../../../hooks/useStore';
import { selectReceipts } from '../../../store/selectors';

export function EditExpenseScreen({ expenseId }) {
  const storedExpense = useStore((state) => state.expenses[expenseId]);
  const receipts = useStore((state) => selectReceipts(state, expenseId));
  // The form stays open if the expense is deleted, here or on another device.
  const [expense] = useState(storedExpense);

  if (!expense || isTrip(expense)) {
    return <NotFoundScreen />;
  }
  return <ExpenseEditor expense={expense} receipts={receipts} />;
}
