import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { usePermission } from '../../hooks/usePermission';

/**
 * Backs an "I'm here now" button. `failure` is that of the last press: 'denied', 'unavailable' or
 * null.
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
