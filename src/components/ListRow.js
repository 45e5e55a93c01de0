import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsCompact } from './layout/useIsCompact';
import { Touchable } from './Touchable';

const MAX_TITLE_LINES = 2;
// From this font scale a title and an amount no longer fit side by side.
const STACKED_FONT_SCALE = 1.35;

/**
 * One row of a `RowGroup` or `CardList`.
 * @param {object} props
 * @param {React.ReactNode} [props.leading] An icon, date tile or thumbnail.
 * @param {React.ReactNode} [props.trailing] An amount or badge, part of the row's touch target.
 * @param {React.ReactNode} [props.actions] Separate buttons after the row's touch target.
 */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  actions,
  hasChevron = false,
  ...containerProps
}) {
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  const isCompact = useIsCompact();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container
        accessible
        style={[styles.content, isCompact && styles.compactContent]}
        {...containerProps}
      >
        {leading}
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={titleColor}
            numberOfLines={isStacked ? undefined : MAX_TITLE_LINES}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="onSurfaceVariant">
              {subtitle}
            </AppText>
          ) : null}
          {isStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
        </View>
        {!isStacked && trailing}
        {hasChevron && <Icon name="chevron-forward" color="onSurfaceVariant" />}
      </Container>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  compactContent: { gap: spacing.sm },
  text: { flex: 1 },
  stackedTrailing: { alignItems: 'flex-start' },
});
