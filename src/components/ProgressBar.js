import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { PERCENT } from '../domain/arithmetic';
import { radius, spacing } from '../theme';

/** @param {{ label: string, percent: number }} props A `percent` above 100 fills the bar. */
export function ProgressBar({ label, percent, color = 'primary' }) {
  const { colors } = useTheme();
  const filledPercent = Math.min(Math.floor(percent), PERCENT);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={PERCENT}
      aria-valuenow={filledPercent}
      style={[styles.bar, { backgroundColor: colors.outline }]}
    >
      <View style={[styles.bar, { width: `${filledPercent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radius.full, overflow: 'hidden' },
});
