import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddAdjustmentSheet } from '../../../common/payItems/AddAdjustmentSheet';
import { AdjustmentSheet } from '../../../common/payItems/AdjustmentSheet';
import { createListEditor } from '../../../common/payItems/createListEditor';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowAmount } from '../../../components/RowAmount';
import { RowSection } from '../../../components/RowSection';
import { useActions } from '../../../hooks/useActions';

/** Edits a running shoot's adjustments, and saves each change at once. */
export function AdjustmentsSection({ shoot }) {
  const { t } = useTranslation();
  const { updateShoot } = useActions();
  const [isAdding, setIsAdding] = useState(false);
  const [editedAdjustment, setEditedAdjustment] = useState(null);
  const writeChanges = (changes) => updateShoot(shoot.id, changes);

  return (
    <>
      <RowSection
        title={t('pay.items.adjustments')}
        buttonProps={{ 'aria-label': t('pay.items.addAdjustment') }}
        onAdd={() => setIsAdding(true)}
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
      {isAdding && <AddAdjustmentSheet shootId={shoot.id} onClose={() => setIsAdding(false)} />}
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
