import { useController } from 'react-hook-form';

import { Field } from './Field';
import { Input } from './Input';

/** A labeled `Input` bound to the string at `name` in a react-hook-form `control`. */
export function TextField({ control, name, label, hint, onChangeText, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  function handleChangeText(text) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Input
        ref={ref}
        label={label}
        value={value}
        hasError={Boolean(error)}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
}
