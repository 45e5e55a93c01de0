import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftActionButton } from '../../../common/payItems/DraftActionButton';
import { customLineSchema } from '../../../common/payItems/itemSchemas';
import { NameAndAmountFields } from '../../../common/payItems/NameAndAmountFields';
import { ChipField } from '../../../components/form/ChipField';
import { FormSheet } from '../../../components/form/FormSheet';
import { useServices } from '../../../context/ServicesContext';
import { formatMoneyInput } from '../../../domain/money';

const NEW_LINE_VALUES = { label: '', amountCents: '', isNegative: false };

function getLineValues({ label, amountCents }) {
  return {
    label,
    amountCents: formatMoneyInput(Math.abs(amountCents)),
    isNegative: amountCents < 0,
  };
}

/** Edits `line` in the list editor `customLines`, or adds one when `line` is omitted. */
export function CustomLineSheet({ line, customLines, onClose }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const form = useForm({
    resolver: zodResolver(customLineSchema),
    defaultValues: line ? getLineValues(line) : NEW_LINE_VALUES,
  });

  function saveLine(values) {
    customLines.setItem({ id: line?.id ?? createId(), ...values });
  }

  const removeButton = line && (
    <DraftActionButton
      variant="danger"
      label={t('pay.lineEditor.remove')}
      onAction={() => customLines.removeItem(line.id)}
      onClose={onClose}
    />
  );

  return (
    <FormSheet
      title={t('pay.customLine.title')}
      form={form}
      saveLabel={t('common.done')}
      secondaryAction={removeButton}
      onSave={saveLine}
      onClose={onClose}
    >
      <ChipField
        control={form.control}
        name="isNegative"
        label={t('pay.customLine.sign')}
        options={[
          { value: false, label: t('pay.customLine.add') },
          { value: true, label: t('pay.customLine.subtract') },
        ]}
      />
      <NameAndAmountFields
        control={form.control}
        namePlaceholder={t('pay.customLine.namePlaceholder')}
      />
    </FormSheet>
  );
}
