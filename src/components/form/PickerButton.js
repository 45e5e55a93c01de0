import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** The value inside an `InputFrame` that opens a picker. A null `valueText` shows "Not set". */
export function PickerButton({ label, valueText, leading, trailing, style, onPress }) {
  const { t } = useTranslation();
  const value = valueText ?? t('common.notSet');
  return (
    <Touchable
      aria-label={t('common.labeledValue', { label, value })}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {leading}
      <AppText color={valueText === null ? 'onSurfaceVariant' : 'onSurface'} style={styles.value}>
        {value}
      </AppText>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  value: { flex: 1 },
});
