import { useLocalSearchParams } from 'expo-router';

import { NewShootScreen } from '../../../features/editor/NewShootScreen';

export default function NewShootRoute() {
  const { productionId, date } = useLocalSearchParams();
  return <NewShootScreen productionId={productionId} date={date} />;
}
