import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useEditorSave } from '../../../components/form/useEditorSave';
import { goBack } from '../../../components/layout/goBack';
import { addDays } from '../../../domain/dates';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { createExpectedDateSchema } from '../../../shared/payments/dateSchemas';
import { selectDelayDays } from '../../../store/selectors';

/** The form of the expected date. Submitting it saves `draft` too, and leaves the screen. */
export function usePaycheckForm(row, draft) {
  const { shoot, production, paycheck } = row;
  const { t } = useTranslation();
  const { savePaycheck } = useActions();
  const defaultDate = useStore(
    (state) => paycheck?.expectedDate ?? addDays(shoot.date, selectDelayDays(state, production)),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ expectedDate: createExpectedDateSchema(row) })),
    defaultValues: { expectedDate: defaultDate },
    mode: 'onChange',
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const { isSaved, saveAndLeave } = useEditorSave({
    hasChanges: isDirty || draft.hasChanges,
    onSaved: goBack,
  });

  function saveValues({ expectedDate }) {
    const edits = isDirty ? { ...draft.edits, expectedDate } : draft.edits;
    return saveAndLeave(() => savePaycheck(shoot.id, edits), t('pay.saved'));
  }

  return {
    control,
    isSaving: isSubmitting || isSaved,
    submitForm: (onInvalid) => handleSubmit(saveValues, onInvalid)(),
  };
}
