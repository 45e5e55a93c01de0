import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { InverseCaption, KeyAmount, KeyCard } from '../../../components/KeyCard';
import { SpreadRow } from '../../../components/layout/SpreadRow';
import { formatMoney } from '../../../domain/money';
import { spacing } from '../../../theme';

export function CheckCard({
  caption,
  badge,
  amountCents,
  amountColor,
  message,
  details,
  children,
}) {
  return (
    <KeyCard>
      <View accessible style={styles.summary}>
        <SpreadRow style={styles.heading}>
          <InverseCaption>{caption}</InverseCaption>
          <Badge {...badge} />
        </SpreadRow>
        <KeyAmount color={amountColor}>{formatMoney(amountCents)}</KeyAmount>
        {message ? <AppText color="onSurfaceInverse">{message}</AppText> : null}
        {details ? <InverseCaption>{details}</InverseCaption> : null}
      </View>
      {children}
    </KeyCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
  heading: { flexWrap: 'wrap-reverse', gap: spacing.xs },
});
