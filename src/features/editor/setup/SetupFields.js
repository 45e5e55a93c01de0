import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zRoleType, zUnionStatus } from '../../../api/schemas';
import { StateField } from '../../../common/states/StateField';
import { ChipField } from '../../../components/form/ChipField';
import { pickChangedFields } from '../../../domain/collections';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { translateOptions } from '../../../i18n/translateOptions';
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

export function SetupFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <ChipField
        control={control}
        name="defaultRoleType"
        label={t('editor.role')}
        options={translateOptions('common.roles', zRoleType.options)}
      />
      <ChipField
        control={control}
        name="unionStatus"
        label={t('editor.setup.union')}
        options={translateOptions('common.contracts', zUnionStatus.options)}
      />
      <StateField control={control} name="workState" label={t('editor.setup.state')} />
    </>
  );
}
