import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createExpectedDateSchema } from '../../../common/payments/dateSchemas';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { goBack } from '../../../components/layout/goBack';
import { useSave } from '../../../components/overlay/useSave';
import { useActions } from '../../../hooks/useActions';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { selectDayCheck } from '../../../store/selectors';

/**
 * The form of the expected date of the day's `check`, which is null for a paid day or a hold.
 * Submitting it saves `draft` too, and leaves the screen.
 */
export function usePaycheckForm(day, draft) {
  const { shoot } = day;
  const { t } = useTranslation();
  const { savePaycheck } = useActions();
  const saveChange = useSave();
  const check = useClockSelector((state, clock) => selectDayCheck(state, clock, shoot.id));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ expectedDate: createExpectedDateSchema(day) })),
    values: { expectedDate: check?.expectedDate ?? shoot.date },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    mode: 'onChange',
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const { isLeaving, leaveScreen } = useDiscardGuard(isDirty || draft.hasChanges);

  async function saveValues({ expectedDate }) {
    const checkChanges =
      isDirty && check ? { shootIds: check.days.map((item) => item.shoot.id), expectedDate } : null;
    const edits = { ...draft.edits, checkChanges };
    if (await saveChange(() => savePaycheck(shoot.id, edits), t('pay.saved'))) {
      leaveScreen(goBack);
    }
  }

  return {
    check,
    control,
    isSaving: isSubmitting || isLeaving,
    submitForm: (onInvalid) => handleSubmit(saveValues, onInvalid)(),
  };
}
