import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { filterShootRows, groupShootRows, SHOOT_FILTERS } from './shootSections';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState } from '../../../components/EmptyState';
import { SearchInput } from '../../../components/form/SearchInput';
import { IconButton } from '../../../components/IconButton';
import { CardList } from '../../../components/layout/CardList';
import { ListScreen } from '../../../components/layout/ListScreen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { NoMatchesState } from '../../../components/NoMatchesState';
import { useSync } from '../../../hooks/useSync';
import { spacing } from '../../../theme';
import { ADD_SHOOT_HREF } from '../../navigation/destinations';
import { AddUpcomingButton } from '../calendar/AddUpcomingButton';
import { ShootRow } from '../ShootRow';

export function ShootList({ rows, upcomingIds, today, selectedId, onSelect }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const [filter, setFilter] = useState('all');
  const [query, setQuery] = useState('');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const hasShoots = rows.length > 0;
  const visibleRows = filterShootRows(rows, { filter, query, upcomingIds });
  const { upcomingRows, monthSections } = groupShootRows(visibleRows, { upcomingIds, today });
  const upcomingSection = {
    key: 'upcoming',
    title: t('shoots.list.upcoming'),
    action: upcomingRows.some((row) => !row.shoot.isCanceled) && <AddUpcomingButton />,
    items: upcomingRows,
  };

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    setQuery('');
  }

  function resetFilters() {
    setFilter('all');
    setQuery('');
  }

  const searchButton = (
    <IconButton
      icon={isSearchOpen ? 'close' : 'search-outline'}
      label={isSearchOpen ? t('shoots.list.closeSearch') : t('shoots.list.search')}
      onPress={toggleSearch}
    />
  );
  const header = (
    <>
      <TabHeader title={t('shoots.list.title')} action={hasShoots && searchButton} />
      {hasShoots && (
        <View style={styles.filters}>
          {isSearchOpen && (
            <SearchInput
              label={t('shoots.list.search')}
              placeholder={t('shoots.list.searchPlaceholder')}
              autoFocus
              value={query}
              onChangeText={setQuery}
            />
          )}
          <ChipGroup
            label={t('shoots.list.filterLabel')}
            options={SHOOT_FILTERS.map((value) => ({
              value,
              label: t(`shoots.list.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
    </>
  );
  const noShootsState = (
    <EmptyState
      icon="film-outline"
      title={t('shoots.list.empty.title')}
      message={t('shoots.list.empty.message')}
      actionLabel={t('shoots.list.empty.action')}
      onAction={() => router.navigate(ADD_SHOOT_HREF)}
    />
  );

  return (
    <ListScreen header={header}>
      <CardList
        // A new key scrolls each filter's rows to their start.
        key={`${filter}:${isSearchOpen}`}
        sections={[upcomingSection, ...monthSections]}
        getItemKey={(row) => row.shoot.id}
        selectedKey={selectedId}
        renderItem={(row) => <ShootRow row={row} onPress={() => onSelect(row.shoot.id)} />}
        emptyState={hasShoots ? <NoMatchesState onReset={resetFilters} /> : noShootsState}
        onRefresh={syncNow}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
