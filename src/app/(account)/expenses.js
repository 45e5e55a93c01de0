import { useLocalSearchParams } from 'expo-router';

import { ExpensesScreen } from '../../features/expenses/ExpensesScreen';

export default function ExpensesRoute() {
  const { year } = useLocalSearchParams();
  return <ExpensesScreen selectedYear={Number(year)} />;
}
