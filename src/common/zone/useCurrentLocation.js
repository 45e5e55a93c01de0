import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { usePermission } from '../../hooks/usePermission';

/**
 * `locateDevice` requests the permission and passes the device's coordinates to `onLocate`.
 * `failure` is the result of the last call: 'denied', 'unavailable' or null.
 * @param {(coordinates: { lat: number, lng: number }) => unknown} onLocate
 */
export function useCurrentLocation(onLocate) {
  const { location } = useServices();
  const { status, requestPermission } = usePermission(location);
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState(null);

  async function locateDevice() {
    setIsLocating(true);
    setFailure(null);
    try {
      if (await requestPermission()) {
        await onLocate(await location.getCurrentCoordinates());
      } else {
        setFailure('denied');
      }
    } catch {
      setFailure('unavailable');
    }
    setIsLocating(false);
  }

  const isGrantedInSettings = failure === 'denied' && status === 'granted';
  return { locateDevice, isLocating, failure: isGrantedInSettings ? null : failure };
}
