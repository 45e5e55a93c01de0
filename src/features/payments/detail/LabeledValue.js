import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';

/** A null `value` is displayed as a prompt to add it. */
export function LabeledValue({ label, value, ...containerProps }) {
  const { t } = useTranslation();
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container accessible style={styles.row} {...containerProps}>
      <AppText>{label}</AppText>
      <AppText
        variant="amount"
        align="right"
        color={value === null ? 'onPrimaryContainer' : 'onSurface'}
        style={styles.value}
      >
        {value ?? t('common.add')}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
