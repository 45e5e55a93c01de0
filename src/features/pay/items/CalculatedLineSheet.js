import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FittingSheet } from './FittingSheet';
import { describePayLine } from '../../../common/pay/describePayLine';
import { DraftActionButton } from '../../../common/payItems/DraftActionButton';
import { calculatedLineSchema } from '../../../common/payItems/itemSchemas';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/form/FormSheet';
import { MoneyField } from '../../../components/form/MoneyField';
import { formatMoney, formatMoneyInput } from '../../../domain/money';
import { getLineRemovalChanges } from '../../../domain/pay/payEdits';

/** Overrides or resets the amount of a calculated line, whose id is its override key. */
export function CalculatedLineSheet({ line, draft, onClose }) {
  const { t } = useTranslation();
  const [isEditingFittingTime, setIsEditingFittingTime] = useState(false);
  const form = useForm({
    resolver: zodResolver(calculatedLineSchema),
    defaultValues: { amountCents: formatMoneyInput(line.amountCents) },
  });
  const { title, caption } = describePayLine(line);
  const amount = formatMoney(line.calculatedCents);
  const removalChanges = getLineRemovalChanges(line.id, draft.day);

  if (isEditingFittingTime) {
    return <FittingSheet draft={draft} onClose={onClose} />;
  }

  function saveAmount({ amountCents }) {
    if (amountCents === line.calculatedCents) {
      draft.lineOverrides.removeItem(line.id);
    } else {
      draft.lineOverrides.setItem({ id: line.id, amountCents });
    }
  }

  const actions = (
    <>
      {line.isEdited && (
        <DraftActionButton
          label={t('pay.lineEditor.reset', { amount })}
          onAction={() => draft.lineOverrides.removeItem(line.id)}
          onClose={onClose}
        />
      )}
      {line.id === 'base' &&
        line.quantities.factor > 1 &&
        draft.day.shoot.dayType !== 'regular' && (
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
      onSave={saveAmount}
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
