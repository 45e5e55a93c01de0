import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftActionButton } from './DraftActionButton';
import { FittingSheet } from './FittingSheet';
import { calculatedLineSchema } from './itemSchemas';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/form/FormSheet';
import { MoneyField } from '../../../components/form/MoneyField';
import { formatMoney, formatMoneyInput } from '../../../domain/money';
import { describePayLine } from '../../../shared/pay/describePayLine';

const REMOVAL_CHANGES_BY_LINE_ID = {
  fitting: { fittingMinutes: 0 },
  forced_call: { isForcedCall: false },
};

/** Overrides or resets the amount of a line that the pay rules produce. */
export function CalculatedLineSheet({ line, draft, onClose }) {
  const { t } = useTranslation();
  const [isEditingFittingTime, setIsEditingFittingTime] = useState(false);
  const form = useForm({
    resolver: zodResolver(calculatedLineSchema),
    defaultValues: { amountCents: formatMoneyInput(line.amountCents) },
  });
  const { title, caption } = describePayLine(line);
  const amount = formatMoney(line.calculatedCents);
  const removalChanges = REMOVAL_CHANGES_BY_LINE_ID[line.id];

  if (isEditingFittingTime) {
    return <FittingSheet draft={draft} onClose={onClose} />;
  }

  const actions = (
    <>
      {line.isEdited && (
        <DraftActionButton
          label={t('pay.lineEditor.reset', { amount })}
          onAction={() => draft.resetLine(line.id)}
          onClose={onClose}
        />
      )}
      {line.id === 'base' && draft.shoot.dayType !== 'regular' && (
        <DraftActionButton
          label={t('pay.lineEditor.removeDayType')}
          onAction={() => draft.changeShoot({ dayType: 'regular' })}
          onClose={onClose}
        />
      )}
      {line.id === 'fitting' && (
        <Button
          variant="secondary"
          label={t('pay.fitting.change')}
          onPress={() => setIsEditingFittingTime(true)}
        />
      )}
      {removalChanges && (
        <DraftActionButton
          variant="danger"
          label={t('pay.lineEditor.remove')}
          onAction={() => draft.recalculateLine(line.id, removalChanges)}
          onClose={onClose}
        />
      )}
    </>
  );

  return (
    <FormSheet
      title={title}
      subtitle={caption}
      form={form}
      saveLabel={t('common.done')}
      secondaryAction={actions}
      onSave={(values) => draft.editLine(line.id, values)}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="amountCents"
        label={t('pay.lineEditor.amount')}
        hint={t('pay.lineEditor.calculated', { amount })}
      />
    </FormSheet>
  );
}
