import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactRow } from './ContactRow';
import { selectHasContacts, selectMatchingContacts } from './contactSelectors';
import { describeCategory, describeContact } from './describeContact';
import { DuplicateBanner } from './duplicates/DuplicateBanner';
import { LinkSection } from './links/LinkSection';
import { LinkSheet } from './links/LinkSheet';
import { useProductionLink } from './links/useProductionLink';
import { Button } from '../../components/Button';
import { useStore } from '../../hooks/useStore';
import { selectProductionContacts } from '../../store/selectors';

export function ProductionContactsSection({ productionId }) {
  const { t } = useTranslation();
  const saveLink = useProductionLink();
  const productionTitle = useStore((state) => state.productions[productionId]?.title);
  const contacts = useStore((state) => selectProductionContacts(state, productionId));
  const hasSavedContacts = useStore(selectHasContacts);
  const [isLinking, setIsLinking] = useState(false);

  function openNewContact() {
    setIsLinking(false);
    router.navigate({ pathname: '/contact/new', params: { productionId } });
  }

  return (
    <>
      <LinkSection
        collection="contacts"
        emptyIcon="person-outline"
        banner={<DuplicateBanner contacts={contacts} />}
        rows={contacts.map((contact) => (
          <ContactRow
            key={contact.id}
            contact={contact}
            subtitle={describeCategory(contact.category)}
          />
        ))}
        onEdit={hasSavedContacts ? () => setIsLinking(true) : openNewContact}
      />
      {isLinking && (
        <LinkSheet
          collection="contacts"
          ownerName={productionTitle}
          selectMatches={selectMatchingContacts}
          describeRecord={(contact) => ({
            title: contact.name,
            subtitle: describeContact(contact),
          })}
          linkedIds={contacts.map((contact) => contact.id)}
          createButton={
            <Button
              variant="secondary"
              icon="person-add-outline"
              label={t('contacts.editor.newTitle')}
              onPress={openNewContact}
            />
          }
          onChange={(contact, isLinked) => saveLink(contact, productionId, isLinked)}
          onClose={() => setIsLinking(false)}
        />
      )}
    </>
  );
}
