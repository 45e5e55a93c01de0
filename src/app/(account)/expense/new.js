import { useLocalSearchParams } from 'expo-router';

import { NewExpenseScreen } from '../../../features/expenses/editor/NewExpenseScreen';

export default function NewExpenseRoute() {
  const { shootId, attachmentId, from } = useLocalSearchParams();
  return (
    <NewExpenseScreen
      shootId={shootId}
      attachmentId={attachmentId}
      returnsToList={from === 'expenses'}
    />
  );
}
