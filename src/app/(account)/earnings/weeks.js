import { useLocalSearchParams } from 'expo-router';

import { WeeksScreen } from '../../../features/earnings/weeks/WeeksScreen';

export default function WeeksRoute() {
  const { date } = useLocalSearchParams();
  return <WeeksScreen date={date} />;
}
