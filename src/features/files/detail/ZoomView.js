import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { INITIAL_ZOOM, panZoom, scaleZoom } from './zoom';
import { PERCENT } from '../../../domain/arithmetic';

const DOUBLE_TAP_SCALE = 3;
// An image is decoded at its layout size, so a larger layout keeps small print sharp when zoomed.
const LAYOUT_SCALE = 2;
const LAYOUT_LENGTH = `${LAYOUT_SCALE * PERCENT}%`;

/** Lets the actor pinch, drag and double-tap its content. */
export function ZoomView({ children }) {
  const size = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue(INITIAL_ZOOM);
  const zoomStyle = useAnimatedStyle(() => {
    const { offsetX, offsetY, scale } = zoom.get();
    return {
      transform: [
        { translateX: offsetX },
        { translateY: offsetY },
        { scale: scale / LAYOUT_SCALE },
      ],
    };
  });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    zoom.set(scaleZoom(zoom.get(), { factor: scaleChange, focalX, focalY }, size.get()));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange((event) => {
      'worklet';
      zoom.set(panZoom(zoom.get(), event, size.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((event) => {
      'worklet';
      const change = { factor: DOUBLE_TAP_SCALE, focalX: event.x, focalY: event.y };
      const isZoomed = zoom.get().scale > INITIAL_ZOOM.scale;
      zoom.set(withTiming(isZoomed ? INITIAL_ZOOM : scaleZoom(INITIAL_ZOOM, change, size.get())));
    });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}>
      <View onLayout={(event) => size.set(event.nativeEvent.layout)} style={styles.viewport}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: {
    position: 'absolute',
    width: LAYOUT_LENGTH,
    height: LAYOUT_LENGTH,
    pointerEvents: 'none',
  },
});
