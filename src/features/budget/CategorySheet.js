import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DeleteButton } from '../../components/DeleteButton';
import { createMoneySchema, createTextSchema } from '../../components/form/fieldSchemas';
import { FormSheet } from '../../components/form/FormSheet';
import { MoneyField } from '../../components/form/MoneyField';
import { TextField } from '../../components/form/TextField';
import { pickChangedFields } from '../../domain/collections';
import { formatMonthAndYear } from '../../domain/dateFormat';
import { formatMoneyInput } from '../../domain/money';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { i18n } from '../../i18n';

const categorySchema = z.object({
  name: createTextSchema({ requiredMessage: i18n.t('common.validation.nameRequired') }),
  plannedCents: createMoneySchema({ requiredMessage: i18n.t('common.validation.amountRequired') }),
});

/** Edits a saved `category`, or creates one from `{ month }`. */
export function CategorySheet({ category, onClose }) {
  const { t } = useTranslation();
  const { addBudgetCategory, saveRecord, deleteRecord } = useActions();
  const { id, month, name = '', plannedCents } = category;
  const storedCategory = useStore((state) => state.budgetCategories[id]);
  const isSaved = id !== undefined;
  const form = useForm({
    resolver: zodResolver(categorySchema),
    defaultValues: { name, plannedCents: isSaved ? formatMoneyInput(plannedCents) : '' },
  });

  function saveValues(values) {
    if (!isSaved) {
      return addBudgetCategory({ month, ...values });
    }
    // If another device deleted the category, saving restores it.
    return saveRecord('budgetCategories', {
      ...(storedCategory ?? category),
      ...pickChangedFields(values, category),
    });
  }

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
      title={isSaved ? t('budget.categories.edit') : t('budget.categories.add')}
      subtitle={formatMonthAndYear(month)}
      form={form}
      secondaryAction={isSaved && deleteButton}
      onSave={saveValues}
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
