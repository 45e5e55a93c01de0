// These functions are worklets: gesture callbacks run on the UI thread.
const MIN_SCALE = 1;
const MAX_SCALE = 6;

/** The offsets move the content's center away from the viewport's, in points. */
export const INITIAL_ZOOM = { scale: MIN_SCALE, offsetX: 0, offsetY: 0 };

function clampOffset(offset, length, scale) {
  'worklet';
  const maxOffset = (length * (scale - MIN_SCALE)) / 2;
  return Math.min(Math.max(offset, 0 - maxOffset), maxOffset);
}

/** Moves the content, which keeps covering the viewport. */
export function panZoom({ scale, offsetX, offsetY }, { changeX, changeY }, { width, height }) {
  'worklet';
  return {
    scale,
    offsetX: clampOffset(offsetX + changeX, width, scale),
    offsetY: clampOffset(offsetY + changeY, height, scale),
  };
}

/** Scales the content by `factor` around a focal point in viewport coordinates. */
export function scaleZoom(zoom, { factor, focalX, focalY }, size) {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, MIN_SCALE), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const changeX = (size.width / 2 + zoom.offsetX - focalX) * growth;
  const changeY = (size.height / 2 + zoom.offsetY - focalY) * growth;
  return panZoom({ ...zoom, scale }, { changeX, changeY }, size);
}
