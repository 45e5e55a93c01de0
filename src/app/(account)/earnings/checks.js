import { useLocalSearchParams } from 'expo-router';

import { EarningsChecksScreen } from '../../../features/earnings/EarningsChecksScreen';

export default function EarningsChecksRoute() {
  const { year, basis, list, groupKey } = useLocalSearchParams();
  return (
    <EarningsChecksScreen
      year={Number(year) || null}
      basis={basis === 'worked' ? basis : 'paid'}
      list={list}
      groupKey={groupKey}
    />
  );
}
