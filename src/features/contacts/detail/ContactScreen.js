import { ContactDetail } from './ContactDetail';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { Screen } from '../../../components/layout/Screen';
import { useActions } from '../../../hooks/useActions';
import { useDeletion } from '../../../hooks/useDeletion';
import { useStore } from '../../../hooks/useStore';

export function ContactScreen({ contactId }) {
  const { deleteRecord } = useActions();
  const contact = useStore((state) => state.contacts[contactId]);
  const { isDeleting, runDeletion } = useDeletion(() => deleteRecord('contacts', contactId));

  if (!contact) {
    return isDeleting ? <Screen /> : <NotFoundScreen />;
  }
  return <ContactDetail contact={contact} onDelete={runDeletion} />;
}
