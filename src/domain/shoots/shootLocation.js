import lookUpTimeZone from '@photostructure/tz-lookup';

import { isKnownTimeZone } from '../dates';
import { normalizeText } from '../text';
import { calculateZoneFields, listStudioZones } from '../zone/studioZone';

export const NO_PIN = { lat: null, lng: null };

const ZONE_INPUT_FIELDS = ['lat', 'lng', 'contractType'];

export function pickLocation({ locationLabel, lat, lng }) {
  return { locationLabel, lat, lng };
}

/** Returns the IANA time zone at the pin, or null without a pin or a usable zone there. */
export function findPinTimeZone({ lat, lng }) {
  if (lat === null || lng === null) {
    return null;
  }
  const timeZone = lookUpTimeZone(lat, lng);
  // At sea it is a fixed offset such as Etc/GMT+8, which ignores daylight saving and which Hermes on
  // iOS rejects.
  return !timeZone.startsWith('Etc/') && isKnownTimeZone(timeZone) ? timeZone : null;
}

/** Returns the zone of a pin that moved to another time zone, and otherwise the saved zone. */
export function resolveTimeZone(pin, savedShoot) {
  const pinTimeZone = findPinTimeZone(pin);
  const hasMoved = pinTimeZone !== null && pinTimeZone !== findPinTimeZone(savedShoot);
  return hasMoved ? pinTimeZone : savedShoot.timeZone;
}

/** Returns the pin of `shoot` if `locationLabel` is its address, and otherwise `NO_PIN`. */
export function getAddressPin(locationLabel, shoot) {
  const isSameAddress = normalizeText(locationLabel) === normalizeText(shoot.locationLabel);
  return isSameAddress ? { lat: shoot.lat, lng: shoot.lng } : NO_PIN;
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
