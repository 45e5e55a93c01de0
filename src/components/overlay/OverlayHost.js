import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmProvider } from './ConfirmProvider';
import { OpenSheetsContext } from './SheetContext';
import { Toast } from './Toast';

/**
 * Draws one screen's sheets and toast above it. Each stack screen has its own host, because a
 * native modal screen covers everything that is mounted at the root.
 */
export function OverlayHost({ children }) {
  const [sheetIds, setSheetIds] = useState([]);
  const isFocused = useIsFocused();
  return (
    <PortalProvider shouldAddRootHost={false}>
      <OpenSheetsContext value={{ sheetIds, setSheetIds }}>
        <ConfirmProvider>
          <View
            collapsable={false}
            importantForAccessibility={sheetIds.length > 0 ? 'no-hide-descendants' : 'auto'}
            style={styles.screen}
          >
            {children}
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
