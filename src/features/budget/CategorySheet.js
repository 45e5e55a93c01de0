import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRecordForm } from '../../common/forms/useRecordForm';
import { DeleteButton } from '../../components/DeleteButton';
import {
  createMoneySchema,
  createTextSchema,
  formatMoneyField,
} from '../../components/form/fieldSchemas';
import { FormSheet } from '../../components/form/FormSheet';
import { MoneyField } from '../../components/form/MoneyField';
import { TextField } from '../../components/form/TextField';
import { formatMonthAndYear } from '../../domain/dateFormat';
import { useActions } from '../../hooks/useActions';
import { i18n } from '../../i18n';

const categorySchema = z.object({
  name: createTextSchema({ requiredMessage: i18n.t('common.validation.nameRequired') }),
  plannedCents: createMoneySchema({ requiredMessage: i18n.t('common.validation.amountRequired') }),
});

/** Edits a saved `category`, or creates one from `{ month }`. */
export function CategorySheet({ category, onClose }) {
  const { t } = useTranslation();
  const { addBudgetCategory, deleteRecord } = useActions();
  const { id, month, name = '', plannedCents } = category;
  const { form, isNew, saveEdit } = useRecordForm('budgetCategories', category, {
    schema: categorySchema,
    getValues: () => ({ name, plannedCents: formatMoneyField(plannedCents) }),
  });

  const deleteButton = (
    <DeleteButton
      label={t('budget.categories.delete')}
      title={t('budget.categories.deleteTitle', { name })}
      message={t('budget.categories.deleteMessage', { month: formatMonthAndYear(month) })}
      onDelete={() => deleteRecord('budgetCategories', id)}
      onDeleted={onClose}
    />
  );
  return (
    <FormSheet
      title={isNew ? t('budget.categories.add') : t('budget.categories.edit')}
      subtitle={formatMonthAndYear(month)}
      form={form}
      secondaryAction={!isNew && deleteButton}
      onSave={(fields) => (isNew ? addBudgetCategory({ month, ...fields }) : saveEdit(fields))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('budget.categories.name')}
        placeholder={t('budget.categories.namePlaceholder')}
      />
      <MoneyField
        control={form.control}
        name="plannedCents"
        label={t('budget.categories.amount')}
      />
    </FormSheet>
  );
}
