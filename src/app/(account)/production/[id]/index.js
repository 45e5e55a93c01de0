import { useLocalSearchParams } from 'expo-router';

import { ProductionScreen } from '../../../../features/production/ProductionScreen';

export default function ProductionRoute() {
  const { id } = useLocalSearchParams();
  return <ProductionScreen key={id} productionId={id} />;
}
