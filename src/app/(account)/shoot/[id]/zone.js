import { useLocalSearchParams } from 'expo-router';

import { ZoneScreen } from '../../../../features/zone/ZoneScreen';

export default function ZoneRoute() {
  const { id } = useLocalSearchParams();
  return <ZoneScreen shootId={id} />;
}
