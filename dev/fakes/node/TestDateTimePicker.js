import { createElement } from 'react';

/**
 * A text input with the testID "dateTimePicker": changing its text confirms that value. It names
 * the host component, so that this module loads without React Native.
 */
export function TestDateTimePicker({ value, onConfirm, onDismiss }) {
  return createElement('TextInput', {
    testID: 'dateTimePicker',
    value,
    onChangeText: onConfirm,
    onDismiss,
  });
}
