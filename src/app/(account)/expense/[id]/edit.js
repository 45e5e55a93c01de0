import { useLocalSearchParams } from 'expo-router';

import { EditExpenseScreen } from '../../../../features/expenses/editor/EditExpenseScreen';

export default function EditExpenseRoute() {
  const { id, from } = useLocalSearchParams();
  return <EditExpenseScreen key={id} expenseId={id} returnsToList={from === 'expenses'} />;
}
