import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Lays out chips in a row that wraps. */
export function ChipRow(viewProps) {
  return <View style={styles.row} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
