import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { KeyAmount } from '../../components/KeyCard';
import { SpreadRow } from '../../components/layout/SpreadRow';
import { spacing } from '../../theme';

/** The clock's key figure above its caption, with an optional badge as its child. */
export function ClockReading({ value, caption, children }) {
  return (
    <View>
      <KeyAmount>{value}</KeyAmount>
      <SpreadRow style={styles.captionRow}>
        <AppText variant="caption" color="onSurfaceInverseVariant">
          {caption}
        </AppText>
        {children}
      </SpreadRow>
    </View>
  );
}

const styles = StyleSheet.create({
  captionRow: { gap: spacing.xs },
});
