import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { PERCENT } from '../domain/arithmetic';
import { radius, spacing } from '../theme';

/** A `percent` above 100 fills the bar. `pendingPercent` extends it in a lighter color. */
export function ProgressBar({
  label,
  percent,
  pendingPercent = 0,
  color = 'primary',
  trackColor = 'outline',
}) {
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
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      {pendingPercent > 0 && (
        <View
          style={[
            styles.bar,
            styles.pending,
            {
              width: `${filledPercent + pendingPercent}%`,
              backgroundColor: colors.chartPrimaryMuted,
            },
          ]}
        />
      )}
      <View style={[styles.bar, { width: `${filledPercent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radius.full, overflow: 'hidden' },
  pending: { position: 'absolute' },
});
