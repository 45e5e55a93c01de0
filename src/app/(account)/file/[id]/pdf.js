import { useLocalSearchParams } from 'expo-router';

import { ViewerScreen } from '../../../../features/files/detail/ViewerScreen';

export default function PdfRoute() {
  const { id } = useLocalSearchParams();
  return <ViewerScreen key={id} fileId={id} />;
}
