import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SHOOT_FILTERS } from './shootSections';
import { ChipGroup } from '../../../components/ChipGroup';
import { SearchInput } from '../../../components/form/SearchInput';
import { IconButton } from '../../../components/IconButton';
import { TabHeader } from '../../../components/layout/TabHeader';
import { spacing } from '../../../theme';

export function ShootListHeader({ filter, query, onChangeFilter, onChangeQuery }) {
  const { t } = useTranslation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    onChangeQuery('');
  }

  const searchButton = (
    <IconButton
      icon={isSearchOpen ? 'close' : 'search-outline'}
      label={isSearchOpen ? t('shoots.list.closeSearch') : t('shoots.list.search')}
      onPress={toggleSearch}
    />
  );

  return (
    <View>
      <TabHeader title={t('shoots.list.title')} action={searchButton} />
      {isSearchOpen && (
        <View style={styles.search}>
          <SearchInput
            label={t('shoots.list.search')}
            placeholder={t('shoots.list.searchPlaceholder')}
            autoFocus
            value={query}
            onChangeText={onChangeQuery}
          />
        </View>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.filters}
      >
        <ChipGroup
          label={t('shoots.list.filterLabel')}
          options={SHOOT_FILTERS.map((value) => ({
            value,
            label: t(`shoots.list.filters.${value}`),
          }))}
          value={filter}
          onChange={onChangeFilter}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  filters: { paddingHorizontal: spacing.lg },
});
