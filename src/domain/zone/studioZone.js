export const EARTH_RADIUS_MILES = 3958.8;
/** Beyond this distance from every center, no studio zone applies. */
export const MAX_CENTER_DISTANCE_MILES = 200;

const TENTHS_PER_MILE = 10;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

function calculateHaversine(degrees) {
  return Math.sin(toRadians(degrees) / 2) ** 2;
}

/** Returns the great-circle distance between two `{ lat, lng }` points. */
export function calculateDistanceMiles(start, end) {
  const latitudeWeight = Math.cos(toRadians(start.lat)) * Math.cos(toRadians(end.lat));
  const haversine =
    calculateHaversine(end.lat - start.lat) +
    latitudeWeight * calculateHaversine(end.lng - start.lng);
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the profile's zones, then the contract's. */
export function listStudioZones(rates, contractType, customStudioZones = []) {
  const contractZones = rates.studioZones.filter((zone) => zone.contractType === contractType);
  return [...customStudioZones, ...contractZones];
}

/** Returns a negative distance for `coordinates` inside `zone`. */
function calculateMilesBeyondBoundary(zone, coordinates) {
  return calculateDistanceMiles(zone, coordinates) - zone.radiusMiles;
}

/**
 * Returns the zone that `coordinates` are farthest inside, or else the one with the nearest
 * boundary: the first on a tie, and null when none is in range.
 */
export function findNearestZone(coordinates, zones) {
  const zonesInRange = zones.filter(
    (zone) => calculateDistanceMiles(zone, coordinates) <= MAX_CENTER_DISTANCE_MILES,
  );
  const distances = zonesInRange.map((zone) => calculateMilesBeyondBoundary(zone, coordinates));
  return zonesInRange[distances.indexOf(Math.min(...distances))] ?? null;
}

/** Returns a shoot's `{ inZone, milesOutside }`: both null without coordinates or a zone in range. */
export function calculateZoneFields({ lat, lng }, zones) {
  const zone = lat === null || lng === null ? null : findNearestZone({ lat, lng }, zones);
  if (!zone) {
    return { inZone: null, milesOutside: null };
  }
  const excessMiles = Math.max(0, calculateMilesBeyondBoundary(zone, { lat, lng }));
  const milesOutside = Math.round(excessMiles * TENTHS_PER_MILE) / TENTHS_PER_MILE;
  return { inZone: milesOutside === 0, milesOutside };
}

/**
 * Returns `shoot` with a distance for display if it stores none. A paid shoot stores none when its
 * custom zone was added after the payment.
 */
export function fillMissingDistance(shoot, zones) {
  return shoot.inZone === null ? { ...shoot, ...calculateZoneFields(shoot, zones) } : shoot;
}
