import { useTranslation } from 'react-i18next';

import { SetupFields, useSetupForm } from './SetupFields';
import { FormSheet } from '../../../components/form/FormSheet';

export function SetupSheet({ onClose }) {
  const { t } = useTranslation();
  const { form, saveAnswers } = useSetupForm();
  return (
    <FormSheet
      title={t('editor.setup.title')}
      subtitle={t('editor.setup.message')}
      form={form}
      onSave={saveAnswers}
      onClose={onClose}
    >
      <SetupFields control={form.control} />
    </FormSheet>
  );
}
