import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from '../Icon';
import { Field } from './Field';
import { InputFrame } from './InputFrame';
import { PickerButton } from './PickerButton';
import { OptionSheet } from '../overlay/OptionSheet';

/** A labeled field that shows the chosen option and opens an `OptionSheet`. */
export function Select({ label, sheetTitle = label, error, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <Field label={label} error={error}>
      <InputFrame isFocused={isOpen} hasError={Boolean(error)}>
        <PickerButton
          label={label}
          valueText={value === null ? null : (selectedOption?.label ?? String(value))}
          trailing={<Icon name="chevron-down" color="onSurfaceVariant" />}
          style={styles.button}
          onPress={() => setIsOpen(true)}
        />
      </InputFrame>
      {isOpen && (
        <OptionSheet
          title={sheetTitle}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.xs, paddingRight: spacing.md },
});
