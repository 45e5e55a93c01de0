import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';

/** A horizontally scrolling row of chips. It extends over its parent's padding to the edges. */
export function ChipScroller({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  row: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
