import { getMarkerBox } from './boxes';
import { convertToScreen } from './camera';

export const CENTER_DOT_RADIUS = 4;

const LINE_SEGMENT_COUNT = 8;

function interpolatePoint(start, end, fraction) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns the point of `circle` nearest to `pin`, or null when `pin` is inside it. */
function findBoundaryPoint(circle, pin) {
  const distance = Math.hypot(pin.x - circle.x, pin.y - circle.y);
  return distance > circle.radius ? interpolatePoint(circle, pin, circle.radius / distance) : null;
}

/** Covers a line with small boxes, because one box around a diagonal would hide many labels. */
function listLineBoxes(lineStart, lineEnd) {
  return Array.from({ length: LINE_SEGMENT_COUNT }, (_segment, index) => {
    const start = interpolatePoint(lineStart, lineEnd, index / LINE_SEGMENT_COUNT);
    const end = interpolatePoint(lineStart, lineEnd, (index + 1) / LINE_SEGMENT_COUNT);
    return {
      x: Math.min(start.x, end.x),
      y: Math.min(start.y, end.y),
      width: Math.abs(end.x - start.x),
      height: Math.abs(end.y - start.y),
    };
  });
}

/**
 * Returns the scene's `circle`, `pin` and `distanceLine` in screen points, each null when absent,
 * and the `boxes` that they cover.
 */
export function layOutOverlay(scene, camera, markerSize) {
  const circle = scene.circle && {
    ...convertToScreen(scene.circle, camera),
    radius: scene.circle.radius * camera.scale,
  };
  const pin = scene.pin && convertToScreen(scene.pin, camera);
  const boundaryPoint = circle && pin && findBoundaryPoint(circle, pin);

  const boxes = boundaryPoint ? listLineBoxes(pin, boundaryPoint) : [];
  if (circle) {
    const dotSize = { width: 2 * CENTER_DOT_RADIUS, height: 2 * CENTER_DOT_RADIUS };
    boxes.push({ x: circle.x - CENTER_DOT_RADIUS, y: circle.y - CENTER_DOT_RADIUS, ...dotSize });
  }
  if (pin) {
    boxes.push(getMarkerBox(pin, markerSize));
  }
  const distanceLine = boundaryPoint && {
    x1: pin.x,
    y1: pin.y,
    x2: boundaryPoint.x,
    y2: boundaryPoint.y,
  };
  return { circle, pin, distanceLine, boxes };
}
