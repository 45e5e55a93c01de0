import { useLocalSearchParams } from 'expo-router';

import { ShootDetailScreen } from '../../../../features/shoots/detail/ShootDetailScreen';

export default function ShootDetailRoute() {
  const { id } = useLocalSearchParams();
  return <ShootDetailScreen shootId={id} />;
}
