import { useController } from 'react-hook-form';

import { ChipGroup } from '../ChipGroup';
import { Field } from './Field';

export function LabeledChips({ label, hint, error, ...groupProps }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <ChipGroup label={label} {...groupProps} />
    </Field>
  );
}

/** `LabeledChips` bound to `name` in a react-hook-form `control`. */
export function ChipField({ control, name, onChange, ...chipProps }) {
  const { field, fieldState } = useController({ control, name });

  function handleChange(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <LabeledChips
      {...chipProps}
      error={fieldState.error?.message}
      value={field.value}
      onChange={handleChange}
    />
  );
}
