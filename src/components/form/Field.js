import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, Caption } from '../AppText';
import { FieldError } from './FieldError';

/** A label above a control, and its error or hint below. The control carries the same label. */
export function Field({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionStrong">
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
