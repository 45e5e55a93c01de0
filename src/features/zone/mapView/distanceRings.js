import { convertToMiles, getScreenCenter } from './camera';

const INTERVALS_MILES = [1, 2, 5, 10, 20, 50, 100];
const MIN_RING_SPACING = 36;

/** Returns the radii in miles of the evenly spaced rings around the origin that can be in view. */
export function listRingRadii(camera, size) {
  const intervalMiles =
    INTERVALS_MILES.find((miles) => miles * camera.scale >= MIN_RING_SPACING) ??
    INTERVALS_MILES.at(-1);
  const viewCenter = convertToMiles(getScreenCenter(size), camera);
  const centerMiles = Math.hypot(viewCenter.x, viewCenter.y);
  const viewRadiusMiles = Math.hypot(size.width, size.height) / 2 / camera.scale;
  const ringCount = Math.floor((centerMiles + viewRadiusMiles) / intervalMiles);
  return Array.from({ length: ringCount }, (_ring, index) => (index + 1) * intervalMiles).filter(
    (miles) => miles >= centerMiles - viewRadiusMiles,
  );
}
