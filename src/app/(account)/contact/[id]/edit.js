import { useLocalSearchParams } from 'expo-router';

import { EditContactScreen } from '../../../../features/contacts/editor/EditContactScreen';

export default function EditContactRoute() {
  const { id } = useLocalSearchParams();
  return <EditContactScreen contactId={id} />;
}
