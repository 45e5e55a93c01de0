import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ReceiptsField } from './ReceiptsField';
import { ShootField } from './ShootField';
import { createPastDateSchema } from '../../../common/payments/dateSchemas';
import { ReadOnlyBanner } from '../../../common/subscription/ReadOnlyBanner';
import { useProAccess } from '../../../common/subscription/useProAccess';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DeleteButton } from '../../../components/DeleteButton';
import { ChipField } from '../../../components/form/ChipField';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { createTextSchema } from '../../../components/form/fieldSchemas';
import { MoneyField } from '../../../components/form/MoneyField';
import { TextField } from '../../../components/form/TextField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { goBack } from '../../../components/layout/goBack';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { useSave } from '../../../components/overlay/useSave';
import { getYear } from '../../../domain/dates';
import { EXPENSE_CATEGORIES } from '../../../domain/earnings/expenses';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { formatMoneyInput } from '../../../domain/money';
import { useActions } from '../../../hooks/useActions';
import { useToday } from '../../../hooks/useToday';
import { i18n } from '../../../i18n';
import { translateOptions } from '../../../i18n/translateOptions';
import { expenseAmountSchema } from '../expenseAmountSchema';
import { useExpenseSave } from '../useExpenseSave';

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

/** Edits a saved `expense`, or creates one from its initial fields. */
export function ExpenseEditor({ expense, receipts }) {
  const { t } = useTranslation();
  const { deleteRecord } = useActions();
  const { hasPro, requirePro } = useProAccess();
  const [initialExpense] = useState(expense);
  const [initialIds] = useState(() => receipts.map(({ id }) => id));
  const saveValues = useExpenseSave(initialExpense);
  const isNew = initialExpense.id === undefined;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createExpenseSchema(useToday())),
    defaultValues: {
      ...initialExpense,
      amountCents: isNew ? '' : formatMoneyInput(initialExpense.amountCents),
      receiptIds: initialIds,
    },
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const saveChange = useSave();
  const { isLeaving, leaveScreen } = useDiscardGuard(isDirty);

  async function submitValues({ receiptIds, ...values }) {
    const receiptChanges = {
      addedIds: receiptIds.filter((id) => isNew || !initialIds.includes(id)),
      removedIds: initialIds.filter((id) => !receiptIds.includes(id)),
    };
    const successMessage = t('expenses.editor.saved', { year: getYear(values.date) });
    const writeExpense = () => saveValues(values, receiptChanges);
    if (requirePro() && (await saveChange(writeExpense, successMessage))) {
      leaveScreen(goBack);
    }
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={isNew ? t('expenses.editor.newTitle') : t('expenses.editor.editTitle')}
          isModal
        />
      }
      footer={
        <Button
          label={t('expenses.editor.save')}
          isDisabled={isSubmitting || isLeaving}
          onPress={handleSubmit(submitValues)}
        />
      }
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
      {!isNew && (
        <DeleteButton
          label={t('expenses.editor.delete')}
          title={t('expenses.editor.deleteTitle')}
          message={t('expenses.editor.deleteMessage', { count: receipts.length })}
          onDelete={() => deleteRecord('expenses', expense.id)}
          onDeleted={() => leaveScreen(goBack)}
        />
      )}
    </ScrollScreen>
  );
}
