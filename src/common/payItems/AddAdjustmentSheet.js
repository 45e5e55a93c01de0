import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdjustmentChips } from './AdjustmentChips';
import { BLANK_ADJUSTMENT, listAdjustmentOptions } from './adjustmentOptions';
import { AdjustmentSheet } from './AdjustmentSheet';
import { createListEditor } from './createListEditor';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { useSave } from '../../components/overlay/useSave';
import { useServices } from '../../context/ServicesContext';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { selectDays, selectRates } from '../../store/selectors';
import { useRetainedSelector } from '../forms/useRecordForm';

/** Adds adjustments to a stored shoot, saving each at once. Without options it opens as a blank form. */
export function AddAdjustmentSheet({ shootId, onClose }) {
  const { t } = useTranslation();
  const { updateShoot } = useActions();
  const { createId } = useServices();
  const saveChange = useSave();
  const shoot = useRetainedSelector((state) => state.shoots[shootId]);
  const { adjustmentPresets } = useStore(selectRates);
  const days = useStore(selectDays);
  const [newAdjustment, setNewAdjustment] = useState(() =>
    listAdjustmentOptions(shoot, adjustmentPresets, days).length > 0
      ? null
      : { ...BLANK_ADJUSTMENT, id: createId() },
  );
  const writeChanges = (changes) => updateShoot(shootId, changes);
  const saveChanges = (changes) => saveChange(() => writeChanges(changes));

  if (newAdjustment) {
    return (
      <AdjustmentSheet
        adjustment={newAdjustment}
        shoot={shoot}
        adjustments={createListEditor(shoot, 'adjustments', writeChanges)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('pay.items.addAdjustment')} onClose={onClose}>
      <AdjustmentChips
        shoot={shoot}
        adjustments={createListEditor(shoot, 'adjustments', saveChanges)}
        onRequestAmount={setNewAdjustment}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
