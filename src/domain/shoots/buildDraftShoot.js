import { getMessageTerms } from './messageTerms';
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
    locationLabel = entries.message?.address ?? template.locationLabel,
    pin = getAddressPin(locationLabel, template),
    workState = getDefaultWorkState(history),
  } = entries;
  const templateTimeZone = isKnownTimeZone(template.timeZone) ? template.timeZone : deviceTimeZone;
  return { locationLabel, ...pin, workState, timeZone: findPinTimeZone(pin) ?? templateTimeZone };
}

/** A message with several dates states the call of the first, so another first date has none. */
function getMessageCallTime({ dates, callTime }, date) {
  return dates.length > 1 && date !== dates[0] ? null : callTime;
}

/**
 * Returns the fields of a new shoot, with the `rateSource` of `getDefaultTerms`.
 * @param {object} entries Those of `date`, `roleType`, `contractType`, `budgetTierPct`,
 *   `locationLabel`, `pin` and `workState` that the actor entered. The other defaults depend on them.
 *   Its `message`, a result of `parseBookingMessage`, ranks between them and the defaults.
 * @param {object} history See shootDefaults.js.
 * @param {string} [context.initialDate] Replaces the default date.
 */
export function buildDraftShoot(entries, history, { today, deviceTimeZone, initialDate }) {
  const { message } = entries;
  const location = buildDraftLocation(entries, history, deviceTimeZone);
  const {
    date = message?.dates[0] ?? initialDate ?? getDefaultDate(history, today),
    roleType = message?.roleType ?? getDefaultRoleType(history),
    contractType,
    budgetTierPct,
  } = entries;
  const draft = { roleType, contractType, budgetTierPct, date, workState: location.workState };
  return {
    ...RECORD_DEFAULTS.shoots,
    ...location,
    ...(message ? getMessageTerms(message, draft, history) : getDefaultTerms(draft, history)),
    callTime: message ? getMessageCallTime(message, date) : null,
    isTentative: message?.isTentative === true,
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
