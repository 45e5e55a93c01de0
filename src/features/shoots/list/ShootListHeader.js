import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SHOOT_FILTERS } from './shootSections';
import { ChipGroup } from '../../../components/ChipGroup';
import { ChipScroller } from '../../../components/ChipScroller';
import { SearchInput } from '../../../components/form/SearchInput';
import { TabHeader } from '../../../components/layout/TabHeader';
import { SearchButton } from '../../../components/SearchButton';
import { translateOptions } from '../../../i18n/translateOptions';
import { spacing } from '../../../theme';

export function ShootListHeader({ filter, query, onChangeFilter, onChangeQuery }) {
  const { t } = useTranslation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    onChangeQuery('');
  }

  const searchButton = (
    <SearchButton label={t('shoots.list.search')} isOpen={isSearchOpen} onPress={toggleSearch} />
  );

  return (
    <View>
      <TabHeader title={t('shoots.list.title')} action={searchButton} />
      <View style={styles.filters}>
        {isSearchOpen && (
          <SearchInput
            label={t('shoots.list.search')}
            placeholder={t('shoots.list.searchPlaceholder')}
            autoFocus
            value={query}
            onChangeText={onChangeQuery}
          />
        )}
        <ChipScroller>
          <ChipGroup
            label={t('shoots.list.filterLabel')}
            options={translateOptions('shoots.list.filters', SHOOT_FILTERS)}
            value={filter}
            onChange={onChangeFilter}
          />
        </ChipScroller>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
