import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ShootsPane } from './ShootsPane';
import { ADD_SHOOT_HREF } from '../../../common/navigation/destinations';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { SplitView } from '../../../components/layout/SplitView';
import { TabHeader } from '../../../components/layout/TabHeader';
import { useBreakpoints } from '../../../components/layout/useBreakpoints';
import { TextButton } from '../../../components/TextButton';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useSync } from '../../../hooks/useSync';
import { selectDay, selectDays, selectUpcomingDays } from '../../../store/selectors';
import { spacing } from '../../../theme';
import { ShootDetailScreen } from '../detail/ShootDetailScreen';

export function ShootsScreen() {
  const { isWide } = useBreakpoints();
  const [selectedId, setSelectedId] = useState(null);
  const activeId = useClockSelector((state, clock) => {
    const day =
      selectDay(state, selectedId) ??
      selectUpcomingDays(state, clock)[0] ??
      selectDays(state).at(-1);
    return day?.shoot.id;
  });

  const detailId = isWide ? activeId : undefined;
  // Stores the default selection, so the detail pane does not change when that shoot is wrapped.
  if (detailId && detailId !== selectedId) {
    setSelectedId(detailId);
  }

  if (activeId === undefined) {
    return <NoShootsScreen />;
  }
  return (
    <SplitView
      list={
        <ShootsPane
          selectedId={detailId}
          onSelect={isWide ? setSelectedId : (shootId) => router.navigate(`/shoot/${shootId}`)}
        />
      }
      detail={detailId ? <ShootDetailScreen key={detailId} shootId={detailId} /> : null}
    />
  );
}

function NoShootsScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSync();

  return (
    <ScrollScreen header={<TabHeader title={t('shoots.list.title')} />} onRefresh={syncNow}>
      <EmptyState
        icon="film-outline"
        title={t('shoots.list.empty.title')}
        message={t('shoots.list.empty.message')}
        actionLabel={t('shoots.list.empty.action')}
        onAction={() => router.navigate(ADD_SHOOT_HREF)}
      />
      <TextButton
        icon="grid-outline"
        variant="bodyStrong"
        label={t('shoots.list.empty.import')}
        onPress={() => router.navigate('/import')}
        style={styles.importButton}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  importButton: { alignSelf: 'center', marginTop: -spacing.xxxl },
});
