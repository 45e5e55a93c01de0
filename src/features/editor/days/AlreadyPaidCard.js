import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { SwitchField } from '../../../components/form/SwitchField';

export function AlreadyPaidCard({ control, autofill }) {
  const { t } = useTranslation();
  const isAlreadyPaid = useWatch({ control, name: 'isAlreadyPaid' });
  return (
    <Card>
      <SwitchField
        control={control}
        name="isAlreadyPaid"
        label={t('editor.alreadyPaid.label')}
        hint={t('editor.alreadyPaid.hint')}
        onChange={() => autofill.recordEntry('isAlreadyPaid')}
      />
      {isAlreadyPaid && (
        <DateTimeField
          control={control}
          name="paidDate"
          mode="date"
          label={t('editor.alreadyPaid.date')}
          onChange={() => autofill.recordEntry('paidDate')}
        />
      )}
    </Card>
  );
}
