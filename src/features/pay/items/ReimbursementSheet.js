import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftActionButton } from '../../../common/payItems/DraftActionButton';
import { adjustmentSchema } from '../../../common/payItems/itemSchemas';
import { NameAndAmountFields } from '../../../common/payItems/NameAndAmountFields';
import { formatMoneyField } from '../../../components/form/fieldSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { useServices } from '../../../context/ServicesContext';

const reimbursementSchema = adjustmentSchema.pick({ label: true, amountCents: true });

/** Edits `item` in the list editor `reimbursements`, or adds one when `item` is omitted. */
export function ReimbursementSheet({ item, reimbursements, onClose }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const form = useForm({
    resolver: zodResolver(reimbursementSchema),
    defaultValues: {
      label: item?.label || t('payments.reimbursementEditor.defaultName'),
      amountCents: formatMoneyField(item?.amountCents),
    },
  });

  const removeButton = item && (
    <DraftActionButton
      variant="danger"
      label={t('pay.lineEditor.remove')}
      onAction={() => reimbursements.removeItem(item.id)}
      onClose={onClose}
    />
  );

  return (
    <FormSheet
      title={t('payments.kinds.reimbursement')}
      subtitle={t('payments.reimbursementEditor.summary')}
      form={form}
      saveLabel={t('common.done')}
      secondaryAction={removeButton}
      onSave={(values) => reimbursements.setItem({ id: item?.id ?? createId(), ...values })}
      onClose={onClose}
    >
      <NameAndAmountFields
        control={form.control}
        namePlaceholder={t('payments.reimbursementEditor.namePlaceholder')}
      />
    </FormSheet>
  );
}
