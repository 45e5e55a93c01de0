import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { PickerDialog } from './PickerDialog';
import { buildPickerProps, formatPickerValue } from './pickerValue';
import { useTheme } from '../../context/ThemeContext';

/** Draws in a window overlay, which is above modal screens and bottom sheets. */
export function IosDateTimePicker({ mode, label, value, onConfirm, onDismiss }) {
  const { colors, isDark } = useTheme();
  const [draftValue, setDraftValue] = useState(value);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <PickerDialog title={label} onConfirm={() => onConfirm(draftValue)} onDismiss={onDismiss}>
        <NativeDateTimePicker
          {...buildPickerProps(mode, draftValue)}
          accessibilityLabel={label}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={colors.onPrimaryContainer}
          onValueChange={(_event, date) => setDraftValue(formatPickerValue(mode, date))}
          style={styles.picker}
        />
      </PickerDialog>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
