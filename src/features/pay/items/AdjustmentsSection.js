import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdjustmentChips } from './AdjustmentChips';
import { BLANK_ADJUSTMENT, listAdjustmentOptions } from './adjustmentOptions';
import { AdjustmentSheet } from './AdjustmentSheet';
import { createListEditor } from './createListEditor';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { useSave } from '../../../components/overlay/useSave';
import { RowAmount } from '../../../components/RowAmount';
import { RowSection } from '../../../components/RowSection';
import { useServices } from '../../../context/ServicesContext';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { selectDays, selectRates } from '../../../store/selectors';

/** Edits a running shoot's adjustments, and saves each change at once. */
export function AdjustmentsSection({ shoot }) {
  const { t } = useTranslation();
  const { updateShoot } = useActions();
  const { createId } = useServices();
  const saveChange = useSave();
  const { adjustmentPresets } = useStore(selectRates);
  const days = useStore(selectDays);
  const [isAdding, setIsAdding] = useState(false);
  const [editedAdjustment, setEditedAdjustment] = useState(null);
  const writeChanges = (changes) => updateShoot(shoot.id, changes);
  const saveChanges = (changes) => saveChange(() => writeChanges(changes));

  function startAdding() {
    if (listAdjustmentOptions(shoot, adjustmentPresets, days).length > 0) {
      setIsAdding(true);
    } else {
      setEditedAdjustment({ ...BLANK_ADJUSTMENT, id: createId() });
    }
  }

  function requestAmount(adjustment) {
    setIsAdding(false);
    setEditedAdjustment(adjustment);
  }

  return (
    <>
      <RowSection
        title={t('pay.items.adjustments')}
        buttonProps={{ 'aria-label': t('pay.items.addAdjustment') }}
        emptyRow={{
          icon: 'cash-outline',
          title: t('pay.items.noAdjustmentsTitle'),
          subtitle: t('pay.items.noAdjustmentsMessage'),
        }}
        onAdd={startAdding}
      >
        {shoot.adjustments.map((adjustment) => (
          <ListRow
            key={adjustment.id}
            leading={<IconCircle icon="cash-outline" tone="success" />}
            title={adjustment.label}
            trailing={<RowAmount amountCents={adjustment.amountCents} />}
            onPress={() => setEditedAdjustment(adjustment)}
          />
        ))}
      </RowSection>
      {isAdding && (
        <Sheet title={t('pay.items.addAdjustment')} onClose={() => setIsAdding(false)}>
          <AdjustmentChips
            shoot={shoot}
            adjustments={createListEditor(shoot, 'adjustments', saveChanges)}
            onRequestAmount={requestAmount}
          />
          <Button label={t('common.done')} onPress={() => setIsAdding(false)} />
        </Sheet>
      )}
      {editedAdjustment && (
        <AdjustmentSheet
          adjustment={editedAdjustment}
          shoot={shoot}
          adjustments={createListEditor(shoot, 'adjustments', writeChanges)}
          onClose={() => setEditedAdjustment(null)}
        />
      )}
    </>
  );
}
