import { useState } from 'react';

import { selectShootWithDistance, selectStudioZones } from './zoneSelectors';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useServices } from '../../context/ServicesContext';
import { calculateZoneFields } from '../../domain/zone/studioZone';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';

/**
 * Holds a moved pin as a draft until it is saved, so an accidental tap never changes the pay.
 * `shoot` in the result is the saved shoot with the draft's coordinates and distance.
 */
export function usePinEditor(shootId) {
  const { haptics } = useServices();
  const { updateShoot } = useActions();
  const savedShoot = useStore((state) => selectShootWithDistance(state, shootId));
  const zones = useStore((state) => selectStudioZones(state, savedShoot.contractType));
  const [isEditing, setIsEditing] = useState(false);
  const [draft, setDraft] = useState(null);
  useDiscardGuard(draft !== null);

  function moveDraft(coordinates) {
    haptics.signalSelection();
    setDraft(coordinates);
    setIsEditing(true);
  }

  function stopEditing() {
    setDraft(null);
    setIsEditing(false);
  }

  async function saveCoordinates(coordinates) {
    await updateShoot(shootId, coordinates);
    stopEditing();
  }

  return {
    shoot: draft ? { ...savedShoot, ...draft, ...calculateZoneFields(draft, zones) } : savedShoot,
    draft,
    isEditing,
    startEditing: () => setIsEditing(true),
    stopEditing,
    moveDraft,
    saveCoordinates,
  };
}
