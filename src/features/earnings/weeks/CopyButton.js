import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useCopyText } from '../../../components/overlay/useCopyText';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';

/** Returns a function from a ClaimFigure to the props of a control that copies it, if it has text. */
export function useCopyProps() {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return ({ text }) =>
    text !== null && {
      accessibilityHint: t('earnings.weeks.copyHint'),
      onPress: () => copyText(text, t('earnings.weeks.copied', { text })),
    };
}

/** The button after a row that copies its ClaimFigure. */
export function CopyButton({ figure }) {
  const { t } = useTranslation();
  const getCopyProps = useCopyProps();
  return (
    <Touchable
      aria-label={t('earnings.weeks.copy', { label: figure.label, value: figure.value })}
      style={styles.button}
      {...getCopyProps(figure)}
    >
      <Icon name="copy-outline" color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.sm,
    marginRight: -spacing.md,
  },
});
