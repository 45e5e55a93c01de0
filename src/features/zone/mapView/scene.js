import { projectCoordinates } from './projection';
import { calculateDistanceMiles } from '../../../domain/zone/studioZone';
import losAngeles from '../maps/losAngeles.json';
import newYork from '../maps/newYork.json';
import sanFrancisco from '../maps/sanFrancisco.json';

const REGIONS = [losAngeles, newYork, sanFrancisco];
// Nearer to a region's edge than this, most of the view would be blank.
const EDGE_MARGIN_MILES = 40;

function findRegion(coordinates) {
  const getDistance = (region) => calculateDistanceMiles(region.center, coordinates);
  const [region] = [...REGIONS].sort((first, second) => getDistance(first) - getDistance(second));
  return getDistance(region) <= region.extentMiles - EDGE_MARGIN_MILES ? region : null;
}

/**
 * Returns what a map draws, in miles from `origin`. `region` is null outside the bundled maps.
 * @param {?object} zone Null when no zone is in range of `coordinates`.
 * @param {?{ lat: number, lng: number }} coordinates The pin. At most one parameter is null.
 */
export function buildScene(zone, coordinates) {
  const { lat, lng } = zone ?? coordinates;
  const region = findRegion({ lat, lng });
  const origin = region?.center ?? { lat, lng };
  return {
    region,
    origin,
    circle: zone && { ...projectCoordinates(zone, origin), radius: zone.radiusMiles },
    pin: coordinates && projectCoordinates(coordinates, origin),
  };
}
