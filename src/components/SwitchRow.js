import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../context/ThemeContext';
import { radius, sizes, spacing } from '../theme';
import { AppText, Caption } from './AppText';
import { Touchable } from './Touchable';

const THUMB_DIAMETER = 24;
const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 150;

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, hint, value, onChange }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText>{label}</AppText>
        <Caption>{hint}</Caption>
      </View>
      <View
        style={[styles.track, { backgroundColor: value ? colors.primary : colors.outlineStrong }]}
      >
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  track: {
    padding: spacing.xxs,
    paddingRight: spacing.xxs + THUMB_TRAVEL,
    borderRadius: radius.full,
  },
  thumb: { width: THUMB_DIAMETER, height: THUMB_DIAMETER, borderRadius: radius.full },
});
