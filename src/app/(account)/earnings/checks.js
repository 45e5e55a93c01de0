import { useLocalSearchParams } from 'expo-router';

import { EarningsChecksScreen } from '../../../features/earnings/EarningsChecksScreen';

export default function EarningsChecksRoute() {
  const { year, list, groupKey } = useLocalSearchParams();
  return <EarningsChecksScreen year={Number(year) || null} list={list} groupKey={groupKey} />;
}
