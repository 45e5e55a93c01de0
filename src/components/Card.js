import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { radius, shadows, spacing } from '../theme';
import { Touchable } from './Touchable';

/** A bordered surface. With `onPress` the whole card is one button. */
export function Card({ style, ...containerProps }) {
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }, style]}
      {...containerProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
