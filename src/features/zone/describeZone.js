import { formatMilesOutside, getZoneStatus } from '../../domain/zone/zoneStatus';
import { i18n } from '../../i18n';

/** Returns a `summary` such as "Outside 12.0 mi" or "Place the pin", and its two parts. */
export function describeZone(shoot) {
  const status = getZoneStatus(shoot);
  const statusText = i18n.t(`zone.status.${status}`);
  const distanceText =
    shoot.inZone === null
      ? ''
      : i18n.t(`zone.distance.${status}`, { miles: formatMilesOutside(shoot) });
  return { statusText, distanceText, summary: `${statusText} ${distanceText}`.trim() };
}
