import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactEditor } from './ContactEditor';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';
import { goBack } from '../../../components/layout/goBack';
import { pickChangedFields } from '../../../domain/collections';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';

export function EditContactScreen({ contactId }) {
  const { t } = useTranslation();
  const { saveRecord } = useActions();
  const storedContact = useStore((state) => state.contacts[contactId]);
  const [initialContact] = useState(storedContact);

  if (!initialContact) {
    return <NotFoundScreen />;
  }
  // If another device deletes the contact the form stays, and saving it restores the contact.
  const contact = storedContact ?? initialContact;
  return (
    <ContactEditor
      title={t('contacts.editor.editTitle')}
      initialContact={initialContact}
      onSave={(fields) =>
        saveRecord('contacts', { ...contact, ...pickChangedFields(fields, initialContact) })
      }
      onSaved={goBack}
    />
  );
}
