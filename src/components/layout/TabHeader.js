import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';

/** The large, left-aligned title of a top-level screen. `caption` stands above the title. */
export function TabHeader({ title, caption, action }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {caption ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {caption}
          </AppText>
        ) : null}
        <AppText role="heading" variant="screenTitle">
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
