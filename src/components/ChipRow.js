import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { useBreakpoints } from './layout/useBreakpoints';

/** Lays out chips in a row that wraps. */
export function ChipRow(viewProps) {
  const { isCompact } = useBreakpoints();
  const columnGap = isCompact ? spacing.xs : spacing.sm;
  return <View style={[styles.row, { columnGap }]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
