import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContactRow } from './ContactRow';
import { selectHasContacts, selectMatchingContacts } from './contactSelectors';
import { describeCategory, describeContact } from './describeContact';
import { DuplicateBanner } from './duplicates/DuplicateBanner';
import { LinkSection, LinkSheet } from './links/LinkSection';
import { useProductionLink } from './links/useProductionLink';
import { AddChip } from '../../components/AddChip';
import { useOpenSheet } from '../../components/overlay/SheetProvider';
import { useStore } from '../../hooks/useStore';
import { selectProductionContacts } from '../../store/selectors';

function openNewContact(productionId) {
  router.navigate({ pathname: '/contact/new', params: { productionId } });
}

/** Returns the production's `contacts`, and the props of the `LinkSheet` that changes them. */
function useContactLinks(productionId) {
  const saveLink = useProductionLink();
  const ownerName = useStore((state) => state.productions[productionId]?.title);
  const contacts = useStore((state) => selectProductionContacts(state, productionId));
  const sheetProps = {
    collection: 'contacts',
    ownerName,
    selectMatches: selectMatchingContacts,
    describeRecord: (contact) => ({ title: contact.name, subtitle: describeContact(contact) }),
    linkedIds: contacts.map((contact) => contact.id),
    onCreate: () => openNewContact(productionId),
    onChange: (contact, isLinked) => saveLink(contact, productionId, isLinked),
  };
  return { contacts, sheetProps };
}

export function ProductionContactsSection({ productionId }) {
  const { contacts, sheetProps } = useContactLinks(productionId);

  return (
    <LinkSection
      {...sheetProps}
      banner={<DuplicateBanner contacts={contacts} />}
      rows={contacts.map((contact) => (
        <ContactRow
          key={contact.id}
          contact={contact}
          subtitle={describeCategory(contact.category)}
        />
      ))}
    />
  );
}

function ProductionContactsSheet({ productionId, onClose }) {
  const { sheetProps } = useContactLinks(productionId);
  return <LinkSheet {...sheetProps} onClose={onClose} />;
}

/** Links or creates a production's first contact. */
export function AddContactChip({ productionId }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const hasSavedContacts = useStore(selectHasContacts);
  const hasLinks = useStore((state) => selectProductionContacts(state, productionId).length > 0);

  if (hasLinks) {
    return null;
  }
  return (
    <AddChip
      icon="person-add-outline"
      label={t('contacts.links.contacts.chip')}
      aria-label={t('contacts.links.contacts.add')}
      onPress={() =>
        hasSavedContacts
          ? openSheet(ProductionContactsSheet, { productionId })
          : openNewContact(productionId)
      }
    />
  );
}
