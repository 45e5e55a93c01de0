import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { SectionHeader } from './SectionHeader';

export function Section({ children, ...headerProps }) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The header is as tall as a touch target, which already separates it from the card above.
  section: { marginTop: -spacing.xs },
  content: { gap: spacing.md },
});
