import { getCalendars } from 'expo-localization';
import { lruMemoize } from 'reselect';

// Hermes on iOS rejects an alias such as US/Pacific until a formatter has used it as the default.
const registerDefaultTimeZone = lruMemoize((timeZone) => {
  Intl.DateTimeFormat();
  return timeZone;
});

/** Returns the IANA name of the device's current time zone. */
export function getTimeZone() {
  return registerDefaultTimeZone(getCalendars()[0].timeZone);
}
