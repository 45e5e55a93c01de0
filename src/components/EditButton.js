import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextButton } from './TextButton';

/** The "Edit" link at the end of a header. */
export function EditButton(buttonProps) {
  const { t } = useTranslation();
  return <TextButton label={t('common.edit')} style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  // Right-aligns the label inside its wider touch target, in line with the content below.
  button: { justifyContent: 'flex-end' },
});
