import { StyleSheet, View } from 'react-native';

import { formatMoney } from '../domain/money';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { useBreakpoints } from './layout/useBreakpoints';

/** The trailing amount of a `ListRow`, with an optional badge as its child. */
export function RowAmount({ amountCents, color, children }) {
  const { isStacked } = useBreakpoints();
  return (
    <View style={isStacked ? styles.stackedColumn : styles.column}>
      <AppText variant="amount" color={color} numberOfLines={1} adjustsFontSizeToFit={isStacked}>
        {formatMoney(amountCents)}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: spacing.xxs, marginLeft: 'auto' },
  stackedColumn: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xxs },
});
