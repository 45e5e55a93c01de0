import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { useIsCompact } from './layout/useIsCompact';

/** Lays out chips in a row that wraps. */
export function ChipRow(viewProps) {
  const columnGap = useIsCompact() ? spacing.xs : spacing.sm;
  return <View style={[styles.row, { columnGap }]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
