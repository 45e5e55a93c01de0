import { ContactDetail } from './ContactDetail';
import { Screen } from '../../../components/layout/Screen';
import { useActions } from '../../../hooks/useActions';
import { useDeletion } from '../../../hooks/useDeletion';
import { useStore } from '../../../hooks/useStore';
import { NotFoundScreen } from '../../../shared/navigation/NotFoundScreen';

export function ContactScreen({ contactId }) {
  const { deleteRecord } = useActions();
  const contact = useStore((state) => state.contacts[contactId]);
  const { isDeleting, runDeletion } = useDeletion(() => deleteRecord('contacts', contactId));

  if (!contact) {
    return isDeleting ? <Screen /> : <NotFoundScreen />;
  }
  return <ContactDetail contact={contact} onDelete={runDeletion} />;
}
