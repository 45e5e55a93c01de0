import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isFromPreset } from './adjustmentPresets';
import { DraftActionButton } from './DraftActionButton';
import { adjustmentSchema } from './itemSchemas';
import { NameAndAmountFields } from './NameAndAmountFields';
import { FormSheet } from '../../../components/form/FormSheet';
import { SwitchField } from '../../../components/form/SwitchField';
import { formatMoney, formatMoneyInput } from '../../../domain/money';
import { useStore } from '../../../hooks/useStore';
import { selectRates } from '../../../store/selectors';

/** Edits `adjustment`. One whose `amountCents` is null is new, and is added on save. */
export function AdjustmentSheet({ adjustment, draft, onClose }) {
  const { t } = useTranslation();
  const { adjustmentPresets } = useStore(selectRates);
  const { id, label, amountCents, isBaseRateAdjustment } = adjustment;
  const isNew = amountCents === null;
  const form = useForm({
    resolver: zodResolver(adjustmentSchema),
    defaultValues: {
      label,
      amountCents: isNew ? '' : formatMoneyInput(amountCents),
      isBaseRateAdjustment,
    },
  });
  const preset = adjustmentPresets.find((candidate) => isFromPreset(adjustment, candidate));
  const defaultCents = preset?.amountCents ?? amountCents;

  const actions = !isNew && (
    <>
      {defaultCents !== amountCents && (
        <DraftActionButton
          label={t('pay.lineEditor.reset', { amount: formatMoney(defaultCents) })}
          onAction={() => draft.setAdjustment({ ...adjustment, amountCents: defaultCents })}
          onClose={onClose}
        />
      )}
      <DraftActionButton
        variant="danger"
        label={t('pay.lineEditor.remove')}
        onAction={() => draft.removeAdjustment(id)}
        onClose={onClose}
      />
    </>
  );

  return (
    <FormSheet
      title={label || t('pay.items.otherAdjustment')}
      form={form}
      saveLabel={t('common.done')}
      secondaryAction={actions}
      onSave={(values) => draft.setAdjustment({ id, ...values })}
      onClose={onClose}
    >
      <NameAndAmountFields
        control={form.control}
        namePlaceholder={t('pay.adjustment.namePlaceholder')}
      />
      <SwitchField
        control={form.control}
        name="isBaseRateAdjustment"
        label={t('pay.adjustment.raisesRate')}
        hint={t('pay.adjustment.raisesRateHint')}
      />
    </FormSheet>
  );
}
