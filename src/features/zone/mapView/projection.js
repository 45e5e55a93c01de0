// The azimuthal equidistant projection of the bundled maps. It preserves distances from its origin,
// so a zone is drawn as a true circle.
import { EARTH_RADIUS_MILES } from '../../../domain/zone/studioZone';

const { asin, atan2, cos, hypot, sin } = Math;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the miles east (`x`) and south (`y`) of `origin`. */
export function projectCoordinates(coordinates, origin) {
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const lat = coordinates.lat * RADIANS_PER_DEGREE;
  const lngOffset = (coordinates.lng - origin.lng) * RADIANS_PER_DEGREE;
  const east = cos(lat) * sin(lngOffset);
  const north = cos(originLat) * sin(lat) - sin(originLat) * cos(lat) * cos(lngOffset);
  const up = sin(originLat) * sin(lat) + cos(originLat) * cos(lat) * cos(lngOffset);
  const distanceMiles = atan2(hypot(east, north), up) * EARTH_RADIUS_MILES;
  const bearing = atan2(east, north);
  return { x: distanceMiles * sin(bearing), y: -distanceMiles * cos(bearing) };
}

/** The inverse of `projectCoordinates`. */
export function unprojectPoint({ x, y }, origin) {
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const arc = hypot(x, y) / EARTH_RADIUS_MILES;
  const bearing = atan2(x, -y);
  const lat = asin(sin(originLat) * cos(arc) + cos(originLat) * sin(arc) * cos(bearing));
  const lng =
    origin.lng * RADIANS_PER_DEGREE +
    atan2(sin(bearing) * sin(arc) * cos(originLat), cos(arc) - sin(originLat) * sin(lat));
  const normalizedLng = atan2(sin(lng), cos(lng));
  return { lat: lat / RADIANS_PER_DEGREE, lng: normalizedLng / RADIANS_PER_DEGREE };
}
