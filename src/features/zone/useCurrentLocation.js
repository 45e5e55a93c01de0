import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { usePermission } from '../../hooks/usePermission';

/**
 * Backs an "I'm here now" button. `isDenied` turns true only after the actor has pressed it.
 * @param {(coordinates: { lat: number, lng: number }) => unknown} onLocate
 */
export function useCurrentLocation(onLocate) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { status, requestPermission } = usePermission(location);
  const showToast = useToast();
  const [isLocating, setIsLocating] = useState(false);
  const [hasRequested, setHasRequested] = useState(false);

  async function locateDevice() {
    setIsLocating(true);
    try {
      if (await requestPermission()) {
        await onLocate(await location.getCurrentCoordinates());
      }
    } catch {
      showToast(t('zone.location.failed'), 'error');
    }
    setHasRequested(true);
    setIsLocating(false);
  }

  return { locateDevice, isLocating, isDenied: hasRequested && status === 'denied' };
}
