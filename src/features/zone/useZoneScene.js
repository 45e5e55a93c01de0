import { buildScene } from './mapView/scene';
import { selectDefaultZone, selectStudioZones } from './zoneSelectors';
import { findNearestZone } from '../../domain/zone/studioZone';
import { useStore } from '../../hooks/useStore';

/**
 * Returns every zone, the shoot's `zone` (null when none is in range) and the `scene` of its map.
 * @param {?string} [selectedZoneId] The zone to show while the shoot has no coordinates.
 */
export function useZoneScene({ lat, lng, contractType }, selectedZoneId) {
  const zones = useStore((state) => selectStudioZones(state, contractType));
  const defaultZone = useStore((state) => selectDefaultZone(state, contractType));
  const coordinates = lat === null ? null : { lat, lng };
  const zone = coordinates
    ? findNearestZone(coordinates, zones)
    : (zones.find(({ id }) => id === selectedZoneId) ?? defaultZone);
  return { zones, zone, scene: buildScene(zone, coordinates) };
}
