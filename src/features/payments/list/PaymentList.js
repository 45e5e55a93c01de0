import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OwedCard } from './OwedCard';
import { PaymentFilters } from './PaymentFilters';
import { PaymentRow } from './PaymentRow';
import { EmptyState } from '../../../components/EmptyState';
import { SearchInput } from '../../../components/form/SearchInput';
import { CardList } from '../../../components/layout/CardList';
import { ListScreen } from '../../../components/layout/ListScreen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { NoMatchesState } from '../../../components/NoMatchesState';
import { SearchButton } from '../../../components/SearchButton';
import { useSync } from '../../../hooks/useSync';
import { ADD_SHOOT_HREF } from '../../../shared/navigation/destinations';
import { createShootRowMatcher } from '../../../shared/shoots/shootSearch';
import { spacing } from '../../../theme';
import { AlertsDeniedBanner } from '../../alerts/AlertsDeniedBanner';
import { ExportButton } from '../../export/ExportButton';

export function PaymentList({
  rowsByFilter,
  filter,
  today,
  selectedId,
  onChangeFilter,
  onOpenRow,
}) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  // Null while the search field is closed.
  const [query, setQuery] = useState(null);
  const isSearching = query !== null;
  const hasRows = rowsByFilter.all.length > 0;
  const rows = query
    ? rowsByFilter[filter].filter(createShootRowMatcher(query))
    : rowsByFilter[filter];

  function resetFilters() {
    setQuery(null);
    onChangeFilter('all');
  }

  const headerActions = (
    <>
      <SearchButton
        label={t('payments.list.search')}
        isOpen={isSearching}
        onPress={() => setQuery(isSearching ? null : '')}
      />
      <ExportButton />
    </>
  );
  const screenHeader = (
    <>
      <TabHeader title={t('payments.list.title')} action={hasRows && headerActions} />
      {hasRows && isSearching && (
        <View style={styles.search}>
          <SearchInput
            label={t('payments.list.search')}
            placeholder={t('payments.list.searchPlaceholder')}
            autoFocus
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
    </>
  );
  // While searching, the results need the space above the keyboard.
  const listHeader = (
    <>
      {!isSearching && <OwedCard today={today} />}
      {!isSearching && <AlertsDeniedBanner />}
      <PaymentFilters rowsByFilter={rowsByFilter} value={filter} onChange={onChangeFilter} />
    </>
  );
  const noPaychecksState = (
    <EmptyState
      icon="wallet-outline"
      title={t('payments.list.empty.title')}
      message={t('payments.list.empty.message')}
      actionLabel={t('payments.list.empty.action')}
      onAction={() => router.navigate(ADD_SHOOT_HREF)}
    />
  );

  return (
    <ListScreen header={screenHeader}>
      <CardList
        scrollResetKey={query}
        sections={[{ key: 'payments', items: rows }]}
        getItemKey={(row) => row.shoot.id}
        selectedKey={selectedId}
        renderItem={(row) => <PaymentRow row={row} today={today} onPress={() => onOpenRow(row)} />}
        header={hasRows && listHeader}
        emptyState={hasRows ? <NoMatchesState onReset={resetFilters} /> : noPaychecksState}
        onRefresh={syncNow}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
