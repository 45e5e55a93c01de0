import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { radius, spacing } from '../theme';

/**
 * A bar divided in proportion to its segments' values.
 * @param {object} props
 * @param {string} props.label The text alternative.
 * @param {{ value: number, color: string }[]} props.segments `color` is a color token name.
 */
export function SegmentBar({ label, segments }) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      {segments
        .filter((segment) => segment.value > 0)
        .map(({ value, color }, index) => (
          <View
            key={index}
            style={[styles.segment, { flexGrow: value, backgroundColor: colors[color] }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: spacing.sm,
    flexDirection: 'row',
    gap: spacing.xxs,
    borderRadius: radius.full,
    overflow: 'hidden',
  },
  segment: { minWidth: spacing.xxs },
});
