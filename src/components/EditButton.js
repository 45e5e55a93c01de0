import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextButton } from './TextButton';

/** The "Edit" link at the end of a header. */
export function EditButton(buttonProps) {
  const { t } = useTranslation();
  return <TextButton label={t('common.edit')} style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  // The label is narrower than its touch target, and aligns with the content below it.
  button: { justifyContent: 'flex-end' },
});
