import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OwedCard } from './OwedCard';
import { PaymentFilters } from './PaymentFilters';
import { selectItemMatcher } from './paymentSearch';
import { formatSectionTotal } from './paymentSections';
import { ExportSheet } from '../../../common/export/ExportSheet';
import { ADD_SHOOT_HREF } from '../../../common/navigation/destinations';
import { ExpectedCheckRow } from '../../../common/payments/ExpectedCheckRow';
import { ReceivedCheckRow } from '../../../common/payments/ReceivedCheckRow';
import { useProAccess } from '../../../common/subscription/useProAccess';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { CardList } from '../../../components/layout/CardList';
import { ListScreen } from '../../../components/layout/ListScreen';
import { SearchHeader } from '../../../components/layout/SearchHeader';
import { TabHeader } from '../../../components/layout/TabHeader';
import { NoMatchesState } from '../../../components/NoMatchesState';
import { TextButton } from '../../../components/TextButton';
import { useStore } from '../../../hooks/useStore';
import { useSync } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';
import { selectLedger } from '../../../store/selectors';
import { AlertsDeniedBanner } from '../../alerts/AlertsDeniedBanner';
import { RemainderRow } from '../RemainderRow';

function openPaymentForm() {
  router.navigate('/payment/new');
}

/** `sections` hold only the items of `filter`, and `hasChecks` is true if any filter has items. */
export function PaymentList({
  sections,
  summary,
  hasChecks,
  filter,
  selectedKey,
  onChangeFilter,
  onOpenItem,
}) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const today = useToday();
  // Null while the search field is closed.
  const [query, setQuery] = useState(null);
  const isSearching = query !== null;
  const ledger = useStore(selectLedger);
  const matchesQuery = useStore((state) => (query ? selectItemMatcher(state, query) : null));
  const visibleSections = sections.map((section) => ({
    ...section,
    items: matchesQuery ? section.items.filter(matchesQuery) : section.items,
    getCaption: (items) => formatSectionTotal(items, ledger),
  }));

  function renderItem(item) {
    const openItem = () => onOpenItem(item);
    if (item.type === 'paid') {
      return <ReceivedCheckRow payment={item.payment} onPress={openItem} />;
    }
    if (item.type === 'short') {
      return <RemainderRow check={item.check} today={today} onPress={openItem} />;
    }
    return <ExpectedCheckRow check={item.check} onPress={openItem} />;
  }

  function resetFilters() {
    setQuery(null);
    onChangeFilter('all');
  }

  const title = t('payments.list.title');
  const screenHeader = hasChecks ? (
    <SearchHeader
      title={title}
      action={<ExportButton />}
      label={t('payments.list.search')}
      placeholder={t('payments.list.searchPlaceholder')}
      query={query}
      onChangeQuery={setQuery}
    />
  ) : (
    <TabHeader title={title} />
  );
  // While searching, the results need the space above the keyboard.
  const listHeader = (
    <>
      {!isSearching && (
        <>
          <OwedCard summary={summary}>
            <Button icon="add" label={t('payments.form.newTitle')} onPress={openPaymentForm} />
          </OwedCard>
          <AlertsDeniedBanner />
        </>
      )}
      <PaymentFilters summary={summary} value={filter} onChange={onChangeFilter} />
    </>
  );
  const noChecksState = (
    <>
      <EmptyState
        icon="wallet-outline"
        title={t('payments.list.empty.title')}
        message={t('payments.list.empty.message')}
        actionLabel={t('payments.list.empty.action')}
        onAction={() => router.navigate(ADD_SHOOT_HREF)}
      />
      <TextButton
        variant="bodyStrong"
        label={t('payments.form.newTitle')}
        onPress={openPaymentForm}
      />
    </>
  );

  return (
    <ListScreen header={screenHeader}>
      <CardList
        scrollResetKey={query}
        sections={visibleSections}
        getItemKey={(item) => item.key}
        selectedKey={selectedKey}
        renderItem={renderItem}
        header={hasChecks && listHeader}
        emptyState={hasChecks ? <NoMatchesState onReset={resetFilters} /> : noChecksState}
        onRefresh={syncNow}
      />
    </ListScreen>
  );
}

function ExportButton() {
  const { t } = useTranslation();
  const { requirePro } = useProAccess();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('csvExport.title')}
        onPress={() => setIsSheetOpen(requirePro())}
      />
      {isSheetOpen && <ExportSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
