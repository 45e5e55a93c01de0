import { router } from 'expo-router';
import { useState } from 'react';

import { PaymentList } from './PaymentList';
import { usePaymentRows } from './usePaymentRows';
import { SplitView } from '../../../components/layout/SplitView';
import { useIsWide } from '../../../components/layout/useIsWide';
import { useToday } from '../../../hooks/useToday';
import { PaycheckScreen } from '../paycheck/PaycheckScreen';

function findDetailRow(rowsByFilter, filter, selectedId) {
  return (
    rowsByFilter.all.find(({ paycheck }) => paycheck?.id === selectedId) ??
    rowsByFilter[filter].find(({ paycheck }) => paycheck)
  );
}

/** The filter is a route parameter, so Home and the summary alert can link to one. */
export function PaymentsScreen({ requestedFilter }) {
  const isWide = useIsWide();
  const today = useToday();
  const rowsByFilter = usePaymentRows(today);
  const [selectedId, setSelectedId] = useState(null);
  const filter = Object.keys(rowsByFilter).includes(requestedFilter) ? requestedFilter : 'all';
  const detailId = isWide ? findDetailRow(rowsByFilter, filter, selectedId)?.shoot.id : undefined;

  // The default selection is stored, so the pane stays on a check that is then paid.
  if (detailId && detailId !== selectedId) {
    setSelectedId(detailId);
  }

  function openRow({ shoot, paycheck }) {
    if (!paycheck) {
      router.navigate(`/shoot/${shoot.id}/pay`);
    } else if (isWide) {
      setSelectedId(paycheck.id);
    } else {
      router.navigate(`/paycheck/${paycheck.id}`);
    }
  }

  return (
    <SplitView
      list={
        <PaymentList
          rowsByFilter={rowsByFilter}
          filter={filter}
          today={today}
          selectedId={detailId}
          onChangeFilter={(value) => router.setParams({ filter: value })}
          onOpenRow={openRow}
        />
      }
      detail={detailId ? <PaycheckScreen key={detailId} paycheckId={detailId} /> : null}
    />
  );
}
