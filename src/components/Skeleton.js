import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../context/ThemeContext';
import { radius } from '../theme';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.45;
const REPEAT_FOREVER = -1;

/** A pulsing placeholder for content that waits for the network. */
export function Skeleton({ width = '100%', height }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, REPEAT_FOREVER, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius.badge, backgroundColor: colors.outline },
        pulseStyle,
      ]}
    />
  );
}
