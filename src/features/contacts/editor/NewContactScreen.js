import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactEditor } from './ContactEditor';
import { goBack } from '../../../components/layout/goBack';
import { useServices } from '../../../context/ServicesContext';
import { useStore } from '../../../hooks/useStore';

/** With `productionId` the contact is linked to that production, and saving returns to its shoot. */
export function NewContactScreen({ productionId }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const production = useStore((state) => state.productions[productionId]);
  // The id is fixed for the screen, so a repeated save cannot create a second contact.
  const [contactId] = useState(() => createId());
  const draft = {
    id: contactId,
    category: production ? 'on_set' : 'casting',
    productionIds: production ? [production.id] : [],
    distinctContactIds: [],
  };

  return (
    <ContactEditor
      title={t('contacts.editor.newTitle')}
      subtitle={production?.title}
      contact={draft}
      onSaved={production ? goBack : () => router.replace(`/contact/${contactId}`)}
    />
  );
}
