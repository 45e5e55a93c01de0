// A camera `{ x, y, scale }` draws a scene's origin at the screen point (x, y), with `scale` points
// to a mile.
import { clampNumber } from '../../../domain/arithmetic';
import { MAX_CENTER_DISTANCE_MILES } from '../../../domain/zone/studioZone';

const MAX_SCALE = 60;
const MAX_VISIBLE_MILES = 500;
const RADIUS_WITHOUT_ZONE_MILES = 30;
const RING_INTERVALS_MILES = [1, 2, 5, 10, 20, 50, 100];
const MIN_RING_SPACING = 36;

export function convertToScreen({ x, y }, camera) {
  return { x: camera.x + x * camera.scale, y: camera.y + y * camera.scale };
}

export function convertToMiles({ x, y }, camera) {
  return { x: (x - camera.x) / camera.scale, y: (y - camera.y) / camera.scale };
}

export function getScreenCenter({ width, height }) {
  return { x: width / 2, y: height / 2 };
}

function alignCamera(scenePoint, screenPoint, scale) {
  return {
    x: screenPoint.x - scenePoint.x * scale,
    y: screenPoint.y - scenePoint.y * scale,
    scale,
  };
}

/**
 * Returns the camera that shows the whole circle and the pin's marker.
 * @param {{ padding: number, markerSize: { width: number, height: number } }} options In points.
 */
export function fitCamera({ circle, pin }, size, { padding, markerSize }) {
  const { radius, ...center } = circle ?? { ...pin, radius: RADIUS_WITHOUT_ZONE_MILES };
  const tip = pin ?? center;
  // The marker keeps its size on screen, so its size in miles depends on the scale.
  function fitBounds(markerScale) {
    const halfWidth = markerSize.width / 2 / markerScale;
    const left = Math.min(center.x - radius, tip.x - halfWidth);
    const right = Math.max(center.x + radius, tip.x + halfWidth);
    const top = Math.min(center.y - radius, tip.y - markerSize.height / markerScale);
    const bottom = Math.max(center.y + radius, tip.y);
    const scale = Math.min(
      (size.width - 2 * padding) / (right - left),
      (size.height - 2 * padding) / (bottom - top),
      MAX_SCALE,
    );
    return alignCamera(
      { x: (left + right) / 2, y: (top + bottom) / 2 },
      getScreenCenter(size),
      scale,
    );
  }
  return fitBounds(fitBounds(MAX_SCALE).scale);
}

/** Moves the map by `offset` points, keeping the view within range of the origin. */
export function panCamera(camera, offset, size) {
  const screenCenter = getScreenCenter(size);
  const target = convertToMiles(
    { x: screenCenter.x - offset.x, y: screenCenter.y - offset.y },
    camera,
  );
  const [x, y] = [target.x, target.y].map((miles) =>
    clampNumber(miles, -MAX_CENTER_DISTANCE_MILES, MAX_CENTER_DISTANCE_MILES),
  );
  return alignCamera({ x, y }, screenCenter, camera.scale);
}

/** Multiplies the scale by `factor`, keeping the map under the screen point `focus` still. */
export function zoomCamera(camera, { factor, focus }, size) {
  const minScale = Math.min(camera.scale, Math.max(size.width, size.height) / MAX_VISIBLE_MILES);
  const scale = clampNumber(camera.scale * factor, minScale, MAX_SCALE);
  return alignCamera(convertToMiles(focus, camera), focus, scale);
}

/** Returns the radii in miles of the evenly spaced rings around the origin that can be in view. */
export function listRingRadii(camera, size) {
  const intervalMiles =
    RING_INTERVALS_MILES.find((miles) => miles * camera.scale >= MIN_RING_SPACING) ??
    RING_INTERVALS_MILES.at(-1);
  const viewCenter = convertToMiles(getScreenCenter(size), camera);
  const centerMiles = Math.hypot(viewCenter.x, viewCenter.y);
  const viewRadiusMiles = Math.hypot(size.width, size.height) / 2 / camera.scale;
  const ringCount = Math.floor((centerMiles + viewRadiusMiles) / intervalMiles);
  return Array.from({ length: ringCount }, (_ring, index) => (index + 1) * intervalMiles).filter(
    (miles) => miles >= centerMiles - viewRadiusMiles,
  );
}
