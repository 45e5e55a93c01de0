// A house number before a street name, as in "Gate 4, 4000 Warner Blvd".
const STREET_ADDRESS_PATTERN = /(?:^|,\s*)\d[\d-]*[a-z]?\s+\S/i;

/**
 * Returns the query for a maps app, or null without a location. A street address is more
 * exact than a pin tapped on the zone map, and a pin is more exact than a name such as "Stage 14".
 */
export function getDirectionsDestination({ locationLabel, lat, lng }) {
  if (lat === null || STREET_ADDRESS_PATTERN.test(locationLabel)) {
    return locationLabel || null;
  }
  return `${lat},${lng}`;
}
