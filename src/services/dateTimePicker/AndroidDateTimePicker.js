import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { buildPickerProps, formatPickerValue } from './pickerValue';

/** Opens the system dialog once: reopening it on a render would reset the user's selection. */
export function AndroidDateTimePicker({ mode, value, onConfirm, onDismiss }) {
  const confirmDate = useEffectEvent((date) => onConfirm(formatPickerValue(mode, date)));
  const dismissPicker = useEffectEvent(() => onDismiss());
  const getInitialProps = useEffectEvent(() => buildPickerProps(mode, value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialProps(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissPicker(),
      // Dismisses on an error, so that the field resets its open state and can open the picker again.
      onError: () => dismissPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
