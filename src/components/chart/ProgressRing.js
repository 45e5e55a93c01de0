import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { useAnimatedValue } from './useAnimatedValue';
import { useTheme } from '../../context/ThemeContext';
import { PERCENT } from '../../domain/arithmetic';
import { AppText } from '../AppText';

const DIAMETER = 104;
const STROKE_WIDTH = 12;
const CIRCLE_PROPS = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: (DIAMETER - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring that fills to `percent`, around `text`. `label` is its text alternative. */
export function ProgressRing({ label, percent, text }) {
  const { colors } = useTheme();
  const arcLength = useAnimatedValue((CIRCUMFERENCE * Math.min(percent, PERCENT)) / PERCENT);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE - arcLength.get(),
  }));
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE_PROPS} stroke={colors.surfaceVariant} />
          {percent > 0 && (
            <AnimatedCircle
              {...CIRCLE_PROPS}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      <AppText variant="sheetTitle" maxFontSizeMultiplier={1}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
