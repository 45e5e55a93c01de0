import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { pickChangedFields } from '../../../domain/collections';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { selectProfile } from '../../../store/selectors';

/** Returns the `form` of `SetupFields`, and `saveAnswers`, which also hides the card on Home. */
export function useSetupForm() {
  const { updateProfile } = useActions();
  const { defaultRoleType, unionStatus, workState } = useStore(selectProfile);
  const [initialAnswers] = useState({ defaultRoleType, unionStatus, workState });
  const form = useForm({ defaultValues: initialAnswers });

  function saveAnswers(answers) {
    return updateProfile({ ...pickChangedFields(answers, initialAnswers), isSetupDismissed: true });
  }

  return { form, saveAnswers };
}
