import { getCalendars } from 'expo-localization';
import { lruMemoize } from 'reselect';

import { getCanonicalTimeZone } from '../domain/timeZoneAliases';

// Hermes on iOS accepts an alias that `getCanonicalTimeZone` does not list only after a formatter
// has used it as the default.
const registerDefaultTimeZone = lruMemoize((timeZone) => {
  Intl.DateTimeFormat();
  return timeZone;
});

/** Returns the canonical IANA name of the device's current time zone. */
export function getTimeZone() {
  return registerDefaultTimeZone(getCanonicalTimeZone(getCalendars()[0].timeZone));
}
