import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContactCard } from './ContactCard';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { ContactValues } from '../ContactValues';
import { ContactProductionsSection } from './ContactProductionsSection';
import { DeleteButton } from '../../../components/DeleteButton';
import { EditButton } from '../../../components/EditButton';
import { goBack } from '../../../components/layout/goBack';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { useActions } from '../../../hooks/useActions';
import { useDeletion } from '../../../hooks/useDeletion';
import { useStore } from '../../../hooks/useStore';
import { useSync } from '../../../hooks/useSync';
import { selectLinkedProductions } from '../contactSelectors';
import { DuplicateBanner } from '../duplicates/DuplicateBanner';

export function ContactScreen({ contactId }) {
  const { deleteRecord } = useActions();
  const contact = useStore((state) => state.contacts[contactId]);
  const { isDeleting, runDeletion } = useDeletion(() => deleteRecord('contacts', contactId));

  if (!contact) {
    return isDeleting ? <Screen /> : <NotFoundScreen />;
  }
  return <ContactDetail contact={contact} onDelete={runDeletion} />;
}

function ContactDetail({ contact, onDelete }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const productions = useStore((state) => selectLinkedProductions(state, contact.productionIds));
  const openEditor = () => router.navigate(`/contact/${contact.id}/edit`);

  const editButton = (
    <EditButton
      variant="bodyStrong"
      aria-label={t('contacts.editor.editTitle')}
      onPress={openEditor}
    />
  );
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('contacts.detail.title')} action={editButton} />}
      onRefresh={syncNow}
    >
      <DuplicateBanner contacts={[contact]} onBeforeMerge={(id) => router.setParams({ id })} />
      <ContactCard contact={contact} onEdit={openEditor} />
      <ContactValues contact={contact} />
      <ContactProductionsSection contact={contact} linkedProductions={productions} />
      <DeleteButton
        label={t('contacts.detail.delete')}
        title={t('contacts.detail.deleteTitle', { name: contact.name })}
        message={t('contacts.detail.deleteMessage', {
          count: productions.length,
          title: productions[0]?.production.title,
        })}
        onDelete={onDelete}
        onDeleted={goBack}
      />
    </ScrollScreen>
  );
}
