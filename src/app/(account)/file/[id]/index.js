import { useLocalSearchParams } from 'expo-router';

import { FileScreen } from '../../../../features/files/detail/FileScreen';

export default function FileRoute() {
  const { id } = useLocalSearchParams();
  return <FileScreen key={id} fileId={id} />;
}
