import { router } from 'expo-router';
import { useState } from 'react';

import { listFilters } from './PaymentFilters';
import { PaymentList } from './PaymentList';
import { isReceivedItem, selectPaymentSections } from './paymentSections';
import { getCheckHref, getPaymentHref } from '../../../common/payments/describeCheck';
import { SplitView } from '../../../components/layout/SplitView';
import { useBreakpoints } from '../../../components/layout/useBreakpoints';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { selectOwedSummary } from '../../../store/selectors';
import { DayCheckScreen } from '../detail/DayCheckScreen';
import { PaymentScreen } from '../detail/PaymentScreen';

function listItems(sections) {
  return sections.flatMap((section) => section.items);
}

function listShootIds(item) {
  return isReceivedItem(item)
    ? item.payment.shootIds
    : item.check.days.map(({ shoot }) => shoot.id);
}

/** Finds the current version of `selectedItem`, whose check may have been paid or settled since. */
function findCurrentItem(sections, selectedItem) {
  const items = listItems(sections);
  const [shootId] = listShootIds(selectedItem);
  return (
    items.find(({ key }) => key === selectedItem.key) ??
    items.filter(isReceivedItem).find(({ payment }) => payment.id === selectedItem.payment?.id) ??
    items.find((item) => listShootIds(item).includes(shootId))
  );
}

function filterSections(sections, filter) {
  if (filter === 'all') {
    return sections;
  }
  return sections.map((section) => ({
    ...section,
    items: section.items.filter(({ type }) => type === filter),
  }));
}

/**
 * The filter is a route parameter, so Home and the summary alert can link to one. A new `openedAt`
 * resets the search and the scroll position.
 */
export function PaymentsScreen({ requestedFilter, openedAt }) {
  const { isWide } = useBreakpoints();
  const summary = useClockSelector(selectOwedSummary);
  const allSections = useClockSelector(selectPaymentSections);
  const [selectedItem, setSelectedItem] = useState(null);
  const filter = listFilters(summary).includes(requestedFilter) ? requestedFilter : 'all';
  const sections = filterSections(allSections, filter);
  const detailItem = isWide
    ? ((selectedItem && findCurrentItem(allSections, selectedItem)) ?? listItems(sections)[0])
    : undefined;

  // Stores the default selection too, so that the pane keeps showing a check after it is paid.
  if (detailItem && detailItem.key !== selectedItem?.key) {
    setSelectedItem(detailItem);
  }

  function openItem(item) {
    if (isWide) {
      setSelectedItem(item);
    } else {
      router.navigate(
        isReceivedItem(item) ? getPaymentHref(item.payment) : getCheckHref(item.check),
      );
    }
  }

  return (
    <SplitView
      list={
        <PaymentList
          key={openedAt}
          sections={sections}
          summary={summary}
          hasChecks={allSections.some(({ items }) => items.length > 0)}
          filter={filter}
          selectedKey={detailItem?.key}
          onChangeFilter={(value) => router.setParams({ filter: value })}
          onOpenItem={openItem}
        />
      }
      detail={detailItem && <ItemDetail item={detailItem} />}
    />
  );
}

function ItemDetail({ item }) {
  const { check, payment } = item;
  return isReceivedItem(item) ? (
    <PaymentScreen key={payment.id} paymentId={payment.id} />
  ) : (
    <DayCheckScreen key={check.id} shootId={check.days[0].shoot.id} />
  );
}
