import { useState } from 'react';

import { selectShootWithDistance, selectStudioZones } from './zoneSelectors';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useServices } from '../../context/ServicesContext';
import { calculateZoneFields } from '../../domain/zone/studioZone';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';

function hasSamePin(first, second) {
  return first.lat === second.lat && first.lng === second.lng;
}

/**
 * Holds a moved pin as a draft until it is saved, so an accidental tap never changes the pay, and
 * keeps saved moves for undoing. `shoot` in the result has the draft's coordinates and distance.
 */
export function usePinEditor(savedShoot) {
  const { haptics } = useServices();
  const { updateShoot, restorePin } = useActions();
  const shoot = useStore((state) => selectShootWithDistance(state, savedShoot.id));
  const zones = useStore((state) => selectStudioZones(state, savedShoot.contractType));
  const [isEditing, setIsEditing] = useState(false);
  const [draft, setDraft] = useState(null);
  const [undoStack, setUndoStack] = useState([]);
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
    const updatedShoot = await updateShoot(savedShoot.id, coordinates);
    if (!hasSamePin(updatedShoot, savedShoot)) {
      setUndoStack((moves) => [...moves, { from: savedShoot, to: updatedShoot }]);
    }
    stopEditing();
  }

  async function undoMove() {
    await restorePin(undoStack.at(-1).from);
    setUndoStack(undoStack.slice(0, -1));
  }

  return {
    shoot: draft ? { ...shoot, ...draft, ...calculateZoneFields(draft, zones) } : shoot,
    draft,
    isEditing,
    startEditing: () => setIsEditing(true),
    stopEditing,
    moveDraft,
    saveCoordinates,
    // An undo must not discard a newer pin from another device.
    canUndo: undoStack.length > 0 && hasSamePin(undoStack.at(-1).to, savedShoot),
    undoMove,
  };
}
