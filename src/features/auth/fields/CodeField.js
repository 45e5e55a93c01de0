import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { CodeCells } from './CodeCells';
import { Field } from '../../../components/form/Field';
import { useToast } from '../../../components/overlay/ToastProvider';
import { TextButton } from '../../../components/TextButton';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { CODE_LENGTH, findCode, parseCodeInput } from '../../../domain/account/emailCode';
import { spacing } from '../../../theme';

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

const styles = StyleSheet.create({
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
