import { StyleSheet, View } from 'react-native';

import { describePaycheck } from './describePaycheck';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { KeyAmount } from '../../../components/KeyAmount';
import { KeyCard } from '../../../components/KeyCard';
import { SpreadRow } from '../../../components/layout/SpreadRow';
import { formatMoney } from '../../../domain/money';
import { spacing } from '../../../theme';

export function PaycheckCard({ row, today, children }) {
  const { caption, badge, amountCents, amountColor, message } = describePaycheck(row, today);

  return (
    <KeyCard>
      <View accessible style={styles.summary}>
        <SpreadRow style={styles.heading}>
          <AppText variant="caption" color="onSurfaceInverseVariant">
            {caption}
          </AppText>
          <Badge {...badge} />
        </SpreadRow>
        <KeyAmount color={amountColor}>{formatMoney(amountCents)}</KeyAmount>
        <AppText color="onSurfaceInverse">{message}</AppText>
      </View>
      {children}
    </KeyCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  heading: { flexWrap: 'wrap-reverse', gap: spacing.xs },
});
