import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { radius, spacing } from '../theme';

/** The navy card that holds a screen's key amount. Its content uses the `inverse` color tokens. */
export function KeyCard({ style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceInverse }, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xl, borderRadius: radius.sheet },
});
