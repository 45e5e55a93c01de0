import { router } from 'expo-router';
import { useState } from 'react';

import { ShootList } from './ShootList';
import { SplitView } from '../../../components/layout/SplitView';
import { useIsWide } from '../../../components/layout/useIsWide';
import { isUpcomingShoot } from '../../../domain/shoots/shootStatus';
import { useClockFilter } from '../../../hooks/useClockFilter';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { selectDays } from '../../../store/selectors';
import { ShootDetailScreen } from '../detail/ShootDetailScreen';

function findDetailRow(rows, selectedId, upcomingIds) {
  return (
    rows.find(({ shoot }) => shoot.id === selectedId) ??
    rows.find(({ shoot }) => upcomingIds.has(shoot.id)) ??
    rows.at(-1)
  );
}

export function ShootsScreen() {
  const isWide = useIsWide();
  const today = useToday();
  const rows = useStore(selectDays);
  const upcomingIds = new Set(useClockFilter(rows, isUpcomingShoot).map(({ shoot }) => shoot.id));
  const [selectedId, setSelectedId] = useState(null);
  const detailId = isWide ? findDetailRow(rows, selectedId, upcomingIds)?.shoot.id : undefined;

  // The default selection is stored, so the pane stays on a shoot that is then wrapped or canceled.
  if (detailId && detailId !== selectedId) {
    setSelectedId(detailId);
  }

  return (
    <SplitView
      list={
        <ShootList
          rows={rows}
          upcomingIds={upcomingIds}
          today={today}
          selectedId={detailId}
          onSelect={isWide ? setSelectedId : (shootId) => router.navigate(`/shoot/${shootId}`)}
        />
      }
      detail={detailId ? <ShootDetailScreen key={detailId} shootId={detailId} /> : null}
    />
  );
}
