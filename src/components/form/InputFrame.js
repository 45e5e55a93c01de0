import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radius, sizes, spacing } from '../../theme';

/** The border that text, date and time inputs share. */
export function InputFrame({ isFocused, hasError, children }) {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = hasError ? colors.onErrorContainer : validBorderColor;
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
