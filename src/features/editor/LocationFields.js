import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { CoordinatesField } from '../zone/CoordinatesField';

export function LocationFields({ control }) {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField
        control={control}
        name="locationLabel"
        label={t('shoots.editor.address')}
        placeholder={t('shoots.editor.addressPlaceholder')}
        autoCapitalize="words"
      />
      <CoordinatesField control={control} name="coordinates" />
    </Card>
  );
}
