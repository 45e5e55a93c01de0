import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useIsFocused, useNavigation } from 'expo-router';
import { use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmProvider } from './ConfirmProvider';
import { OpenSheetsContext, SheetListenerContext } from './SheetContext';
import { SheetProvider } from './SheetProvider';
import { Toast } from './Toast';

/**
 * Draws one screen's sheets and toast above it. Each stack screen has its own host, because a
 * native modal screen covers everything that is mounted at the root.
 */
export function OverlayHost({ children }) {
  const [sheetIds, setSheetIds] = useState([]);
  const isFocused = useIsFocused();
  const navigation = useNavigation();
  const setHasOpenSheet = use(SheetListenerContext);
  const hasOpenSheet = sheetIds.length > 0;

  // The iOS back gesture would remove the screen together with the sheet's unsaved input.
  useEffect(() => {
    if (!hasOpenSheet) {
      return undefined;
    }
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [hasOpenSheet, navigation]);

  useEffect(() => {
    if (!hasOpenSheet || !isFocused) {
      return undefined;
    }
    setHasOpenSheet(true);
    return () => setHasOpenSheet(false);
  }, [hasOpenSheet, isFocused, setHasOpenSheet]);

  return (
    <PortalProvider shouldAddRootHost={false}>
      <OpenSheetsContext value={{ sheetIds, setSheetIds, isFocused }}>
        <ConfirmProvider>
          <View
            collapsable={false}
            importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
            style={styles.screen}
          >
            <SheetProvider>{children}</SheetProvider>
          </View>
          <PortalHost name="root" />
        </ConfirmProvider>
      </OpenSheetsContext>
      {isFocused && <Toast />}
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
