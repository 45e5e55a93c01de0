import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { OptionSheet } from '../overlay/OptionSheet';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { InputFrame } from './InputFrame';

/** A labeled field that shows the chosen option and opens an `OptionSheet`. */
export function Select({ label, hint, error, options, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const valueText = selectedOption?.label ?? t('common.notSet');
  const hasValue = selectedOption && value !== null;

  return (
    <Field label={label} hint={hint} error={error}>
      <InputFrame isFocused={isOpen} hasError={Boolean(error)}>
        <Touchable
          aria-label={t('common.labeledValue', { label, value: valueText })}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        >
          <AppText color={hasValue ? 'onSurface' : 'onSurfaceVariant'} style={styles.value}>
            {valueText}
          </AppText>
          <Icon name="chevron-down" color="onSurfaceVariant" />
        </Touchable>
      </InputFrame>
      {isOpen && (
        <OptionSheet
          title={label}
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
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
  value: { flex: 1 },
});
