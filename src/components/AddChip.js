import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useTheme } from '../context/ThemeContext';
import { radius, sizes, spacing } from '../theme';

/** An outlined chip that replaces an empty section, and adds its first item. */
export function AddChip({ icon, label, style, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, { backgroundColor: colors.surface, borderColor: colors.outline }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={sizes.iconSmall} color="onPrimaryContainer" />
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
