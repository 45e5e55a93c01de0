import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';

/** Keeps chips on one line that scrolls to the screen's edges, through its parent's padding. */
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
