/** @returns {'no_coordinates' | 'no_zone' | 'inside' | 'outside'} */
export function getZoneStatus({ lat, inZone }) {
  if (lat === null) {
    return 'no_coordinates';
  }
  if (inZone === null) {
    return 'no_zone';
  }
  return inZone ? 'inside' : 'outside';
}

export function hasMileageRate({ payRules }) {
  return payRules.mileageCentsPerMile > 0;
}

/** Returns `milesOutside` with one decimal digit, such as "12.0". */
export function formatMilesOutside({ milesOutside }) {
  return (milesOutside ?? 0).toFixed(1);
}
