import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Rect, Svg } from 'react-native-svg';

import { useAnimatedValue } from './useAnimatedValue';
import { useTheme } from '../../context/ThemeContext';

const EMPTY_BAR_HEIGHT = 3;
const CORNER_RADIUS = 4;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

/** A bar that grows from its baseline: amber up to `solidHeight`, and `color` above it. */
export function ChartBar({
  totalHeight,
  solidHeight = 0,
  width = '76%',
  color = 'chartPrimaryMuted',
  emptyColor = 'outline',
}) {
  const baseline = Math.max(totalHeight, EMPTY_BAR_HEIGHT);
  return (
    <Svg width={width} height={baseline}>
      <GrowingRect
        baseline={baseline}
        height={baseline}
        color={totalHeight === 0 ? emptyColor : color}
      />
      {solidHeight > 0 && <GrowingRect baseline={baseline} height={solidHeight} color="primary" />}
    </Svg>
  );
}

function GrowingRect({ baseline, height, color }) {
  const { colors } = useTheme();
  const animatedHeight = useAnimatedValue(height);
  const animatedProps = useAnimatedProps(() => {
    // The eased height is negative if the first frame's timestamp precedes the animation's start.
    const frameHeight = Math.max(0, animatedHeight.get());
    return { y: baseline - frameHeight, height: frameHeight };
  });
  return (
    <AnimatedRect
      width="100%"
      rx={Math.min(CORNER_RADIUS, height / 2)}
      fill={colors[color]}
      animatedProps={animatedProps}
    />
  );
}
