import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FirstSyncScreen } from './FirstSyncScreen';
import { Sidebar } from './Sidebar';
import { AppStack } from '../../common/navigation/AppStack';
import { Pane } from '../../components/layout/Pane';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { SheetListenerContext } from '../../components/overlay/SheetContext';
import { useStore } from '../../hooks/useStore';
import { selectIsReady } from '../../store/selectors';
import { OpenedNotificationRouter } from '../alerts/OpenedNotificationRouter';
import { useCalendarReconciliation } from '../calendar/useCalendarReconciliation';
import { PhotoRecovery } from '../files/PhotoRecovery';

/** Frames every signed-in screen. They render only once the profile and the rates are stored. */
export function AccountLayout() {
  const isReady = useStore(selectIsReady);
  const { isWide } = useBreakpoints();
  const [hasOpenSheet, setHasOpenSheet] = useState(false);
  useCalendarReconciliation();
  if (!isReady) {
    return <FirstSyncScreen />;
  }
  return (
    <View style={styles.row}>
      {isWide && <Sidebar isCovered={hasOpenSheet} />}
      <Pane innerEdge={isWide ? 'left' : null} style={styles.stack}>
        <SheetListenerContext value={setHasOpenSheet}>
          <AppStack />
        </SheetListenerContext>
      </Pane>
      <OpenedNotificationRouter />
      <PhotoRecovery />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1 },
});
