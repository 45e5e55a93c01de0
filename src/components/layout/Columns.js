import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from './useBreakpoints';
import { WidthProvider } from './WidthProvider';
import { spacing } from '../../theme';

const SCREEN_PADDING = 2 * spacing.lg;

/** Stacks `first` above `second` on a phone, and puts them side by side on a wide window. */
export function Columns({ first, second }) {
  const { isWide } = useBreakpoints();
  const columnStyle = [styles.stack, isWide && styles.wideColumn];
  return (
    <View style={isWide ? styles.wideRow : styles.stack}>
      <WidthProvider outerPadding={SCREEN_PADDING} style={columnStyle}>
        {first}
      </WidthProvider>
      <WidthProvider outerPadding={SCREEN_PADDING} style={columnStyle}>
        {second}
      </WidthProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  wideRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
  wideColumn: { flex: 1 },
});
