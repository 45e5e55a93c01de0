import { useState } from 'react';
import { Modal } from 'react-native';

import { useTheme } from '../../../src/context/ThemeContext';
import { PickerDialog } from '../../../src/services/dateTimePicker/PickerDialog';
import { radius, sizes, spacing, typography } from '../../../src/theme';

export function BrowserDateTimePicker({ mode, label, value, onConfirm, onDismiss }) {
  const { colors, isDark } = useTheme();
  const [draftValue, setDraftValue] = useState(value);

  // An incomplete date or time input has the value ''.
  const confirmDraft = () => (draftValue ? onConfirm(draftValue) : onDismiss());

  return (
    <Modal transparent aria-label="Picker" onRequestClose={onDismiss}>
      <PickerDialog title={label} onConfirm={confirmDraft} onDismiss={onDismiss}>
        <input
          type={mode}
          aria-label={label}
          value={draftValue}
          onChange={(event) => setDraftValue(event.target.value)}
          style={{
            ...inputStyle,
            color: colors.onSurface,
            backgroundColor: colors.surface,
            borderColor: colors.outlineStrong,
            colorScheme: isDark ? 'dark' : 'light',
          }}
        />
      </PickerDialog>
    </Modal>
  );
}

const inputStyle = {
  height: sizes.control,
  marginInline: spacing.lg,
  paddingInline: spacing.md,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radius.control,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
