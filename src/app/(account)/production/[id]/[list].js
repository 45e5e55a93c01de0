import { useLocalSearchParams } from 'expo-router';

import { ProductionListScreen } from '../../../../features/production/ProductionListScreen';

export default function ProductionListRoute() {
  const { id, list } = useLocalSearchParams();
  return <ProductionListScreen productionId={id} listName={list} />;
}
