import { useLocalSearchParams } from 'expo-router';

import { PhotoScreen } from '../../../../features/files/detail/PhotoScreen';

export default function PhotoRoute() {
  const { id } = useLocalSearchParams();
  return <PhotoScreen key={id} fileId={id} />;
}
