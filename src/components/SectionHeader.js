import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText, Caption } from './AppText';

/** A section's title, followed by a `caption` or an `action` such as a `TextButton`. */
export function SectionHeader({ title, caption, action }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="sectionTitle" style={styles.title}>
        {title}
      </AppText>
      <Caption style={styles.caption}>{caption}</Caption>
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
  title: { flexShrink: 1, paddingVertical: spacing.sm },
  caption: { flexShrink: 1, paddingVertical: spacing.sm },
});
