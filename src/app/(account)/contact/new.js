import { useLocalSearchParams } from 'expo-router';

import { NewContactScreen } from '../../../features/contacts/editor/NewContactScreen';

export default function NewContactRoute() {
  const { productionId } = useLocalSearchParams();
  return <NewContactScreen productionId={productionId} />;
}
