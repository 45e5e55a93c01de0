import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Puts two children at the ends of a row, and on separate lines when they do not fit. */
export function SpreadRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
