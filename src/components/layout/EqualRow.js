import { Children, createContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';

const MIN_CELL_WIDTH = 116;

export const InsideEqualRowContext = createContext(false);

/** Gives buttons or fields equal widths, and stacks them when large text leaves no room. */
export function EqualRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { flexBasis: MIN_CELL_WIDTH * fontScale }]}>
          <InsideEqualRowContext value>{child}</InsideEqualRowContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
