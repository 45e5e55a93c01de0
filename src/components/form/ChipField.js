import { useController } from 'react-hook-form';

import { ChipGroup } from '../ChipGroup';
import { Field } from './Field';

/** A labeled `ChipGroup` bound to `name` in a react-hook-form `control`. */
export function ChipField({ control, name, label, hint, options, onChange }) {
  const { field, fieldState } = useController({ control, name });

  function handleChange(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup label={label} options={options} value={field.value} onChange={handleChange} />
    </Field>
  );
}
