import { StyleSheet, View } from 'react-native';

import { InverseCaption, KeyAmount } from '../../components/KeyCard';
import { SpreadRow } from '../../components/layout/SpreadRow';
import { spacing } from '../../theme';

/** The clock's key figure above its caption, with an optional badge as its child. */
export function ClockReading({ value, caption, children }) {
  return (
    <View>
      <KeyAmount>{value}</KeyAmount>
      <SpreadRow style={styles.captionRow}>
        <InverseCaption>{caption}</InverseCaption>
        {children}
      </SpreadRow>
    </View>
  );
}

const styles = StyleSheet.create({
  captionRow: { gap: spacing.xs },
});
