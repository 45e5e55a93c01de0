import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Field } from '../../../components/form/Field';
import { useToast } from '../../../components/overlay/ToastProvider';
import { TextButton } from '../../../components/TextButton';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { CODE_LENGTH, findCode, parseCodeInput } from '../../../domain/account/emailCode';
import { radius, spacing } from '../../../theme';

// iOS sends no touches to a view that is more transparent than this.
const MIN_TOUCHABLE_OPACITY = 0.02;

/**
 * The `code` field of a form. One invisible input covers the cells, so typing, pasting, autofill and
 * screen readers work as in any other field.
 * @param {object} props
 * @param {React.ReactNode} props.action Shown beside Paste.
 * @param {() => void} props.onComplete Called when the value changes to a whole code.
 */
export function CodeField({ control, action, onComplete }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { colors, isDark } = useTheme();
  const showToast = useToast();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code' });

  function changeCode(code) {
    if (code === value) {
      return;
    }
    onChange(code);
    if (code.length === CODE_LENGTH) {
      onComplete();
    }
  }

  async function pasteCode() {
    const code = await clipboard.readText().then(findCode, () => null);
    if (code) {
      changeCode(code);
    } else {
      showToast(t('auth.code.nothingToPaste'), 'error');
    }
  }

  return (
    <View>
      <Field label={t('auth.code.label')} hint={t('auth.code.hint')} error={error?.message}>
        <View>
          <CodeCells value={value} isFocused={isFocused} hasError={Boolean(error)} />
          <TextInput
            ref={ref}
            aria-label={t('auth.code.label')}
            value={value}
            inputMode="numeric"
            autoComplete="one-time-code"
            keyboardAppearance={isDark ? 'dark' : 'light'}
            autoFocus
            caretHidden
            onChangeText={(text) => changeCode(parseCodeInput(text, value))}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[StyleSheet.absoluteFill, styles.input, { color: colors.surface }]}
          />
        </View>
      </Field>
      <View style={styles.actions}>
        <TextButton icon="clipboard-outline" label={t('auth.code.paste')} onPress={pasteCode} />
        {action}
      </View>
    </View>
  );
}

function CodeCells({ value, isFocused, hasError }) {
  const { colors } = useTheme();
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function getBorderColor(index) {
    if (hasError) {
      return colors.onErrorContainer;
    }
    return index === activeIndex ? colors.primary : colors.outlineStrong;
  }

  return (
    <View aria-hidden style={styles.cells}>
      {Array.from({ length: CODE_LENGTH }, (_cell, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            index === activeIndex && styles.activeCell,
            { borderColor: getBorderColor(index) },
          ]}
        >
          <AppText variant="screenTitle">{value[index]}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
  },
  activeCell: { borderWidth: 2 },
  // With text this small, a tap on any cell puts the caret after the last digit.
  input: { opacity: MIN_TOUCHABLE_OPACITY, fontSize: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: -spacing.sm,
  },
});
