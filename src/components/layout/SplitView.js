import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pane } from './Pane';
import { useBreakpoints } from './useBreakpoints';
import { useTheme } from '../../context/ThemeContext';

export const DetailPaneContext = createContext(false);

/** Shows `list` alone on a phone, and `detail` beside it on a wide window. */
export function SplitView({ list, detail }) {
  const { colors } = useTheme();
  const { isWide } = useBreakpoints();
  const hasDetail = isWide && Boolean(detail);
  return (
    <View style={styles.row}>
      <Pane innerEdge={hasDetail ? 'right' : null} style={styles.list}>
        {list}
      </Pane>
      {hasDetail && (
        <Pane innerEdge="left" style={[styles.detail, { borderColor: colors.outline }]}>
          <DetailPaneContext value>{detail}</DetailPaneContext>
        </Pane>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  detail: { flex: 1.1, borderLeftWidth: 1 },
});
