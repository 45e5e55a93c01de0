import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Select } from '../../components/form/Select';
import { US_STATES } from '../../domain/usStates';

const STATE_OPTIONS = Object.entries(US_STATES).map(([value, label]) => ({ value, label }));

/** Chooses the nullable state code at `name` in a react-hook-form `control`. */
export function StateField({ control, name, label, onChange }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });

  function handleChange(stateCode) {
    field.onChange(stateCode);
    onChange?.(stateCode);
  }

  return (
    <Select
      label={label}
      options={[{ value: null, label: t('common.notSet') }, ...STATE_OPTIONS]}
      value={field.value}
      onChange={handleChange}
    />
  );
}
