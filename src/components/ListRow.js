import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';
import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { useBreakpoints } from './layout/useBreakpoints';
import { Touchable } from './Touchable';

const MAX_TITLE_LINES = 2;
// `trailing` wraps below the text when it would leave less width than this.
const MIN_TEXT_WIDTH = 96;

/**
 * One row of a `RowGroup` or `CardList`.
 * @param {object} props
 * @param {React.ReactNode} [props.leading] An icon, date tile or thumbnail.
 * @param {React.ReactNode} [props.trailing] An amount or badge, part of the row's touch target.
 * @param {React.ReactNode} [props.actions] Separate buttons after the row's touch target.
 * @param {string} [props.endIcon] Replaces the chevron. Unlike `trailing`, it never wraps.
 */
export function ListRow({
  title,
  titleColor,
  maxTitleLines = MAX_TITLE_LINES,
  subtitle,
  maxSubtitleLines,
  leading,
  trailing,
  actions,
  hasChevron = false,
  endIcon = hasChevron ? 'chevron-forward' : null,
  ...containerProps
}) {
  const { fontScale } = useWindowDimensions();
  const { isCompact, isStacked } = useBreakpoints();
  const columnGap = isCompact && !isStacked ? spacing.sm : spacing.md;
  const flexBasis = isStacked ? '100%' : MIN_TEXT_WIDTH * fontScale;
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container accessible style={[styles.content, { columnGap }]} {...containerProps}>
        {leading}
        <View style={[styles.body, { columnGap }]}>
          <View style={[styles.text, { flexBasis }]}>
            <AppText
              variant="bodyStrong"
              color={titleColor}
              numberOfLines={isStacked ? undefined : maxTitleLines}
            >
              {title}
            </AppText>
            <Caption numberOfLines={isStacked ? undefined : maxSubtitleLines}>{subtitle}</Caption>
          </View>
          {trailing}
        </View>
        {endIcon ? <Icon name={endIcon} color="onSurfaceVariant" /> : null}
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
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
