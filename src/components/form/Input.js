import { use, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { maxFontScales, spacing, typography } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { InputFrame } from './InputFrame';
import { InsideSheetContext } from '../overlay/SheetContext';

/** A bordered text input. Forms use `TextField`, which adds the visible label and error. */
export function Input({
  label,
  icon,
  prefix,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const { SheetTextInput } = useServices();
  const [isFocused, setIsFocused] = useState(false);
  const NativeInput = use(InsideSheetContext) ? SheetTextInput : TextInput;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <InputFrame isFocused={isFocused} hasError={hasError}>
      {icon ? <Icon name={icon} color="onSurfaceVariant" /> : null}
      {prefix ? (
        <AppText aria-hidden color="onSurfaceVariant" style={styles.prefix}>
          {prefix}
        </AppText>
      ) : null}
      <NativeInput
        aria-label={label}
        maxFontSizeMultiplier={maxFontScales.content}
        placeholderTextColor={colors.onSurfaceVariant}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.onSurface },
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  prefix: { marginRight: -spacing.xs },
});
