import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdjustmentChips } from './AdjustmentChips';
import { AdjustmentSheet } from './AdjustmentSheet';
import { CustomLineSheet } from './CustomLineSheet';
import { FittingSheet } from './FittingSheet';
import { zShoot } from '../../../api/schemas';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/form/Field';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatMoney } from '../../../domain/money';
import { translateOptions } from '../../../i18n/translateOptions';
import { formatDuration } from '../../../shared/pay/formatDuration';

const DAY_TYPES = zShoot.shape.dayType.options;

/** Each choice changes the draft at once. An item that needs typing replaces this sheet. */
export function AddItemSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const [itemForm, setItemForm] = useState(null);
  const { dayType, isForcedCall, fittingMinutes, payRules } = draft.shoot;

  if (itemForm) {
    const { FormComponent, adjustment } = itemForm;
    return <FormComponent adjustment={adjustment} draft={draft} onClose={onClose} />;
  }

  const fittingSummary =
    fittingMinutes > 0
      ? formatDuration(fittingMinutes)
      : t('pay.fitting.minimum', { duration: formatDuration(payRules.fittingMinimumMinutes) });

  return (
    <Sheet
      title={t('pay.items.add')}
      subtitle={t('pay.items.gross', { amount: formatMoney(draft.paycheck.grossCents) })}
      onClose={onClose}
    >
      <Field label={t('pay.items.adjustments')}>
        <AdjustmentChips
          draft={draft}
          onRequestAmount={(adjustment) =>
            setItemForm({ FormComponent: AdjustmentSheet, adjustment })
          }
        />
      </Field>
      <Field label={t('pay.items.dayType')}>
        <ChipGroup
          label={t('pay.items.dayType')}
          options={translateOptions('pay.dayTypes', DAY_TYPES)}
          value={dayType}
          onChange={(value) => draft.changeShoot({ dayType: value })}
        />
      </Field>
      {payRules.forcedCallCapCents !== null && (
        <SwitchRow
          label={t('pay.lines.forced_call')}
          hint={t('pay.items.forcedCallHint')}
          value={isForcedCall}
          onChange={(value) => draft.recalculateLine('forced_call', { isForcedCall: value })}
        />
      )}
      <RowGroup>
        <ListRow
          title={t('pay.fitting.title')}
          subtitle={fittingSummary}
          leading={<IconCircle icon="shirt-outline" tone="primary" />}
          hasChevron
          onPress={() => setItemForm({ FormComponent: FittingSheet })}
        />
        <ListRow
          title={t('pay.customLine.title')}
          subtitle={t('pay.customLine.summary')}
          leading={<IconCircle icon="cash-outline" tone="success" />}
          hasChevron
          onPress={() => setItemForm({ FormComponent: CustomLineSheet })}
        />
      </RowGroup>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
