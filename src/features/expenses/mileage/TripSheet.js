import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zExpense } from '../../../api/schemas';
import { describeMiles } from '../../../common/expenses/describeMileage';
import { useRecordForm } from '../../../common/forms/useRecordForm';
import { createPastDateSchema } from '../../../common/payments/dateSchemas';
import { DeleteButton } from '../../../components/DeleteButton';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { createTextSchema } from '../../../components/form/fieldSchemas';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { formatMiles, parseMiles } from '../../../domain/earnings/mileage';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { useActions } from '../../../hooks/useActions';
import { useToday } from '../../../hooks/useToday';
import { i18n } from '../../../i18n';

const MAX_MILES = zExpense.shape.miles.unwrap().maxValue;

function createTripSchema(today) {
  return z.object({
    date: createPastDateSchema(today),
    miles: z
      .string()
      .transform((text) => parseMiles(text))
      .refine(
        (miles) => miles > 0 && miles <= MAX_MILES,
        i18n.t('expenses.mileage.invalidMiles', { maxMiles: formatMiles(MAX_MILES) }),
      ),
    note: createTextSchema({
      requiredMessage: i18n.t('expenses.mileage.purposeRequired'),
      maxLength: MAX_NOTE_LENGTH,
    }),
  });
}

/** Edits a saved `trip`, or creates one from its initial fields. */
export function TripSheet({ trip, onSaved, onClose }) {
  const { t } = useTranslation();
  const { deleteRecord } = useActions();
  const { form, isNew, saveEdit } = useRecordForm('expenses', trip, {
    schema: createTripSchema(useToday()),
    getValues: ({ date, miles, note }) => ({
      date,
      miles: miles === undefined ? '' : formatMiles(miles),
      note,
    }),
  });

  const deleteButton = !isNew && (
    <DeleteButton
      label={t('expenses.mileage.delete')}
      title={t('expenses.mileage.deleteTitle')}
      message={t('expenses.mileage.deleteMessage', { distance: describeMiles(trip.miles) })}
      onDelete={() => deleteRecord('expenses', trip.id)}
      onDeleted={onClose}
    />
  );
  return (
    <FormSheet
      title={isNew ? t('expenses.mileage.add') : t('expenses.mileage.edit')}
      form={form}
      secondaryAction={deleteButton}
      onSave={(fields) => saveEdit(fields).then(onSaved)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="miles"
        label={t('expenses.mileage.miles')}
        hint={t('expenses.mileage.milesHint')}
        inputMode="decimal"
        selectTextOnFocus
      />
      <TextField
        control={form.control}
        name="note"
        label={t('expenses.mileage.purpose')}
        placeholder={t('expenses.mileage.purposePlaceholder')}
      />
      <DateTimeField
        control={form.control}
        name="date"
        mode="date"
        label={t('expenses.editor.date')}
      />
    </FormSheet>
  );
}
