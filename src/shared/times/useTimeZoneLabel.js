import { useServices } from '../../context/ServicesContext';
import { useClockValue } from '../../hooks/useClockValue';
import { i18n } from '../../i18n';

/** "New York time" for America/New_York. */
export function formatTimeZone(timeZone) {
  return i18n.t('times.zone.name', { city: timeZone.split('/').at(-1).replaceAll('_', ' ') });
}

/** Returns the name of the shoot's time zone, or null while the device is in that zone. */
export function useTimeZoneLabel({ timeZone }) {
  const { getTimeZone } = useServices();
  const deviceTimeZone = useClockValue(getTimeZone);
  return timeZone === deviceTimeZone ? null : formatTimeZone(timeZone);
}
