import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isFromOption, listPresetOptions } from './adjustmentOptions';
import { DraftActionButton } from './DraftActionButton';
import { adjustmentSchema } from './itemSchemas';
import { NameAndAmountFields } from './NameAndAmountFields';
import { FormSheet } from '../../components/form/FormSheet';
import { SwitchField } from '../../components/form/SwitchField';
import { formatMoney, formatMoneyInput } from '../../domain/money';
import { useStore } from '../../hooks/useStore';
import { selectRates } from '../../store/selectors';

/** Edits `adjustment` in the list editor `adjustments`. A null `amountCents` marks a new one. */
export function AdjustmentSheet({ shoot, adjustment, adjustments, onClose }) {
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
  const preset = listPresetOptions(shoot, adjustmentPresets).find((option) =>
    isFromOption(adjustment, option),
  );
  const defaultCents = preset?.amountCents ?? amountCents;

  const actions = !isNew && (
    <>
      {defaultCents !== amountCents && (
        <DraftActionButton
          label={t('pay.lineEditor.reset', { amount: formatMoney(defaultCents) })}
          onAction={() => adjustments.setItem({ ...adjustment, amountCents: defaultCents })}
          onClose={onClose}
        />
      )}
      <DraftActionButton
        variant="danger"
        label={t('pay.lineEditor.remove')}
        onAction={() => adjustments.removeItem(id)}
        onClose={onClose}
      />
    </>
  );

  return (
    <FormSheet
      title={label || t('pay.items.addAdjustment')}
      form={form}
      saveLabel={t('common.done')}
      secondaryAction={actions}
      onSave={(values) => adjustments.setItem({ id, ...values })}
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
