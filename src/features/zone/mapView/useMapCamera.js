import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { getMarkerBox, hasOverlap, isInView } from './boxes';
import {
  convertToMiles,
  convertToScreen,
  fitCamera,
  getScreenCenter,
  panCamera,
  zoomCamera,
} from './camera';
import { MARKER_SIZE } from './PinMarker';
import { unprojectPoint } from './projection';
import { spacing } from '../../../theme';

const FIT_OPTIONS = { padding: spacing.xxl, markerSize: MARKER_SIZE };
// Leaves the screen's left edge to the iOS back gesture.
const PAN_HIT_SLOP = { left: -spacing.xl };

/** Uses the full width unless that would put the pin under the controls. */
function fitBesideControls(scene, size, controlsBox) {
  const camera = fitCamera(scene, size, FIT_OPTIONS);
  const markerBox = scene.pin && getMarkerBox(convertToScreen(scene.pin, camera), MARKER_SIZE);
  return markerBox && hasOverlap(markerBox, controlsBox, spacing.xs)
    ? fitCamera(scene, { ...size, width: controlsBox.x }, FIT_OPTIONS)
    : camera;
}

/** Holds a map's camera, which fits the scene until the actor moves or taps the map. */
export function useMapCamera({ scene, size, controlsBox, onTap }) {
  const [movedCamera, setMovedCamera] = useState(null);
  const fittedCamera = fitBesideControls(scene, size, controlsBox);
  const camera = movedCamera ?? fittedCamera;

  function getDefaultFocus() {
    const pin = scene.pin && convertToScreen(scene.pin, camera);
    return pin && isInView(getMarkerBox(pin, MARKER_SIZE), size) ? pin : getScreenCenter(size);
  }

  function zoomMap(factor, focus = getDefaultFocus()) {
    setMovedCamera((previous) => zoomCamera(previous ?? fittedCamera, { factor, focus }, size));
  }

  function handlePan({ changeX, changeY }) {
    setMovedCamera((previous) =>
      panCamera(previous ?? fittedCamera, { x: changeX, y: changeY }, size),
    );
  }

  function handlePinch({ scaleChange, focalX, focalY }) {
    zoomMap(scaleChange, { x: focalX, y: focalY });
  }

  function handleTap(screenPoint) {
    // Fixes the camera, which would otherwise move to fit the new pin.
    setMovedCamera(camera);
    onTap(unprojectPoint(convertToMiles(screenPoint, camera), scene.origin));
  }

  // Without a region or a zone, the map has no reference for positioning the pin.
  const hasReferencePoint = Boolean(scene.region ?? scene.circle);
  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan().runOnJS(true).averageTouches(true).hitSlop(PAN_HIT_SLOP).onChange(handlePan),
      Gesture.Pinch().runOnJS(true).onChange(handlePinch),
    ),
    Gesture.Tap().runOnJS(true).enabled(hasReferencePoint).withTestId('map-tap').onStart(handleTap),
  );

  return { camera, gesture, isFitted: !movedCamera, zoomMap, fitMap: () => setMovedCamera(null) };
}
