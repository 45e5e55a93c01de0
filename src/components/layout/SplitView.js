import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from './useIsWide';
import { useTheme } from '../../context/ThemeContext';

export const DetailPaneContext = createContext(false);

/** Shows `list` alone on a phone, and `detail` beside it on a wide window. */
export function SplitView({ list, detail }) {
  const { colors } = useTheme();
  const isWide = useIsWide();
  return (
    <View style={styles.row}>
      <View style={styles.list}>{list}</View>
      {isWide && detail && (
        <View style={[styles.detail, { borderColor: colors.outline }]}>
          <DetailPaneContext value>{detail}</DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  detail: { flex: 1.1, borderLeftWidth: 1 },
});
