import { useLocalSearchParams } from 'expo-router';

import { EditShootScreen } from '../../../../features/editor/EditShootScreen';

export default function EditShootRoute() {
  const { id } = useLocalSearchParams();
  return <EditShootScreen shootId={id} />;
}
