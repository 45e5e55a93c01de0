import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { radius, sizes, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useBreakpoints } from './layout/useBreakpoints';
import { Touchable } from './Touchable';

// Below this scaled width, four chips fit on a line only with less padding.
const MIN_WIDTH_FOR_FULL_PADDING = 380;

function getHorizontalPadding(scaledWidth) {
  // With large text the chips wrap whatever their padding.
  if (scaledWidth >= MIN_WIDTH_FOR_FULL_PADDING || scaledWidth < sizes.stackedBreakpoint) {
    return spacing.md;
  }
  return scaledWidth >= sizes.compactBreakpoint ? spacing.sm : spacing.xs + spacing.xxs;
}

/** A compact button. The touch target is taller than the visible shape. */
export function Chip({ label, icon, tone = 'neutral', ...touchableProps }) {
  const { colors } = useTheme();
  const { isStacked, scaledWidth } = useBreakpoints();
  const paddingHorizontal = getHorizontalPadding(scaledWidth);
  const { background, foreground } = tones[tone];
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.chip, { paddingHorizontal, backgroundColor: colors[background] }]}>
        {icon ? <Icon name={icon} size={sizes.iconSmall} color={foreground} /> : null}
        <AppText
          variant="captionStrong"
          color={foreground}
          numberOfLines={isStacked ? 2 : 1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  chip: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
