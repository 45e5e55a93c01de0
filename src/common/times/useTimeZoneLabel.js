import { useServices } from '../../context/ServicesContext';
import { getCanonicalTimeZone } from '../../domain/timeZoneAliases';
import { useClockValue } from '../../hooks/useClockValue';
import { i18n } from '../../i18n';

/** "New York time" for America/New_York. */
export function formatTimeZone(timeZone) {
  return i18n.t('times.zone.name', { city: timeZone.split('/').at(-1).replaceAll('_', ' ') });
}

/** Returns the name of `timeZone`, or null when it is `deviceTimeZone` or an alias of it. */
export function formatOtherTimeZone(timeZone, deviceTimeZone) {
  const canonicalTimeZone = getCanonicalTimeZone(timeZone);
  return canonicalTimeZone === deviceTimeZone ? null : formatTimeZone(canonicalTimeZone);
}

/** Returns the name of the shoot's time zone, or null while the device is in that zone. */
export function useTimeZoneLabel({ timeZone }) {
  const { getTimeZone } = useServices();
  return formatOtherTimeZone(timeZone, useClockValue(getTimeZone));
}
