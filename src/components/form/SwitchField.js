import { useController } from 'react-hook-form';

import { SwitchRow } from '../SwitchRow';

/** A `SwitchRow` bound to the boolean at `name` in a react-hook-form `control`. */
export function SwitchField({ control, name, label, hint, onChange }) {
  const { field } = useController({ control, name });

  function handleChange(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return <SwitchRow label={label} hint={hint} value={field.value} onChange={handleChange} />;
}
