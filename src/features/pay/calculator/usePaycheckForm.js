import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { goBack } from '../../../components/layout/goBack';
import { useSave } from '../../../components/overlay/useSave';
import { formatMediumDate } from '../../../domain/dateFormat';
import { addDays } from '../../../domain/dates';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { i18n } from '../../../i18n';
import { selectDelayDays } from '../../../store/selectors';

const MAX_EXPECTED_DATE = '2100-12-31';

function createPaycheckSchema({ shoot, paycheck }) {
  return z.object({
    expectedDate: z
      .string()
      // A saved date stays valid when the shoot has since moved past it.
      .refine(
        (date) => date >= shoot.date || date === paycheck?.expectedDate,
        i18n.t('pay.errors.expectedBeforeShoot'),
      )
      .refine(
        (date) => date <= MAX_EXPECTED_DATE,
        i18n.t('pay.errors.expectedTooLate', { date: formatMediumDate(MAX_EXPECTED_DATE) }),
      ),
  });
}

/** The form of the expected date. Submitting it saves `draft` too, and leaves the screen. */
export function usePaycheckForm(row, draft) {
  const { shoot, production, paycheck } = row;
  const { savePaycheck } = useActions();
  const saveChange = useSave();
  const defaultDate = useStore(
    (state) => paycheck?.expectedDate ?? addDays(shoot.date, selectDelayDays(state, production)),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPaycheckSchema(row)),
    defaultValues: { expectedDate: defaultDate },
    mode: 'onChange',
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const [isSaved, setIsSaved] = useState(false);
  const leaveScreen = useDiscardGuard(isDirty || draft.hasChanges);

  async function saveValues({ expectedDate }) {
    const edits = isDirty ? { ...draft.edits, expectedDate } : draft.edits;
    if (await saveChange(() => savePaycheck(shoot.id, edits), i18n.t('pay.saved'))) {
      setIsSaved(true);
      leaveScreen(goBack);
    }
  }

  return {
    control,
    isSaving: isSubmitting || isSaved,
    submitForm: (onInvalid) => handleSubmit(saveValues, onInvalid)(),
  };
}
