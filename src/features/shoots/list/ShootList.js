import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filterShootRows, groupShootRows } from './shootSections';
import { EmptyState } from '../../../components/EmptyState';
import { CardList } from '../../../components/layout/CardList';
import { ListScreen } from '../../../components/layout/ListScreen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { NoMatchesState } from '../../../components/NoMatchesState';
import { useSync } from '../../../hooks/useSync';
import { ADD_SHOOT_HREF } from '../../../shared/navigation/destinations';
import { AddUpcomingButton } from '../../calendar/AddUpcomingButton';
import { ShootRow } from '../ShootRow';
import { ShootListHeader } from './ShootListHeader';

export function ShootList({ rows, upcomingIds, today, selectedId, onSelect }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const [filter, setFilter] = useState('all');
  const [query, setQuery] = useState('');
  const hasShoots = rows.length > 0;
  const visibleRows = filterShootRows(rows, { filter, query, upcomingIds });
  const { upcomingRows, monthSections } = groupShootRows(visibleRows, { upcomingIds, today });
  const upcomingSection = {
    key: 'upcoming',
    title: t('shoots.list.upcoming'),
    action: upcomingRows.some((row) => !row.shoot.isCanceled) && <AddUpcomingButton />,
    items: upcomingRows,
  };

  function resetFilters() {
    setFilter('all');
    setQuery('');
  }

  const header = hasShoots ? (
    <ShootListHeader
      filter={filter}
      query={query}
      onChangeFilter={setFilter}
      onChangeQuery={setQuery}
    />
  ) : (
    <TabHeader title={t('shoots.list.title')} />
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
        scrollResetKey={`${filter}:${query}`}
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
