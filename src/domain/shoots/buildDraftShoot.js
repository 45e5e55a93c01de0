import {
  findTemplateShoot,
  getDefaultDate,
  getDefaultRoleType,
  getDefaultTerms,
  getDefaultWorkState,
} from './shootDefaults';
import { findPinTimeZone, getAddressPin, resolveTimeZone } from './shootLocation';
import { isKnownTimeZone } from '../dates';
import { RECORD_DEFAULTS } from '../recordDefaults';

function buildDraftLocation(entries, history, deviceTimeZone) {
  const template = findTemplateShoot(history.productionShoots) ?? {
    ...RECORD_DEFAULTS.shoots,
    timeZone: deviceTimeZone,
  };
  const {
    locationLabel = template.locationLabel,
    pin = getAddressPin(locationLabel, template),
    workState = getDefaultWorkState(history),
  } = entries;
  const templateTimeZone = isKnownTimeZone(template.timeZone) ? template.timeZone : deviceTimeZone;
  return { locationLabel, ...pin, workState, timeZone: findPinTimeZone(pin) ?? templateTimeZone };
}

/**
 * Returns the fields of a new shoot, with the `rateSource` of `getDefaultTerms`.
 * @param {object} entries Those of `date`, `roleType`, `contractType`, `locationLabel`, `pin` and
 *   `workState` that the actor entered. The defaults of the other fields depend on them.
 * @param {object} history See shootDefaults.js.
 */
export function buildDraftShoot(entries, history, { today, deviceTimeZone }) {
  const location = buildDraftLocation(entries, history, deviceTimeZone);
  const {
    date = getDefaultDate(history, today),
    roleType = getDefaultRoleType(history),
    contractType,
  } = entries;
  const draft = { roleType, contractType, date, workState: location.workState };
  return {
    ...RECORD_DEFAULTS.shoots,
    ...location,
    ...getDefaultTerms(draft, history),
    date,
    roleType,
  };
}

/** Returns `savedShoot` with the pin and time zone that follow from the actor's `entries`. */
export function buildEditedShoot(entries, savedShoot) {
  // If the saved shoot has no address, entering one keeps its pin.
  const locationLabel =
    savedShoot.locationLabel && (entries.locationLabel ?? savedShoot.locationLabel);
  const { pin = getAddressPin(locationLabel, savedShoot) } = entries;
  return { ...savedShoot, ...pin, timeZone: resolveTimeZone(pin, savedShoot), rateSource: null };
}
