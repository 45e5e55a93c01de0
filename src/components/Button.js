import { use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { InsideEqualRowContext } from './layout/EqualRow';
import { useBreakpoints } from './layout/useBreakpoints';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', border: 'transparent', foreground: 'onPrimary' },
  secondary: { background: 'surface', border: 'outline', foreground: 'onSurface' },
  tonal: {
    background: 'primaryContainer',
    border: 'transparent',
    foreground: 'onPrimaryContainer',
  },
  danger: { background: 'errorContainer', border: 'transparent', foreground: 'onErrorContainer' },
  inverse: {
    background: 'inverseContainer',
    border: 'transparent',
    foreground: 'onSurfaceInverse',
  },
};

/** @param {{ variant?: keyof typeof VARIANT_COLORS }} props `inverse` is for the navy card. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { isCompact, isStacked } = useBreakpoints();
  const isInRow = use(InsideEqualRowContext);
  // The icon is omitted with large text and in a compact `EqualRow`, where only the label fits.
  const hasIcon = Boolean(icon) && !isLoading && !isStacked && !(isInRow && isCompact);
  const { background, border, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isInRow && styles.rowButton,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {hasIcon && <Icon name={icon} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  rowButton: { flexGrow: 1, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
