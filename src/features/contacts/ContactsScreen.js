import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContactRow } from './ContactRow';
import { selectHasContacts, selectMatchingContacts } from './contactSelectors';
import { describeCategory } from './describeContact';
import { DuplicateBanner } from './duplicates/DuplicateBanner';
import { zContactCategory } from '../../api/schemas';
import { EmptyState } from '../../components/EmptyState';
import { SearchInput } from '../../components/form/SearchInput';
import { IconButton } from '../../components/IconButton';
import { CardList } from '../../components/layout/CardList';
import { DestinationHeader } from '../../components/layout/DestinationHeader';
import { ListScreen } from '../../components/layout/ListScreen';
import { NoMatchesState } from '../../components/NoMatchesState';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { spacing } from '../../theme';

function openNewContact() {
  router.navigate('/contact/new');
}

export function ContactsScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const [query, setQuery] = useState('');
  const hasContacts = useStore(selectHasContacts);
  const contacts = useStore((state) => selectMatchingContacts(state, query));
  const sections = zContactCategory.options.map((category) => ({
    key: category,
    title: describeCategory(category),
    items: contacts.filter((contact) => contact.category === category),
  }));

  const addButton = (
    <IconButton icon="add" tone="solid" label={t('contacts.add')} onPress={openNewContact} />
  );
  const noContactsState = (
    <EmptyState
      icon="people-outline"
      title={t('contacts.empty.title')}
      message={t('contacts.empty.message')}
      actionLabel={t('contacts.empty.action')}
      onAction={openNewContact}
    />
  );

  return (
    <ListScreen header={<DestinationHeader title={t('contacts.title')} action={addButton} />}>
      {hasContacts && (
        <View style={styles.search}>
          <SearchInput
            label={t('contacts.search')}
            placeholder={t('contacts.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <CardList
        scrollResetKey={query}
        sections={sections}
        getItemKey={(contact) => contact.id}
        renderItem={(contact) => <ContactRow contact={contact} subtitle={contact.company} />}
        header={<DuplicateBanner contacts={contacts} />}
        emptyState={hasContacts ? <NoMatchesState onReset={() => setQuery('')} /> : noContactsState}
        onRefresh={syncNow}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
