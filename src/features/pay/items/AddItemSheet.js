import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomLineSheet } from './CustomLineSheet';
import { FittingSheet } from './FittingSheet';
import { ReimbursementSheet } from './ReimbursementSheet';
import { zPaycheck } from '../../../api/schemas';
import { formatDuration } from '../../../common/pay/formatDuration';
import { AdjustmentChips } from '../../../common/payItems/AdjustmentChips';
import { AdjustmentSheet } from '../../../common/payItems/AdjustmentSheet';
import { Button } from '../../../components/Button';
import { LabeledChips } from '../../../components/form/ChipField';
import { Field } from '../../../components/form/Field';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { useToast } from '../../../components/overlay/ToastProvider';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { getMaxItemCount } from '../../../domain/limits';
import { formatMoney } from '../../../domain/money';
import { hasFixedPay, listDayTypes, requiresTimes } from '../../../domain/pay/contracts';
import { translateOptions } from '../../../i18n/translateOptions';

/** Applies each selection to `draft` immediately. An item that needs text input opens its own form. */
export function AddItemSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [formName, setFormName] = useState(null);
  const [newAdjustment, setNewAdjustment] = useState(null);
  const { day, pay, adjustments, customLines, reimbursements } = draft;
  const { shoot } = day;

  if (newAdjustment) {
    return (
      <AdjustmentSheet
        shoot={shoot}
        adjustment={newAdjustment}
        adjustments={adjustments}
        onClose={onClose}
      />
    );
  }
  if (formName === 'fitting') {
    return <FittingSheet draft={draft} onClose={onClose} />;
  }
  if (formName === 'customLines') {
    return <CustomLineSheet customLines={customLines} onClose={onClose} />;
  }

  if (formName === 'reimbursements') {
    return <ReimbursementSheet reimbursements={reimbursements} onClose={onClose} />;
  }

  function openListForm(listName) {
    const maxCount = getMaxItemCount(zPaycheck.shape[listName]);
    if (draft[listName].items.length >= maxCount) {
      showToast(t('pay.errors.tooManyCustomLines', { maxCount }), 'error');
    } else {
      setFormName(listName);
    }
  }

  const minimumDuration = formatDuration(shoot.payRules.fittingMinimumMinutes);
  const fittingSummary =
    shoot.fittingMinutes > 0
      ? formatDuration(shoot.fittingMinutes)
      : t('pay.fitting.minimum', { duration: minimumDuration });
  const totalKey = pay.basis === 'actual' ? 'pay.items.gross' : 'pay.items.estimate';

  return (
    <Sheet
      footer={<Button label={t('common.done')} onPress={onClose} />}
      title={t('pay.items.add')}
      subtitle={t(totalKey, { amount: formatMoney(pay.grossCents) })}
      onClose={onClose}
    >
      <Field label={t('pay.items.adjustments')}>
        <AdjustmentChips
          shoot={shoot}
          adjustments={adjustments}
          onRequestAmount={setNewAdjustment}
        />
      </Field>
      {requiresTimes(shoot) && <PremiumFields draft={draft} />}
      <RowGroup>
        {!hasFixedPay(shoot) && (
          <ListRow
            title={t('pay.fitting.title')}
            subtitle={fittingSummary}
            leading={<IconCircle icon="shirt-outline" tone="primary" />}
            hasChevron
            onPress={() => setFormName('fitting')}
          />
        )}
        <ListRow
          title={t('payments.kinds.reimbursement')}
          subtitle={t('payments.reimbursementEditor.summary')}
          leading={<IconCircle icon="receipt-outline" tone="info" />}
          hasChevron
          onPress={() => openListForm('reimbursements')}
        />
        <ListRow
          title={t('pay.customLine.title')}
          subtitle={t('pay.customLine.summary')}
          leading={<IconCircle icon="cash-outline" tone="success" />}
          hasChevron
          onPress={() => openListForm('customLines')}
        />
      </RowGroup>
    </Sheet>
  );
}

function PremiumFields({ draft }) {
  const { t } = useTranslation();
  const { dayType, isForcedCall, payRules } = draft.day.shoot;
  // Read once, so that the chips stay visible after the actor selects 'regular'.
  const [dayTypes] = useState(listDayTypes(draft.day.shoot));
  return (
    <>
      {dayTypes.length > 1 && (
        <LabeledChips
          label={t('pay.items.dayType')}
          options={translateOptions('pay.dayTypes', dayTypes)}
          value={dayType}
          onChange={(value) => draft.changeShoot({ dayType: value })}
        />
      )}
      {payRules.forcedCallCapCents !== null && (
        <SwitchRow
          label={t('pay.lines.forced_call')}
          hint={t('pay.items.forcedCallHint')}
          value={isForcedCall}
          onChange={(value) => draft.recalculateLine('forced_call', { isForcedCall: value })}
        />
      )}
    </>
  );
}
