import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 600;

/** Returns a shared value that animates from 0 to `targetValue`, unless Reduce Motion is on. */
export function useAnimatedValue(targetValue) {
  const animatedValue = useSharedValue(0);

  useEffect(() => {
    animatedValue.set(
      withTiming(targetValue, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedValue, targetValue]);

  return animatedValue;
}
