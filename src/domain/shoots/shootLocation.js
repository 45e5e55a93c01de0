import lookUpTimeZone from '@photostructure/tz-lookup';

import { calculateZoneFields, listStudioZones } from '../zone/studioZone';

const ZONE_INPUT_FIELDS = ['lat', 'lng', 'contractType'];

/** Returns the IANA time zone at the pin, or null without a pin. */
export function findPinTimeZone({ lat, lng }) {
  return lat === null || lng === null ? null : lookUpTimeZone(lat, lng);
}

/**
 * Returns the `{ inZone, milesOutside }` to save with `shoot`. They are measured again only when
 * the pin or contract differs from `savedShoot` (null for a new shoot).
 */
export function resolveZoneFields(shoot, savedShoot, { rates, profile }) {
  if (savedShoot && ZONE_INPUT_FIELDS.every((name) => shoot[name] === savedShoot[name])) {
    return { inZone: savedShoot.inZone, milesOutside: savedShoot.milesOutside };
  }
  const zones = listStudioZones(rates, shoot.contractType, profile.customStudioZones);
  return calculateZoneFields(shoot, zones);
}
