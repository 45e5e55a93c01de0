import { useTranslation } from 'react-i18next';

import { zRoleType, zUnionStatus } from '../../../api/schemas';
import { useRecordForm } from '../../../common/forms/useRecordForm';
import { StateField } from '../../../common/states/StateField';
import { ChipField } from '../../../components/form/ChipField';
import { useStore } from '../../../hooks/useStore';
import { translateOptions } from '../../../i18n/translateOptions';
import { selectProfile } from '../../../store/selectors';

/** Returns the `form` of `SetupFields`, and `saveAnswers`, which also hides the card on Home. */
export function useSetupForm() {
  const { form, saveEdit } = useRecordForm('profiles', useStore(selectProfile), {
    getValues: ({ defaultRoleType, unionStatus, workState }) => ({
      defaultRoleType,
      unionStatus,
      workState,
    }),
  });
  const saveAnswers = (answers) => saveEdit({ ...answers, isSetupDismissed: true });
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
