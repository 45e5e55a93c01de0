import { useState } from 'react';

import { selectStudioZones } from './zoneSelectors';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useServices } from '../../context/ServicesContext';
import { calculateZoneFields, fillMissingDistance } from '../../domain/zone/studioZone';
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
  const { savePin, restorePin } = useActions();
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

  async function saveEdit(edit) {
    const updatedShoot = await savePin(edit);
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
    shoot: draft
      ? { ...savedShoot, ...draft, ...calculateZoneFields(draft, zones) }
      : fillMissingDistance(savedShoot, zones),
    savedShoot,
    draft,
    isEditing,
    startEditing: () => setIsEditing(true),
    stopEditing,
    moveDraft,
    saveEdit,
    saveCoordinates: (fields) =>
      saveEdit({ collection: 'shoots', initialRecord: savedShoot, fields }),
    // An undo must not discard a newer pin from another device.
    canUndo: undoStack.length > 0 && hasSamePin(undoStack.at(-1).to, savedShoot),
    undoMove,
  };
}
