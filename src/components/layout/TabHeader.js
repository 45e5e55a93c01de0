import { StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing } from '../../theme';
import { AppText, Caption, MaxFontScaleContext } from '../AppText';

/** The large, left-aligned title of a top-level screen. `caption` is shown above the title. */
export function TabHeader({ title, caption, action }) {
  return (
    <MaxFontScaleContext value={maxFontScales.header}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Caption>{caption}</Caption>
          <AppText role="heading" variant="screenTitle">
            {title}
          </AppText>
        </View>
        {action}
      </View>
    </MaxFontScaleContext>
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
