import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ReceiptsField } from './ReceiptsField';
import { ShootField } from './ShootField';
import { useRecordForm } from '../../../common/forms/useRecordForm';
import { createPastDateSchema } from '../../../common/payments/dateSchemas';
import { ReadOnlyBanner } from '../../../common/subscription/ReadOnlyBanner';
import { useProAccess } from '../../../common/subscription/useProAccess';
import { Card } from '../../../components/Card';
import { ChipField } from '../../../components/form/ChipField';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { createTextSchema, formatMoneyField } from '../../../components/form/fieldSchemas';
import { FormScreen } from '../../../components/form/FormScreen';
import { MoneyField } from '../../../components/form/MoneyField';
import { TextField } from '../../../components/form/TextField';
import { getYear } from '../../../domain/dates';
import { EXPENSE_CATEGORIES } from '../../../domain/earnings/expenses';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { useActions } from '../../../hooks/useActions';
import { useToday } from '../../../hooks/useToday';
import { i18n } from '../../../i18n';
import { translateOptions } from '../../../i18n/translateOptions';
import { expenseAmountSchema } from '../expenseAmountSchema';

function createExpenseSchema(today) {
  return z.object({
    amountCents: expenseAmountSchema,
    category: z.enum(EXPENSE_CATEGORIES, i18n.t('expenses.editor.categoryRequired')),
    date: createPastDateSchema(today),
    note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
    shootId: z.string().nullable(),
    receiptIds: z.array(z.string()),
  });
}

/**
 * Edits a saved `expense`, or creates one from its initial fields. With `returnsToList`, a save leads
 * to the Expenses list of the saved date's year.
 */
export function ExpenseEditor({ expense, receipts, returnsToList }) {
  const { t } = useTranslation();
  const { deleteRecord, saveExpense } = useActions();
  const { hasPro, requirePro } = useProAccess();
  const [initialReceiptIds] = useState(() => receipts.map(({ id }) => id));
  const { form, isNew, buildEdit } = useRecordForm('expenses', expense, {
    schema: createExpenseSchema(useToday()),
    getValues: ({ amountCents }) => ({
      ...expense,
      amountCents: formatMoneyField(amountCents),
      receiptIds: initialReceiptIds,
    }),
  });
  const { control } = form;

  function saveValues({ receiptIds, ...fields }) {
    return saveExpense(buildEdit(fields), {
      addedIds: receiptIds.filter((id) => isNew || !initialReceiptIds.includes(id)),
      removedIds: initialReceiptIds.filter((id) => !receiptIds.includes(id)),
    });
  }

  // Reads the form's date: a commission's date derives from its check, so the stored one can differ.
  function showSavedYear() {
    router.dismissTo(`/expenses?year=${getYear(form.getValues('date'))}`);
  }

  const deleteButtonProps = {
    label: t('expenses.editor.delete'),
    title: t('expenses.editor.deleteTitle'),
    message: t('expenses.editor.deleteMessage', { count: receipts.length }),
    onDelete: () => deleteRecord('expenses', expense.id),
  };
  return (
    <FormScreen
      title={isNew ? t('expenses.editor.newTitle') : t('expenses.editor.editTitle')}
      form={form}
      saveLabel={t('expenses.editor.save')}
      confirmSave={() => requirePro()}
      onSave={saveValues}
      onSaved={returnsToList ? showSavedYear : undefined}
      getSuccessMessage={({ date }) => t('expenses.editor.saved', { year: getYear(date) })}
      deleteButtonProps={!isNew && deleteButtonProps}
    >
      {!hasPro && <ReadOnlyBanner message={t('expenses.locked.readOnly')} />}
      <Card>
        <MoneyField
          control={control}
          name="amountCents"
          label={t('expenses.editor.amount')}
          autoFocus={isNew}
        />
        <ChipField
          control={control}
          name="category"
          label={t('expenses.editor.category')}
          options={translateOptions('expenses.categories', EXPENSE_CATEGORIES)}
        />
        <DateTimeField
          control={control}
          name="date"
          mode="date"
          label={t('expenses.editor.date')}
        />
        <TextField
          control={control}
          name="note"
          label={t('expenses.editor.note')}
          placeholder={t('expenses.editor.notePlaceholder')}
        />
      </Card>
      <ReceiptsField control={control} expenseId={expense.id ?? null} />
      <ShootField control={control} />
    </FormScreen>
  );
}
