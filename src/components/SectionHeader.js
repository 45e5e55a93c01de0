import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText, Caption } from './AppText';

/** A section's title, followed by a `caption` or an `action` such as a `TextButton`. */
export function SectionHeader({ title, caption, action }) {
  return (
    <View style={[styles.header, !action && styles.padded]}>
      <AppText role="heading" variant="sectionTitle" style={[styles.text, action && styles.padded]}>
        {title}
      </AppText>
      <Caption style={styles.text}>{caption}</Caption>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
  // An action already fills the header's height, so with one only the title is padded.
  padded: { paddingVertical: spacing.sm },
});
