import { useLocalSearchParams } from 'expo-router';

import { ContactScreen } from '../../../../features/contacts/detail/ContactScreen';

export default function ContactRoute() {
  const { id } = useLocalSearchParams();
  return <ContactScreen contactId={id} />;
}
