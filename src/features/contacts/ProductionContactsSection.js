import { router } from 'expo-router';

import { ContactRow } from './ContactRow';
import { selectHasContacts, selectMatchingContacts } from './contactSelectors';
import { describeCategory, describeContact } from './describeContact';
import { DuplicateBanner } from './duplicates/DuplicateBanner';
import { LinkSection } from './links/LinkSection';
import { useProductionLink } from './links/useProductionLink';
import { useStore } from '../../hooks/useStore';
import { selectProductionContacts } from '../../store/selectors';

export function ProductionContactsSection({ productionId }) {
  const saveLink = useProductionLink();
  const productionTitle = useStore((state) => state.productions[productionId]?.title);
  const contacts = useStore((state) => selectProductionContacts(state, productionId));
  const hasSavedContacts = useStore(selectHasContacts);

  return (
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
      ownerName={productionTitle}
      selectMatches={selectMatchingContacts}
      describeRecord={(contact) => ({
        title: contact.name,
        subtitle: describeContact(contact),
      })}
      linkedIds={contacts.map((contact) => contact.id)}
      hasRecords={hasSavedContacts}
      onCreate={() => router.navigate({ pathname: '/contact/new', params: { productionId } })}
      onChange={(contact, isLinked) => saveLink(contact, productionId, isLinked)}
    />
  );
}
