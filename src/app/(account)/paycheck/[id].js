import { useLocalSearchParams } from 'expo-router';

import { DayCheckScreen } from '../../../features/payments/detail/DayCheckScreen';

export default function DayCheckRoute() {
  const { id } = useLocalSearchParams();
  return <DayCheckScreen key={id} shootId={id} />;
}
